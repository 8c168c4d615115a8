import type { ReactNode } from 'react';

/** The section of a player's Home with their requests and "Request class". */
export function MyRequests(): ReactNode {
  return null;
}
