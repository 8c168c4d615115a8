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
