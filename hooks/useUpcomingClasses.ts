import { useState } from 'react';
import { useMe } from '../context/account';
import { classAtHand, nowOrNext } from '../domain/calendar';
import { coachSessions, playerSessions, sessionsWithPlayer } from '../domain/queries/classes';
import { dateOf, daySpan, weekStartOf } from '../domain/time';
import { currentTime } from '../services/adapters';
import type { Instant, Span } from '../types/basics';
import type { PlaceChoice, Session } from '../types/classes';
import type { Player } from '../types/roster';
import { useFormat } from './useFormat';
import { mapLive, useLiveList, type Live } from './useLive';
import { useSessions } from './useSessions';

/** Enough to look past a run of canceled classes. */
const LOOK_AHEAD = { coach: 8, player: 20 };
const ON_PROFILE = 3;

const onwardsFrom = (start: Instant): Span => ({ start, end: Number.MAX_SAFE_INTEGER });

export function useThisWeeksClasses(now: Instant): Live<Session[]> {
  const { zone, firstWeekday } = useFormat();
  return useSessions(weekStartOf(dateOf(now, zone), firstWeekday), 7);
}

/** The coach's class that is on, just over or next. It reads past this week only when it must. */
export function useNowOrNextClass(now: Instant): Session | undefined {
  const { id } = useMe();
  const { zone, firstWeekday } = useFormat();
  const { data: week } = useThisWeeksClasses(now);
  const found = week && classAtHand(week, now);
  const weekEnd = daySpan(weekStartOf(dateOf(now, zone), firstWeekday), 7, zone).end;
  const later = week && !found ? coachSessions(id, onwardsFrom(weekEnd), LOOK_AHEAD.coach) : null;
  const { data: beyond = [] } = useLiveList(later, { persist: true });
  return found ?? nowOrNext(beyond, now);
}

/** Most coaches teach at one club: that of their next class. It is fixed as a form opens, or it would count as an edit. */
export function useUsualPlace(): PlaceChoice {
  const [openedAt] = useState(currentTime);
  const [clubId] = useState(useNowOrNextClass(openedAt)?.place?.clubId);
  return clubId ? { clubId, courtId: null } : null;
}

/** Whether the coach is known to have no class on any date. */
export function useHasNoClasses(now: Instant): boolean {
  const { id } = useMe();
  const isWeekEmpty = useThisWeeksClasses(now).data?.length === 0;
  const { data } = useLiveList(isWeekEmpty ? coachSessions(id, onwardsFrom(0), 1) : null, { persist: true });
  return data?.length === 0;
}

/** One player's next classes, as their coach sees them. */
export function useNextClassesOf({ id, coachId }: Player, now: Instant): Live<Session[]> {
  const { zone } = useFormat();
  const query = sessionsWithPlayer(coachId, id, daySpan(dateOf(now, zone), 1, zone).start, ON_PROFILE);
  return mapLive(useLiveList(query), (sessions) => sessions.filter(({ end }) => end > now));
}

/** A player's next classes with all their coaches, canceled ones too. */
export function useMyUpcomingClasses(now: Instant): Live<Session[]> {
  const { playerIds } = useMe();
  const { zone } = useFormat();
  const query = playerSessions(playerIds, onwardsFrom(daySpan(dateOf(now, zone), 1, zone).start), LOOK_AHEAD.player);
  return mapLive(useLiveList(query, { persist: true }), (sessions) => sessions.filter(({ end }) => end > now));
}
