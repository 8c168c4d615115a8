import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askFirst } from '../context/feedback';
import { common } from '../i18n/common';
import { holdPage } from '../services/pageExit';
import { useT } from './useT';

/** Holds a reload while there are edits, and returns the question to ask before dropping them. */
export function useMayDiscard(dirty: boolean): () => Promise<boolean> {
  const t = useT();
  useEffect(() => (dirty ? holdPage() : undefined), [dirty]);
  return async () =>
    !dirty ||
    askFirst({
      title: t(common.discardTitle),
      body: t(common.discardBody),
      action: t(common.discard),
      dismiss: t(common.keepEditing),
    });
}

/** Asks before a screen with edits is left: by its header, a swipe, either Back button, the sidebar or a reload. */
export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
}
