import type { reportsCalls, ReportsRecords } from '../../../types/reports';

import type { Subject } from '../core/subject';

export const reports: Subject<ReportsRecords, typeof reportsCalls> = {
  calls: {},
  privacy: { collections: {} },
};
