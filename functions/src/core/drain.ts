import { error as logError } from 'firebase-functions/logger';
import { chunked } from '../../../domain/lists';

const PAGE_SIZE = 50;
/** Well inside a scheduled function's time-out. What is left is still due at the next run. */
const RUN_MS = 240_000;

/**
 * Works through what is due, a page at a time. `handle` must leave a record no longer due.
 * One that fails is logged, and does not hold up the others.
 */
export async function drain<T extends { id: string }>(
  findDue: (limit: number) => Promise<T[]>,
  handle: (record: T) => Promise<unknown>,
  { atOnce = 1 } = {},
): Promise<void> {
  const stopAt = Date.now() + RUN_MS;
  const tried = new Set<string>();
  function attempt(record: T): Promise<unknown> {
    tried.add(record.id);
    return handle(record).catch((error: unknown) => logError(`Could not process ${record.id}`, error));
  }

  let stillDue = 0;
  while (Date.now() < stopAt) {
    const limit = PAGE_SIZE + stillDue;
    const page = await findDue(limit);
    const fresh = page.filter(({ id }) => !tried.has(id));
    for (const records of chunked(fresh, atOnce)) await Promise.all(records.map(attempt));
    if (page.length < limit) return;
    stillDue = page.length - fresh.length;
  }
}
