import type { billingCalls, BillingRecords } from '../../../types/billing';

import type { Subject } from '../core/subject';

export const billing: Subject<BillingRecords, typeof billingCalls> = {
  calls: {},
  privacy: { collections: {} },
};
