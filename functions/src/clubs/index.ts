import type { clubsCalls, ClubsRecords } from '../../../types/clubs';

import type { Subject } from '../core/subject';

export const clubs: Subject<ClubsRecords, typeof clubsCalls> = {
  calls: {},
  privacy: { collections: {} },
};
