import { refusals } from '../../../i18n/problems';
import { MINUTE } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import type { Context, Tx } from './context';
import { digest } from './secrets';

export interface Allowance {
  most: number;
  /** The window, in milliseconds. */
  per: number;
}

/** Counts one use of `key`. Resolves to 0, or to the milliseconds left to wait if the allowance is spent. */
export async function spend(tx: Tx, key: string, { most, per }: Allowance): Promise<number> {
  const id = digest(key);
  const stored = await tx.get('throttles', id);
  const { count, windowEnd } = stored && stored.windowEnd > tx.now ? stored : { count: 0, windowEnd: tx.now + per };
  if (count >= most) return windowEnd - tx.now;
  tx.set('throttles', { id, count: count + 1, windowEnd, purgeAt: new Date(windowEnd) });
  return 0;
}

/** Counts one try, whatever becomes of the call, and refuses with `tooOften` past the allowance. */
export async function throttle(context: Context, key: string, allowance: Allowance): Promise<void> {
  const wait = await context.transactAlways((tx) => spend(tx, key, allowance));
  if (wait > 0) throw refusal(refusals, 'tooOften', { minutes: Math.ceil(wait / MINUTE) });
}

/** Gives `key` its whole allowance back. */
export const forgive = (context: Context, key: string): Promise<void> =>
  context.transactAlways((tx) => tx.delete('throttles', digest(key)));
