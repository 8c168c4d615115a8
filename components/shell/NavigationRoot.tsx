import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { usePalette } from '../../hooks/usePalette';

export type Addresses = Partial<LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>>>;

type NavigationRootProps = Omit<
  ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>,
  'linking'
> & {
  linking: Addresses;
};

// On a phone, links arrive through the held link, which waits for sign-in. A browser ignores these two.
const HELD_ELSEWHERE = { prefixes: [], getInitialURL: () => null, subscribe: () => undefined };

export function NavigationRoot({ linking, ...container }: NavigationRootProps): ReactNode {
  const { isDark, background, card, text, border, accent } = usePalette();
  return (
    <NavigationContainer
      {...container}
      linking={{ ...HELD_ELSEWHERE, ...linking } as LinkingOptions<ReactNavigation.RootParamList>}
      theme={{
        ...DarkTheme,
        dark: isDark,
        colors: { background, card, text, border, primary: accent, notification: accent },
      }}
      documentTitle={{ formatter: (options) => [options?.title, 'Canasto'].filter(Boolean).join(' · ') }}
    />
  );
}
