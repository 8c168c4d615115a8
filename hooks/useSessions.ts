import { useMe } from '../context/account';
import { coachSessions, playerSessions } from '../domain/queries/classes';
import { daySpan, weeksOver } from '../domain/time';
import type { PlainDate } from '../types/basics';
import type { Session } from '../types/classes';
import { useFormat } from './useFormat';
import { mapLive, useLiveLists, type Live } from './useLive';

/**
 * The classes that a coach gives, or a player has, on some days of the device's calendar; earliest first.
 * It asks by whole weeks, so that every view shares listeners and the cache.
 */
export function useSessions(first: PlainDate, days: number): Live<Session[]> {
  const { id, role, playerIds } = useMe();
  const format = useFormat();
  const { start, end } = daySpan(first, days, format.zone);
  const queries = weeksOver(first, days, format).map((week) =>
    role === 'coach' ? coachSessions(id, week) : playerSessions(playerIds, week),
  );
  return mapLive(useLiveLists(queries, { persist: true }), (sessions) =>
    sessions.filter((session) => session.start >= start && session.start < end),
  );
}
