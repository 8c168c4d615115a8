import type { accountsCalls, AccountsRecords } from '../../../types/accounts';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { claimAddress, requestClaim } from './claims';
import { changeGuardian, GUARDIAN_PAGE } from './consent';
import { exportMyData } from './dataExport';
import { deleteMyAccount, eraseAccount } from './deletion';
import { guardianPage } from './guardianPage';
import { changeEmail } from './newEmail';
import { remindUsername, resolveUsername } from './recovery';
import { abandonSignUp, completeSignUp } from './signUp';
import { removeStrayLogins } from './strayLogins';
import { accountChanged, reviewAccounts } from './upkeep';
import { requestCode, verifyCode } from './verification';

export const accounts: Subject<AccountsRecords, typeof accountsCalls> = {
  calls: {
    completeSignUp,
    abandonSignUp,
    requestCode,
    verifyCode,
    changeEmail,
    changeGuardian,
    canConfirmPhone: async (_, { sms }) => sms !== undefined,
    resolveUsername,
    remindUsername,
    requestClaim,
    claimAddress,
    exportMyData,
    deleteMyAccount,
  },
  pages: { [GUARDIAN_PAGE]: guardianPage },
  jobs: {
    reviewAccounts: { every: 'minute', run: reviewAccounts },
    removeStrayLogins: { every: 'night', run: removeStrayLogins },
  },
  triggers: { accountChanged },
  onAuthDeleted: eraseAccount,
  privacy: {
    collections: {
      users: ownedBy('id'),
      usernames: ownedBy('userId'),
      codes: { exportBy: [], eraseBy: ['userId'], expires: true },
      loginScans: ownedBy(),
    },
  },
};
