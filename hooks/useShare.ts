import { Linking } from 'react-native';
import { toast } from '../context/feedback';
import { common } from '../i18n/common';
import { copyText, hasShareSheet, shareText } from '../services/share';
import { useT } from './useT';

/** `share` opens the share sheet, or copies where there is none. */
export function useShare(): Record<'copy' | 'share', (text: string) => Promise<unknown>> {
  const t = useT();
  const copy = (text: string): Promise<void> => copyText(text).then(() => toast(t(common.copied)));
  return { copy, share: (text) => (hasShareSheet() ? shareText(text) : copy(text)) };
}

/** A tablet has no dialler, and a phone may have no mail app. There the number or the address is copied instead. */
export function useOpenOrCopy(): (url: string, detail: string) => Promise<unknown> {
  const { copy } = useShare();
  return (url, detail) => Linking.openURL(url).catch(() => copy(detail));
}
