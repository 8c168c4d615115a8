import { ClosuresMenuRow } from '../../components/closures/ClosuresMenuRow';
import { ClubsMenuRow, CourtGridMenuRows } from '../../components/clubs/ClubsMenuRows';
import { closureWords } from '../../i18n/closures';
import { bookingWords, clubWords, memberWords } from '../../i18n/clubs';
import { CloseDatesScreen } from '../coach/CloseDatesScreen';
import { ClosuresScreen } from '../coach/ClosuresScreen';
import { ClubHoursScreen } from '../coach/ClubHoursScreen';
import { ClubPlayersScreen } from '../coach/ClubPlayersScreen';
import { CourtGridScreen } from '../coach/CourtGridScreen';
import { ClubScreen } from '../common/ClubScreen';
import { ClubsScreen } from '../common/ClubsScreen';
import type { Area } from './route';

export type ClubsParams = {
  Clubs: undefined;
  Club: { clubId: string };
  ClubPlayers: { clubId: string };
  ClubHours: { clubId: string };
  CourtGrid: { clubId: string };
  Closures: undefined;
  CloseDates: undefined;
};

export const clubsArea: Area<ClubsParams> = {
  routes: {
    Clubs: { path: 'clubs', title: clubWords.title, screen: () => ClubsScreen },
    Club: { path: 'clubs/:clubId', title: clubWords.club, screen: () => ClubScreen },
    ClubPlayers: {
      path: 'clubs/:clubId/players',
      title: memberWords.players,
      role: 'coach',
      screen: () => ClubPlayersScreen,
    },
    ClubHours: {
      path: 'clubs/:clubId/hours',
      title: bookingWords.hoursTitle,
      role: 'coach',
      screen: () => ClubHoursScreen,
    },
    CourtGrid: { path: 'clubs/:clubId/grid', title: bookingWords.grid, role: 'coach', screen: () => CourtGridScreen },
    Closures: { path: 'closed-dates', title: closureWords.title, role: 'coach', screen: () => ClosuresScreen },
    CloseDates: {
      path: 'closed-dates/new',
      title: closureWords.closeDates,
      role: 'coach',
      screen: () => CloseDatesScreen,
    },
  },
  menu: [
    { group: 'academy', row: () => ClubsMenuRow },
    { group: 'academy', role: 'coach', row: () => CourtGridMenuRows },
    { group: 'schedule', role: 'coach', row: () => ClosuresMenuRow },
  ],
};
