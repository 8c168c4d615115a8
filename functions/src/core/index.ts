import type { CoreRecords } from '../../../types/core';
import type { Subject } from './subject';

export const core: Subject<CoreRecords, Record<never, never>> = {
  calls: {},
  privacy: {
    collections: {
      receipts: { exportBy: [], eraseBy: ['userId'], expires: true },
      throttles: { exportBy: [], eraseBy: [], expires: true },
      pageLinks: { exportBy: [], eraseBy: ['subject'], expires: true },
    },
  },
};
