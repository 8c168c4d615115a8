import type { accountsCalls, AccountsRecords } from '../../../types/accounts';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';

export const accounts: Subject<AccountsRecords, typeof accountsCalls> = {
  calls: {},
  privacy: { collections: { users: ownedBy('id'), usernames: ownedBy('userId') } },
};
