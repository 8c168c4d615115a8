import { Linking } from 'react-native';
import { operatorLinkNames } from '../i18n/signIn';
import { adapters } from '../services/adapters';
import { useAction } from './useAction';
import { useT } from './useT';

export type OperatorPage = keyof typeof operatorLinkNames;

const ALL_PAGES = Object.keys(operatorLinkNames) as OperatorPage[];

/** Those of the operator's pages that the settings give an address. */
export function useOperatorLinks(pages = ALL_PAGES): { page: OperatorPage; label: string; open(): unknown }[] {
  const t = useT();
  const { run } = useAction((url: string) => Linking.openURL(url));
  return pages.flatMap((page) => {
    const url = adapters().settings[page];
    return url ? { page, label: t(operatorLinkNames[page]), open: () => run(url) } : [];
  });
}
