import type { seatsCalls, SeatsRecords } from '../../../types/seats';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { fillDueSeats } from './autoFill';
import { dropOut, previewDropOut, undoDropOut } from './dropOuts';
import { followSessions, forgetLeaver } from './follow';
import { answerInvitation, planInvitations, sendInvitations, withdrawInvitation } from './invitations';
import { dropOutPage, invitationPage } from './pages';
import { fullClasses, joinWaitingList, leaveWaitingList } from './waitingList';

const SHARED_AND_EXPIRING = { ...ownedBy('coachId', 'playerId'), expires: true as const };

export const seats: Subject<SeatsRecords, typeof seatsCalls> = {
  calls: {
    ...{ previewDropOut, dropOut, undoDropOut },
    ...{ planInvitations, sendInvitations, withdrawInvitation, answerInvitation },
    ...{ fullClasses, joinWaitingList, leaveWaitingList },
  },
  on: { sessionsChanged: followSessions, playerLeft: forgetLeaver },
  jobs: { fillSeats: { every: 'minute', run: fillDueSeats } },
  pages: { seatInvitation: invitationPage, dropOut: dropOutPage },
  privacy: {
    collections: {
      inviteRules: ownedBy('id'),
      dropOuts: SHARED_AND_EXPIRING,
      seatInvitations: SHARED_AND_EXPIRING,
      waitingPlaces: SHARED_AND_EXPIRING,
      seatSearches: { exportBy: [], eraseBy: ['coachId'] },
    },
  },
};
