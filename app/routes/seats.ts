import { InviteRulesMenuRow, WaitingListMenuRow } from '../../components/seats/SeatMenuRows';
import { invitationWords } from '../../i18n/invitations';
import { inviteRulesWords } from '../../i18n/inviteRules';
import { waitingWords } from '../../i18n/waitingList';
import { FillSeatScreen } from '../coach/FillSeatScreen';
import { InviteRulesScreen } from '../coach/InviteRulesScreen';
import { InvitationScreen } from '../player/InvitationScreen';
import { WaitingListScreen } from '../player/WaitingListScreen';
import type { Area } from './route';

export type SeatsParams = {
  InviteRules: undefined;
  FillSeat: { sessionId: string };
  Invitation: { invitationId: string };
  WaitingList: undefined;
};

export const seatsArea: Area<SeatsParams> = {
  routes: {
    InviteRules: {
      path: 'invitation-restrictions',
      title: inviteRulesWords.title,
      role: 'coach',
      screen: () => InviteRulesScreen,
    },
    FillSeat: {
      path: 'classes/:sessionId/fill',
      title: invitationWords.fill,
      role: 'coach',
      screen: () => FillSeatScreen,
    },
    Invitation: {
      path: 'invitations/:invitationId',
      title: invitationWords.invitation,
      role: 'player',
      screen: () => InvitationScreen,
    },
    WaitingList: { path: 'waiting-list', title: waitingWords.title, role: 'player', screen: () => WaitingListScreen },
  },
  menu: [
    { group: 'schedule', role: 'coach', row: () => InviteRulesMenuRow },
    { group: 'schedule', role: 'player', row: () => WaitingListMenuRow },
  ],
};
