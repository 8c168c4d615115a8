import type { ReactNode } from 'react';

export function PlayerCalendarScreen(): ReactNode {
  return null;
}
