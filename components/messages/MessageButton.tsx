import type { ReactNode } from 'react';

/** A growing `Button` that opens the conversation with an account. Its label is "Message" unless given. */
export function MessageButton(_props: { userId: string; label?: string }): ReactNode {
  return null;
}
