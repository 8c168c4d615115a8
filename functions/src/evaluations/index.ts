import type { evaluationsCalls, EvaluationsRecords } from '../../../types/evaluations';

import type { Subject } from '../core/subject';

export const evaluations: Subject<EvaluationsRecords, typeof evaluationsCalls> = {
  calls: {},
  privacy: { collections: {} },
};
