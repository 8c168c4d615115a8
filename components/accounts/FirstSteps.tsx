import type { ReactNode } from 'react';

/** A new coach's checklist, beside the calendar's empty state. Nothing once done or dismissed. */
export function FirstSteps(): ReactNode {
  return null;
}
