import { getLocales } from 'expo-localization';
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

export async function loadPreferences(): Promise<void> {
  const stored = await readStored<Preferences>(KEY);
  if (stored && isSpoken(stored.language)) preferencesStore.setState(stored);
}

export function savePreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
  void tryWriteStored(KEY, preferencesStore.getState());
}
