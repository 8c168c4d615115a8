import type { evaluationsCalls, EvaluationsRecords } from '../../../types/evaluations';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { followClasses } from './dates';
import { deleteEvaluation, shareEvaluation, stopSharingEvaluation } from './sharing';
import { addStarterSkills } from './skills';

export const evaluations: Subject<EvaluationsRecords, typeof evaluationsCalls> = {
  calls: { shareEvaluation, stopSharingEvaluation, deleteEvaluation },
  on: { accountActivated: addStarterSkills, sessionsChanged: followClasses },
  privacy: {
    collections: {
      skills: ownedBy('coachId'),
      evaluations: ownedBy('coachId'),
      sharedEvaluations: { exportBy: ['playerId'], eraseBy: ['coachId'] },
      evaluationSettings: ownedBy('id'),
    },
  },
};
