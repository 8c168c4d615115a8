import { getLocales } from 'expo-localization';
import { Appearance, Platform } from 'react-native';
import { createStore } from 'zustand';
import { LANGUAGES, type Language } from '../types/basics';
import { deviceKey, readStored, tryWriteStored } from './storage';

export interface Preferences {
  language: Language;
  appearance: 'dark' | 'daylight' | 'system';
}

const KEY = deviceKey('preferences');

const isSpoken = (code: string | null): code is Language => LANGUAGES.some((language) => language === code);

export const preferencesStore = createStore<Preferences>(() => ({
  language:
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isSpoken) ?? 'en',
  appearance: 'dark',
}));

const SCHEMES = { dark: 'dark', daylight: 'light', system: 'unspecified' } as const;

/** A screen reader picks its voice by a page's language, and a phone colours its pickers and bars by the scheme. */
function tellPlatform({ language, appearance }: Preferences): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
  else Appearance.setColorScheme(SCHEMES[appearance]);
}

preferencesStore.subscribe(tellPlatform);
tellPlatform(preferencesStore.getState());

export async function loadPreferences(): Promise<void> {
  const stored = await readStored<Preferences>(KEY);
  if (stored && isSpoken(stored.language)) preferencesStore.setState(stored);
}

export function savePreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
  void tryWriteStored(KEY, preferencesStore.getState());
}
