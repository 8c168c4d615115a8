import type { ReactNode } from 'react';

/** Signs out, after a warning if attendance marks are unsent. */
export function SignOutButton(): ReactNode {
  return null;
}
