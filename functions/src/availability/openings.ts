import { fitWithin } from '../../../domain/availability';
import { bestSlots, bookingWindow, freeTime, type Commitments } from '../../../domain/freeTime';
import { unique } from '../../../domain/lists';
import { closuresAfter, coachSessionsNear } from '../../../domain/queries/classes';
import { levelsOf } from '../../../domain/queries/roster';
import { freeSeats, isUpcoming, placeLabel } from '../../../domain/sessions';
import { refusals } from '../../../i18n/problems';
import { requestRefusals } from '../../../i18n/requests';
import type { Account } from '../../../types/accounts';
import type { availabilityCalls, OpenClass } from '../../../types/availability';
import type { Span } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import type { Level, Player } from '../../../types/roster';
import type { Handlers } from '../core/callable';
import type { Reader } from '../core/store';
import { loadPlayerTimes } from './playerTimes';

export type Calls = Handlers<typeof availabilityCalls>;

export async function loadCommitments(db: Reader, coachId: string, span: Span): Promise<Commitments> {
  const [hours, sessions, closures] = await Promise.all([
    db.get('workingHours', coachId),
    db.find(coachSessionsNear(coachId, span)),
    db.find(closuresAfter(coachId, span.start)),
  ]);
  return { hours, sessions, closures };
}

/** One of the caller's roster entries and its coach. Anyone else's is refused like a missing one. */
export async function needMyEntry(
  db: Reader,
  me: Account,
  playerId: string,
): Promise<{ player: Player; coach: Account }> {
  const player = await db.need('players', playerId);
  const coach = await db.need('users', player.coachId);
  if (player.userId !== me.id || coach.status !== 'active') throw refusal(refusals, 'notFound');
  if (player.archived) throw refusal(requestRefusals, 'archived', { coach: coach.name });
  return { player, coach };
}

function asOpening(session: Session, levels: Level[], player: Player): OpenClass {
  const { id, title, start, end, levelId } = session;
  return {
    ...{ id, title, start, end },
    place: placeLabel(session.place),
    freeSeats: freeSeats(session),
    levelName: levels.find((level) => level.id === levelId)?.name ?? '',
    suitsMe: !levelId || !player.levelId || levelId === player.levelId,
  };
}

export const classOpenings: Calls['classOpenings'] = async ({ playerId }, { db, me, now }) => {
  const { player, coach } = await needMyEntry(db, me, playerId);
  const window = bookingWindow(now, coach.zone);
  const [commitments, levels] = await Promise.all([loadCommitments(db, coach.id, window), db.find(levelsOf(coach.id))]);
  const withRoom = commitments.sessions.filter(
    (session) => isUpcoming(session, now) && freeSeats(session) > 0 && !session.playerIds.includes(playerId),
  );
  return {
    free: freeTime(commitments, window),
    classes: withRoom.map((session) => asOpening(session, levels, player)),
  };
};

export const myFreeTime: Calls['myFreeTime'] = async (_, { db, me, now }) => {
  const window = bookingWindow(now, me.zone);
  return freeTime(await loadCommitments(db, me.id, window), window);
};

export const findTimes: Calls['findTimes'] = async ({ playerIds, durationMin }, call) => {
  const { db, me, now } = call;
  const players = await Promise.all(unique(playerIds).map((id) => db.needOwn('players', id, me.id)));
  const userIds = players.flatMap(({ userId }) => userId ?? []);
  const [free, times] = await Promise.all([myFreeTime({}, call), loadPlayerTimes(db, userIds, now)]);
  const window = bookingWindow(now, me.zone);
  const fits = players.map(({ id, userId }) => ({ id, fit: fitWithin(times.get(userId ?? ''), window) }));
  return bestSlots(free, durationMin, fits, me.zone);
};
