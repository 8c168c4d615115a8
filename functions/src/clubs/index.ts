import type { clubsCalls, ClubsRecords } from '../../../types/clubs';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { clubHours, courtBookings } from './bookings';
import { removeCourt, reopenCourt, saveCourt } from './courts';
import { askToJoinClub, previewClub } from './joining';
import { answerClubRequest, leaveClub, removeClubMember, renameMember } from './members';
import { closeClub, createClub, handOverClub, leaveEveryClub, renameClub } from './ownership';
import { keepPlacesInStep, refuseFormerCoaches } from './places';

export const clubs: Subject<ClubsRecords, typeof clubsCalls> = {
  calls: {
    createClub,
    renameClub,
    handOverClub,
    closeClub,
    saveCourt,
    removeCourt,
    reopenCourt,
    previewClub,
    askToJoinClub,
    answerClubRequest,
    leaveClub,
    removeClubMember,
    courtBookings,
    clubHours,
  },
  on: { accountEdited: renameMember, sessionsChanged: refuseFormerCoaches },
  triggers: { keepPlacesInStep },
  privacy: {
    collections: { clubs: ownedBy('ownerId'), clubMembers: ownedBy('userId') },
    beforeErase: leaveEveryClub,
  },
};
