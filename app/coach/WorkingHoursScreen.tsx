import type { ReactNode } from 'react';

export function WorkingHoursScreen(): ReactNode {
  return null;
}
