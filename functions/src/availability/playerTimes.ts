import type { PlayerTimes } from '../../../domain/availability';
import { byId, chunked, grouped } from '../../../domain/lists';
import { unavailableAfter } from '../../../domain/queries/availability';
import { IN_LIMIT } from '../../../domain/select';
import type { Instant } from '../../../types/basics';
import type { Reader } from '../core/store';

/** What some accounts have said about their time from an instant on, by account id. */
export async function loadPlayerTimes(db: Reader, userIds: string[], from: Instant): Promise<Map<string, PlayerTimes>> {
  const [weeks, ...blocks] = await Promise.all([
    db.getAll('availability', userIds),
    ...chunked(userIds, IN_LIMIT).map((ids) => db.find(unavailableAfter(ids, from))),
  ]);
  const weekOf = byId(weeks);
  const blocksOf = grouped(blocks.flat(), ({ userId }) => userId);
  return new Map(userIds.map((id) => [id, { weekly: weekOf.get(id) ?? null, blocks: blocksOf.get(id) ?? [] }]));
}
