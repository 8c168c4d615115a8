import type { availabilityCalls, AvailabilityRecords } from '../../../types/availability';

import type { Subject } from '../core/subject';

export const availability: Subject<AvailabilityRecords, typeof availabilityCalls> = {
  calls: {},
  privacy: { collections: {} },
};
