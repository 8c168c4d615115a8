import { useEffect } from 'react';
import { savePreferences } from '../services/preferences';
import { watchServer } from '../services/serverWatch';
import type { Account } from '../types/accounts';
import { useLiveRecord, type Live } from './useLive';

/** The signed-in user's record, for the account gate. The device follows its language. */
export function useAccountRecord(userId: string): Live<Account | null> {
  const account = useLiveRecord('users', userId, { persist: true });
  const language = account.data?.language;

  useEffect(() => watchServer(userId), [userId]);
  useEffect(() => {
    if (language) savePreferences({ language });
  }, [language]);

  return account;
}
