import type { seatsCalls, SeatsRecords } from '../../../types/seats';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { dropOut, previewDropOut } from './dropOuts';

const SHARED_AND_EXPIRING = { ...ownedBy('coachId', 'playerId'), expires: true as const };

export const seats: Subject<SeatsRecords, typeof seatsCalls> = {
  calls: { previewDropOut, dropOut },
  privacy: { collections: { inviteRules: ownedBy('id'), dropOuts: SHARED_AND_EXPIRING } },
};
