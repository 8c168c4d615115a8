import { sharedEvaluationPath, showsNothing, viewOf } from '../../../domain/evaluations';
import { evaluationsBefore, skillsOf } from '../../../domain/queries/evaluations';
import { sharedNotice, sharingWords } from '../../../i18n/sharing';
import { refusal } from '../../../types/contract';
import { EVALUATION_LIMITS, type evaluationsCalls } from '../../../types/evaluations';
import type { Handlers } from '../core/callable';
import { notify } from '../core/notify';
import { saveLastEvaluated } from './dates';

type Calls = Handlers<typeof evaluationsCalls>;

export const shareEvaluation: Calls['shareEvaluation'] = ({ evaluationId: id, parts }, { me, transact }) =>
  transact(async (tx) => {
    const evaluation = await tx.needOwn('evaluations', id, me.id);
    const { playerId, date } = evaluation;
    const [player, skills, history] = await Promise.all([
      tx.needOwn('players', playerId, me.id),
      tx.find(skillsOf(me.id)),
      parts.chart ? tx.find(evaluationsBefore(me.id, playerId, date, EVALUATION_LIMITS.page)) : [],
    ]);
    const view = viewOf(evaluation, parts, { coachName: me.name, skills, history });
    if (showsNothing(view)) throw refusal(sharingWords, 'nothingToShare');

    tx.set('sharedEvaluations', { ...view, id, evaluationId: id, coachId: me.id, playerId, sharedAt: tx.now });
    tx.update('evaluations', id, { share: { at: tx.now, version: evaluation.updatedAt, parts } });
    await notify(tx, {
      ...sharedNotice,
      // With no account there is nothing to open yet.
      to: player.userId ? [{ playerId }] : [],
      topic: 'evaluation',
      values: { coach: me.name, day: { day: date } },
      link: sharedEvaluationPath(id),
      onlyIf: { collection: 'sharedEvaluations', id, field: 'sharedAt', equals: tx.now },
    });
  });

export const stopSharingEvaluation: Calls['stopSharingEvaluation'] = ({ evaluationId: id }, { me, transact }) =>
  transact(async (tx) => {
    await tx.needOwn('evaluations', id, me.id);
    tx.delete('sharedEvaluations', id);
    tx.update('evaluations', id, { share: null });
  });

/** A callable, because the player's copy must go with it. */
export const deleteEvaluation: Calls['deleteEvaluation'] = ({ evaluationId: id }, { me, transact }) =>
  transact(async (tx) => {
    const evaluation = await tx.needOwn('evaluations', id, me.id);
    tx.delete('sharedEvaluations', id);
    tx.delete('evaluations', id);
    await saveLastEvaluated(tx, evaluation, [{ id, date: null }]);
  });
