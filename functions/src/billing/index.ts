import type { billingCalls, BillingRecords } from '../../../types/billing';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';

export const billing: Subject<BillingRecords, typeof billingCalls> = {
  calls: {},
  privacy: {
    collections: {
      billingSettings: ownedBy('id'),
      ledger: { exportBy: ['coachId', 'playerId'], eraseBy: ['coachId'] },
      balances: { exportBy: ['coachId', 'playerId'], eraseBy: ['coachId'] },
    },
  },
};
