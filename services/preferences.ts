import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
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

/** A screen reader picks its voice by the page's language. */
function tellBrowser({ language }: Preferences): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

preferencesStore.subscribe(tellBrowser);
tellBrowser(preferencesStore.getState());

export async function loadPreferences(): Promise<void> {
  const stored = await readStored<Preferences>(KEY);
  if (stored && isSpoken(stored.language)) preferencesStore.setState(stored);
}

export function savePreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
  void tryWriteStored(KEY, preferencesStore.getState());
}
