import { coachSessions } from '../../../domain/queries/classes';
import { glimpseOf, newSeatRecord } from '../../../domain/seats/records';
import { mayWaitFor } from '../../../domain/seats/rules';
import { waitingWords } from '../../../i18n/waitingList';
import { DAY } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { SEAT_LIMITS, type seatsCalls } from '../../../types/seats';
import type { Handler } from '../core/callable';
import { needMine } from '../core/mine';
import { entriesOf } from './entries';

export const fullClasses: Handler<typeof seatsCalls.fullClasses> = async (_, { me, db, now }) => {
  const span = { start: now, end: now + SEAT_LIMITS.waitingDays * DAY };
  const byCoach = (await entriesOf(db, me)).map(async (player) =>
    (await db.find(coachSessions(player.coachId, span))).filter((session) => mayWaitFor(session, player, now)),
  );
  return (await Promise.all(byCoach))
    .flat()
    .sort((a, b) => a.start - b.start)
    .map(glimpseOf);
};

export const joinWaitingList: Handler<typeof seatsCalls.joinWaitingList> = ({ sessionId }, { me, transact }) =>
  transact(async (tx) => {
    const [session, entries] = await Promise.all([tx.get('sessions', sessionId), entriesOf(tx, me)]);
    const player = session && entries.find((entry) => mayWaitFor(session, entry, tx.now));
    if (!player) throw refusal(waitingWords, 'noWaitingList');
    const place = newSeatRecord(session, player, tx.now);
    if (!(await tx.get('waitingPlaces', place.id))) tx.set('waitingPlaces', place);
  });

export const leaveWaitingList: Handler<typeof seatsCalls.leaveWaitingList> = ({ placeId }, { me, transact }) =>
  transact(async (tx) => {
    await needMine(tx, 'waitingPlaces', placeId, me);
    tx.delete('waitingPlaces', placeId);
  });
