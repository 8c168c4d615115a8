import { isClosable } from '../../../domain/closures';
import { closuresAfter, coachSessions } from '../../../domain/queries/classes';
import { isClosedBy } from '../../../domain/sessions';
import { classRefusals } from '../../../i18n/classRefusals';
import { CLASS_LIMITS, type classesCalls, type Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import { newId, type Reader } from '../core/store';
import { cancelSessions } from './cancel';

/** Leaves out one coach's new sessions, given earliest first, that fall on closed dates. */
export async function outsideClosures(db: Reader, sessions: Session[]): Promise<Session[]> {
  if (!sessions[0]) return [];
  const closures = await db.find(closuresAfter(sessions[0].coachId, sessions[0].start));
  return sessions.filter((session) => !closures.some((closure) => isClosedBy(session, closure)));
}

export const cancelRange: Handler<typeof classesCalls.cancelRange> = (range, { me, transact }) =>
  transact(async (tx) => {
    if (!isClosable(range)) throw refusal(classRefusals, 'badRange', { days: CLASS_LIMITS.rangeDays });
    const closure = { ...range, id: newId(), coachId: me.id };
    const sessions = await tx.find(coachSessions(me.id, range));
    tx.set('closures', closure);
    return cancelSessions(
      tx,
      sessions.filter((session) => isClosedBy(session, closure)),
      range.reason,
    );
  });

export const reopenRange: Handler<typeof classesCalls.reopenRange> = ({ closureId }, { me, transact }) =>
  transact(async (tx) => {
    await tx.needOwn('closures', closureId, me.id);
    tx.delete('closures', closureId);
  });
