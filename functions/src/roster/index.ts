import type { rosterCalls, RosterRecords } from '../../../types/roster';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { copyAccountDetails } from './attachment';
import { archivePlayer, deletePlayer, detachAccount, moveAccount } from './entries';
import { answerClaim, joinCoach, readJoinLink } from './joining';
import { issueJoinLink, revokeJoinLink } from './joinLinks';
import { leaveCoach, leaveEveryRoster } from './leaving';
import { addStarterLevels, deleteLevel } from './levels';

export const roster: Subject<RosterRecords, typeof rosterCalls> = {
  calls: {
    deleteLevel,
    archivePlayer,
    deletePlayer,
    moveAccount,
    detachAccount,
    answerClaim,
    issueJoinLink,
    revokeJoinLink,
    readJoinLink,
    joinCoach,
    leaveCoach,
  },
  on: { accountActivated: addStarterLevels, accountEdited: copyAccountDetails },
  privacy: {
    collections: {
      levels: ownedBy('coachId'),
      players: ownedBy('coachId'),
      coachLinks: ownedBy('coachId', 'userId'),
      joinLinks: { ...ownedBy('coachId'), expires: true },
      entryClaims: ownedBy('coachId', 'userId'),
    },
    beforeErase: leaveEveryRoster,
  },
};
