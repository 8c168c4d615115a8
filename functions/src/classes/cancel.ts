import { seriesSessionsFrom } from '../../../domain/queries/classes';
import { asCanceled, isUpcoming } from '../../../domain/sessions';
import type { classesCalls, Session } from '../../../types/classes';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { saveSessions, withoutClashes } from './booking';

/** A session and the later ones of its series, leaving out the past and canceled dates. */
export async function thisAndFuture(tx: Tx, session: Session): Promise<Session[]> {
  if (!session.seriesId || !session.seriesDate) return [session];
  const sessions = await tx.find(seriesSessionsFrom(session.seriesId, session.seriesDate));
  return sessions.filter((other) => other.id === session.id || isUpcoming(other, tx.now));
}

export async function cancelSessions(tx: Tx, sessions: Session[], cancelReason: string): Promise<{ count: number }> {
  const scheduled = sessions.filter(({ status }) => status === 'scheduled');
  await saveSessions(
    tx,
    scheduled.map((before) => ({ before, after: asCanceled(before, cancelReason) })),
  );
  return { count: scheduled.length };
}

export const cancelClass: Handler<typeof classesCalls.cancelClass> = ({ sessionId, scope, reason }, { me, transact }) =>
  transact(async (tx) => {
    const session = await tx.needOwn('sessions', sessionId, me.id);
    const { seriesId, seriesDate } = session;
    if (scope === 'one' || !seriesId || !seriesDate) return cancelSessions(tx, [session], reason);
    // A date that was restored after the series had ended lies past its end, which stays.
    const { endsBefore } = await tx.need('series', seriesId);
    if (!endsBefore || seriesDate < endsBefore)
      tx.update('series', seriesId, { endsBefore: seriesDate, extendAt: null });
    return cancelSessions(tx, await thisAndFuture(tx, session), reason);
  });

export const restoreClass: Handler<typeof classesCalls.restoreClass> = ({ sessionId }, { me, transact }) =>
  transact(async (tx) => {
    const before = await tx.needOwn('sessions', sessionId, me.id);
    if (before.status === 'scheduled') return;
    const after: Session = { ...before, status: 'scheduled', cancelReason: '', cancelSeenBy: [], outOfSeries: false };
    await saveSessions(tx, await withoutClashes(tx, [{ before, after }], me));
  });
