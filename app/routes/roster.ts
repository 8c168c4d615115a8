import { LevelsMenuRow } from '../../components/levels/LevelsMenuRow';
import { MyCoachesMenuRow } from '../../components/roster/MyCoachesMenuRow';
import { joinWords } from '../../i18n/joining';
import { levelWords } from '../../i18n/levels';
import { playerProfileWords, playerWords } from '../../i18n/players';
import { LevelsScreen } from '../coach/LevelsScreen';
import { EditPlayerScreen, NewPlayerScreen } from '../coach/PlayerEditorScreen';
import { PlayerProfileScreen } from '../coach/PlayerProfileScreen';
import { JoinScreen } from '../common/JoinScreen';
import { MyCoachesScreen } from '../player/MyCoachesScreen';
import type { Area } from './route';

export type RosterParams = {
  PlayerProfile: { playerId: string };
  NewPlayer: undefined;
  EditPlayer: { playerId: string };
  Join: { token?: string } | undefined;
  MyCoaches: undefined;
  Levels: undefined;
};

export const rosterArea: Area<RosterParams> = {
  routes: {
    PlayerProfile: {
      path: 'players/:playerId',
      title: playerProfileWords.title,
      role: 'coach',
      screen: () => PlayerProfileScreen,
    },
    NewPlayer: { path: 'players/new', title: playerWords.newPlayer, role: 'coach', screen: () => NewPlayerScreen },
    EditPlayer: {
      path: 'players/:playerId/edit',
      title: playerWords.editPlayer,
      role: 'coach',
      screen: () => EditPlayerScreen,
    },
    Join: { path: 'join/:token?', title: joinWords.title, screen: () => JoinScreen },
    MyCoaches: { path: 'coaches', title: joinWords.myCoaches, role: 'player', screen: () => MyCoachesScreen },
    Levels: { path: 'levels', title: levelWords.title, role: 'coach', screen: () => LevelsScreen },
  },
  menu: [
    { group: 'coaching', role: 'coach', row: () => LevelsMenuRow },
    { group: 'coaching', role: 'player', row: () => MyCoachesMenuRow },
  ],
};
