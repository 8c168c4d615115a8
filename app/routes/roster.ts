import { LevelsMenuRow } from '../../components/levels/LevelsMenuRow';
import { levelWords } from '../../i18n/levels';
import { common } from '../../i18n/common';
import { PlayerProfileScreen } from '../coach/PlayerProfileScreen';
import { JoinScreen } from '../common/JoinScreen';
import { LevelsScreen } from '../coach/LevelsScreen';
import type { Area } from './route';

export type RosterParams = {
  PlayerProfile: { playerId: string };
  Join: { token?: string } | undefined;
  Levels: undefined;
};

export const rosterArea: Area<RosterParams> = {
  routes: {
    PlayerProfile: {
      path: 'players/:playerId',
      title: common.loading,
      role: 'coach',
      screen: () => PlayerProfileScreen,
    },
    Join: { path: 'join/:token?', title: common.loading, screen: () => JoinScreen },
    Levels: { path: 'levels', title: levelWords.title, role: 'coach', screen: () => LevelsScreen },
  },
  menu: [{ group: 'coaching', role: 'coach', row: () => LevelsMenuRow }],
};
