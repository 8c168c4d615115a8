import type { transferCalls, TransferRecords } from '../../../types/transfer';

import type { Subject } from '../core/subject';

export const transfer: Subject<TransferRecords, typeof transferCalls> = {
  calls: {},
  privacy: { collections: {} },
};
