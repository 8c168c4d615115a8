import type { ReactNode } from 'react';

/** Confirms a club's link, and asks to join it. */
export function ClubJoinCard(_props: { token: string }): ReactNode {
  return null;
}
