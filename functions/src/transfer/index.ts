import type { transferCalls, TransferRecords } from '../../../types/transfer';
import type { Subject } from '../core/subject';
import { exportPlayers, importPlayers, previewImport } from './players';

export const transfer: Subject<TransferRecords, typeof transferCalls> = {
  calls: { previewImport, importPlayers, exportPlayers },
  privacy: { collections: {} },
};
