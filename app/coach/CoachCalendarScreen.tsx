import type { ReactNode } from 'react';

export function CoachCalendarScreen(): ReactNode {
  return null;
}
