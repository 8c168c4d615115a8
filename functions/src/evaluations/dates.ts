import { byId, chunked, grouped } from '../../../domain/lists';
import { evaluationsBefore, evaluationsOfSessions } from '../../../domain/queries/evaluations';
import { IN_LIMIT } from '../../../domain/select';
import type { Instant } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import type { Evaluation } from '../../../types/evaluations';
import type { Listeners, Tx } from '../core/context';

/** Stores the date of a player's latest evaluation, given those that this transaction redates, or deletes with null. */
export async function saveLastEvaluated(
  tx: Tx,
  { coachId, playerId }: Pick<Evaluation, 'coachId' | 'playerId'>,
  changed: { id: string; date: Instant | null }[],
): Promise<void> {
  const latest = await tx.find(evaluationsBefore(coachId, playerId, Number.MAX_SAFE_INTEGER, changed.length + 1));
  const dates = [...byId([...latest, ...changed]).values()].flatMap(({ date }) => date ?? []);
  tx.update('players', playerId, { lastEvaluatedAt: dates.length > 0 ? Math.max(...dates) : null });
}

async function followOneCoach(tx: Tx, coachId: string, sessions: Map<string, Session>): Promise<void> {
  const pages = chunked([...sessions.keys()], IN_LIMIT).map((ids) => tx.find(evaluationsOfSessions(coachId, ids)));
  const evaluations = (await Promise.all(pages)).flat().map(({ id, playerId, sessionId }) => {
    const { start: date, title } = sessions.get(sessionId ?? '') as Session;
    return { id, playerId, date, title };
  });
  for (const { id, date, title } of evaluations) tx.update('evaluations', id, { date, title, updatedAt: tx.now });
  for (const [playerId, own] of grouped(evaluations, (evaluation) => evaluation.playerId))
    await saveLastEvaluated(tx, { coachId, playerId }, own);
}

/** An evaluation carries its class's date and title. Like any edit, this reaches a shared copy when it is sent again. */
export const followClasses: Listeners['sessionsChanged'] = async ({ changes }, tx) => {
  const sessions = changes.flatMap(({ before, after }) =>
    before && (before.start !== after.start || before.title !== after.title) ? after : [],
  );
  for (const [coachId, own] of grouped(sessions, (session) => session.coachId))
    await followOneCoach(tx, coachId, byId(own));
};
