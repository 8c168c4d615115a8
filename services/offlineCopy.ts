import { byId } from '../domain/lists';
import {
  coachMarks,
  coachMarksChanged,
  coachSessions,
  coachSessionsChanged,
  playerSessions,
} from '../domain/queries/classes';
import { playersOf } from '../domain/queries/roster';
import { selectFrom } from '../domain/select';
import { addDays, dateOf, weeksOver } from '../domain/time';
import type { Account } from '../types/accounts';
import { DAY, MINUTE, type Instant } from '../types/basics';
import type { CollectionName, RecordQuery, Records } from '../types/records';
import { currentTime } from './adapters';
import { readCached, trimCache, writeCached, type CacheEntry } from './cache';
import { deviceConventions } from './conventions';
import { cacheNameOf } from './live';
import { fetchList } from './store';

const DAYS_EACH_WAY = 28;
/** Allows for a device clock that is a little ahead of the server's. */
const CLOCK_MARGIN = 10 * MINUTE;

type Cached<C extends CollectionName> = CacheEntry<Records[C][]> | undefined;

const cachedAnswer = <C extends CollectionName>(userId: string, query: RecordQuery<C>): Promise<Cached<C>> =>
  readCached(userId, cacheNameOf(query));

async function keep<C extends CollectionName>(
  userId: string,
  query: RecordQuery<C>,
  records: Records[C][],
): Promise<Records[C][]> {
  await writeCached(userId, cacheNameOf(query), query.collection, records);
  return records;
}

/** Fetches the weeks that the device lacks, and for the others only what has changed. */
async function refreshWeeks<C extends CollectionName>(
  userId: string,
  weeks: RecordQuery<C>[],
  changedSince: (userId: string, since: Instant) => RecordQuery<C>,
): Promise<Records[C][]> {
  const cached = await Promise.all(weeks.map((week) => cachedAnswer(userId, week)));
  const oldest = Math.min(...cached.map((entry) => entry?.savedAt ?? Infinity));
  const changed = oldest < Infinity ? await fetchList(changedSince(userId, oldest - CLOCK_MARGIN)) : [];
  const answers = weeks.map(async (week, index) => {
    const known = cached[index]?.data;
    return keep(
      userId,
      week,
      known ? selectFrom([...byId([...known, ...changed]).values()], week) : await fetchList(week),
    );
  });
  return (await Promise.all(answers)).flat();
}

/** For lists whose changes cannot be asked for: fetches one again after a day, or if it lacks a record that is needed. */
async function refreshDaily<C extends CollectionName>(
  userId: string,
  query: RecordQuery<C>,
  neededIds: string[] = [],
): Promise<void> {
  const cached = await cachedAnswer(userId, query);
  const known = byId(cached?.data ?? []);
  if (cached && cached.savedAt > currentTime() - DAY && neededIds.every((id) => known.has(id))) return;
  await keep(userId, query, await fetchList(query));
}

/** Puts on the device what a day on court needs: four weeks each way of classes and marks, and the roster. */
export async function refreshOfflineCopy({
  id,
  role,
  playerIds,
}: Pick<Account, 'id' | 'role' | 'playerIds'>): Promise<void> {
  const conventions = deviceConventions();
  const weeks = weeksOver(
    addDays(dateOf(currentTime(), conventions.zone), -DAYS_EACH_WAY),
    2 * DAYS_EACH_WAY + 1,
    conventions,
  );
  await trimCache(id);
  if (role === 'player') {
    await Promise.all(weeks.map((week) => refreshDaily(id, playerSessions(playerIds, week))));
    return;
  }
  const sessions = await refreshWeeks(
    id,
    weeks.map((week) => coachSessions(id, week)),
    coachSessionsChanged,
  );
  await refreshWeeks(
    id,
    weeks.map((week) => coachMarks(id, week)),
    coachMarksChanged,
  );
  await refreshDaily(
    id,
    playersOf(id),
    sessions.flatMap((session) => session.playerIds),
  );
}
