import { useStore } from 'zustand';
import { translator, type Translate } from '../i18n/translate';
import { preferencesStore } from '../services/preferences';
import type { Language } from '../types/basics';

const TRANSLATORS: Record<Language, Translate> = { en: translator('en'), es: translator('es'), pt: translator('pt') };

export const useLanguage = (): Language => useStore(preferencesStore, ({ language }) => language);

export const useT = (): Translate => TRANSLATORS[useLanguage()];
