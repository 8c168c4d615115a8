import type { ReactNode } from 'react';

/** The coach calendar's header button to Requests, with the pending count. */
export function RequestsButton(): ReactNode {
  return null;
}
