import type { seatsCalls, SeatsRecords } from '../../../types/seats';

import type { Subject } from '../core/subject';

export const seats: Subject<SeatsRecords, typeof seatsCalls> = {
  calls: {},
  privacy: { collections: {} },
};
