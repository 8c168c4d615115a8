import { ImportMenuRow } from '../../components/transfer/ImportMenuRow';
import { playerWords } from '../../i18n/players';
import { ImportScreen } from '../coach/ImportScreen';
import type { Area } from './route';

export type TransferParams = {
  ImportPlayers: undefined;
};

export const transferArea: Area<TransferParams> = {
  routes: { ImportPlayers: { path: 'import', title: playerWords.import, role: 'coach', screen: () => ImportScreen } },
  menu: [{ group: 'data', role: 'coach', row: () => ImportMenuRow }],
};
