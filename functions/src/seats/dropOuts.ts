import { classPath } from '../../../domain/appPaths';
import { grouped, unique } from '../../../domain/lists';
import { newSeatRecord } from '../../../domain/seats/records';
import { isPastCutOff } from '../../../domain/seats/rules';
import { freeSeats, isUpcoming, markId, newMark, withoutSeat } from '../../../domain/sessions';
import { dropOutNotices, dropOutRefusals } from '../../../i18n/dropOuts';
import { refusals } from '../../../i18n/problems';
import { DAY, type Instant } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import type { Player } from '../../../types/roster';
import { SEAT_LIMITS, type seatsCalls } from '../../../types/seats';
import { saveSessions, takeSeat } from '../classes/booking';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { needMine } from '../core/mine';
import { notify } from '../core/notify';
import type { Reader } from '../core/store';
import { spend } from '../core/throttle';
import { entriesOf } from './entries';
import { inviteRulesOf } from './rules';

export interface HeldSeat {
  session: Session;
  player: Player;
  cutOffHours: number;
  isLate: boolean;
}

/** The seats that these roster entries hold in these classes, earliest first. It refuses unless each can be given up. */
export async function heldSeats(
  db: Reader,
  entries: Player[],
  sessionIds: string[],
  now: Instant,
): Promise<HeldSeat[]> {
  const wanted = unique(sessionIds);
  const sessions = await db.getAll('sessions', wanted);
  const byEntry = await Promise.all(
    entries.map(async (player) => {
      const { cutOffHours } = await inviteRulesOf(db, player.coachId);
      return sessions
        .filter(({ playerIds }) => playerIds.includes(player.id))
        .map((session) => ({ session, player, cutOffHours, isLate: isPastCutOff(session.start, cutOffHours, now) }));
    }),
  );
  const seats = byEntry.flat().sort((a, b) => a.session.start - b.session.start);
  if (seats.length !== wanted.length) throw refusal(refusals, 'notFound');
  if (!seats.every(({ session }) => isUpcoming(session, now))) throw refusal(dropOutRefusals, 'notUpcoming');
  return seats;
}

const lateOnes = (seats: HeldSeat[]): HeldSeat[] => seats.filter(({ isLate }) => isLate);

/** One notice for all of a roster entry's seats, to whoever did not act. */
async function tellOfDropOut(tx: Tx, seats: HeldSeat[], byCoach: boolean): Promise<void> {
  const { session, player, isLate } = seats[0] as HeldSeat;
  const single = isLate ? dropOutNotices.absentBody : dropOutNotices.excusedBody;
  await notify(tx, {
    to: [byCoach ? { playerId: player.id } : { userId: player.coachId }],
    topic: 'seat',
    title: byCoach ? dropOutNotices.freedTitle : dropOutNotices.leftTitle,
    body: seats.length > 1 ? dropOutNotices.severalBody : single,
    values: { name: player.name, title: session.title, when: { dayTime: session.start }, count: seats.length },
    link: byCoach ? '/home' : classPath(session.id),
  });
}

export async function giveUpSeats(
  tx: Tx,
  seats: HeldSeat[],
  { byCoach = false, lateCount = seats.length }: { byCoach?: boolean; lateCount?: number },
): Promise<void> {
  if (lateOnes(seats).length > lateCount) throw refusal(dropOutRefusals, 'cutOffPassed');
  for (const { session, player, isLate } of seats) {
    const status = isLate ? 'absent' : 'excused';
    tx.set('marks', newMark(session, player.id, status, tx.now));
    tx.set('dropOuts', { ...newSeatRecord(session, player, tx.now), status, seat: 'free' });
  }
  const changes = seats.map(({ session, player }) => ({ before: session, after: withoutSeat(session, player.id) }));
  await saveSessions(tx, changes, { announce: false });
  for (const own of grouped(seats, ({ player }) => player.id).values()) await tellOfDropOut(tx, own, byCoach);
}

export const previewDropOut: Handler<typeof seatsCalls.previewDropOut> = async (input, { me, db, now }) => {
  const seats = await heldSeats(db, await entriesOf(db, me, input.playerId), input.sessionIds, now);
  return { late: lateOnes(seats).map(({ session, cutOffHours }) => ({ start: session.start, cutOffHours })) };
};

export const dropOut: Handler<typeof seatsCalls.dropOut> = (input, { me, transact }) =>
  transact(async (tx) => {
    const byCoach = me.role === 'coach';
    const held = await heldSeats(tx, await entriesOf(tx, me, input.playerId), input.sessionIds, tx.now);
    const seats = byCoach && input.excuse ? held.map((seat) => ({ ...seat, isLate: false })) : held;
    await giveUpSeats(tx, seats, { byCoach, lateCount: input.lateCount });
    return { dropOutIds: seats.map(({ session, player }) => markId(session.id, player.id)) };
  });

/** Seating the player again is what clears the drop-out and its mark: see `followSessions`. */
export const undoDropOut: Handler<typeof seatsCalls.undoDropOut> = ({ dropOutId }, { me, transact }) =>
  transact(async (tx) => {
    const { sessionId, playerId, playerName, coachId } = await needMine(tx, 'dropOuts', dropOutId, me);
    const session = await tx.need('sessions', sessionId);
    if (!isUpcoming(session, tx.now)) throw refusal(dropOutRefusals, 'notUpcoming');
    if (freeSeats(session) <= 0) throw refusal(dropOutRefusals, 'seatTaken');
    // Each change of mind sends a notice.
    const most = SEAT_LIMITS.dropOuts;
    if (await spend(tx, `undoDropOut/${playerId}`, { most, per: DAY }))
      throw refusal(dropOutRefusals, 'undoLimit', { most });
    await takeSeat(tx, session, playerId);
    await notify(tx, {
      to: [me.id === coachId ? { playerId } : { userId: coachId }],
      topic: 'seat',
      title: me.id === coachId ? dropOutNotices.restoredTitle : dropOutNotices.backTitle,
      body: dropOutNotices.classBody,
      values: { name: playerName, title: session.title, when: { dayTime: session.start } },
      link: classPath(sessionId),
    });
  });
