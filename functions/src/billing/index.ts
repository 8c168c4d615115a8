import type { billingCalls, BillingRecords } from '../../../types/billing';
import { ownedBy, type Ownership } from '../core/privacy';
import type { Subject } from '../core/subject';
import { countMark, countSessions, queueRecounts } from './classes';
import { chargeDueFees, stopFees } from './fees';
import { deleteLedgerEntry, recordMoney, sellPack, setTerms } from './ledger';
import { remindOfBalance } from './remind';
import { saveBillingSettings } from './settings';

/** They are the coach's books, so they outlive a player's account. */
const BOOKS: Ownership<'coachId' | 'playerId'> = { exportBy: ['coachId', 'playerId'], eraseBy: ['coachId'] };

export const billing: Subject<BillingRecords, typeof billingCalls> = {
  calls: { saveBillingSettings, setTerms, sellPack, recordMoney, deleteLedgerEntry, remindOfBalance },
  on: { sessionsChanged: queueRecounts, playerLeft: stopFees },
  triggers: { countMark, countSessions },
  jobs: { chargeFees: { every: 'night', run: chargeDueFees } },
  privacy: {
    collections: {
      billingSettings: ownedBy('id'),
      ledger: BOOKS,
      balances: BOOKS,
      recounts: { exportBy: [], eraseBy: ['coachId'] },
    },
  },
};
