import type { ReactNode } from 'react';

/** A join link with its QR code, short code, copy, share and revoke: the coach's own, a club's, or a player's personal one. */
export function JoinLinkPanel(_props: { clubId?: string; playerId?: string }): ReactNode {
  return null;
}
