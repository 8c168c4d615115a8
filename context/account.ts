import { createContext, use } from 'react';
import type { Account } from '../types/accounts';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, live. */
export function useMe(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useMe is used outside the account gate.');
  return account;
}
