import { common } from '../../i18n/common';
import { ImportScreen } from '../coach/ImportScreen';
import type { Area } from './route';

export type TransferParams = {
  ImportPlayers: undefined;
};

export const transferArea: Area<TransferParams> = {
  routes: { ImportPlayers: { path: 'import', title: common.loading, role: 'coach', screen: () => ImportScreen } },
};
