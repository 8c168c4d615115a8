import { useRoute } from '@react-navigation/native';

type Screens = ReactNavigation.RootParamList & ReactNavigation.TabParamList;

/** The current screen's parameters: `useParams<'ClassDetail'>()`. They come from its address, so they are text. */
export const useParams = <Name extends keyof Screens>(): NonNullable<Screens[Name]> =>
  (useRoute().params ?? {}) as NonNullable<Screens[Name]>;
