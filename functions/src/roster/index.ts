import type { rosterCalls, RosterRecords } from '../../../types/roster';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { addStarterLevels, deleteLevel } from './levels';

export const roster: Subject<RosterRecords, typeof rosterCalls> = {
  calls: { deleteLevel },
  on: { accountActivated: addStarterLevels },
  privacy: {
    collections: {
      levels: ownedBy('coachId'),
      players: ownedBy('coachId'),
      coachLinks: ownedBy('coachId', 'userId'),
      joinLinks: ownedBy('coachId'),
    },
  },
};
