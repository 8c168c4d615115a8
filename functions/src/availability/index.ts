import type { availabilityCalls, AvailabilityRecords } from '../../../types/availability';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';

export const availability: Subject<AvailabilityRecords, typeof availabilityCalls> = {
  calls: {},
  privacy: {
    collections: { workingHours: ownedBy('id'), availability: ownedBy('id'), unavailable: ownedBy('userId') },
  },
};
