import type { clubsCalls, ClubsRecords } from '../../../types/clubs';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';

export const clubs: Subject<ClubsRecords, typeof clubsCalls> = {
  calls: {},
  privacy: { collections: { clubs: ownedBy('ownerId'), clubMembers: ownedBy('userId') } },
};
