import { I18n } from 'i18n-js';
import type { Language, Phrase } from '../types/basics';

export type Translate = (phrase: Phrase, values?: Record<string, unknown>) => string;

/** Declares a feature's texts. A missing language or a mistyped key fails the type check. */
export const phrases = <Key extends string>(table: Record<Key, Phrase>): Record<Key, Phrase> => table;

const i18n = new I18n();

// The built-in one fills a value at a time, so a name that holds `{{when}}` would itself be filled in.
i18n.interpolate = (_, message, values) =>
  message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(values[name] ?? ''));

/** Phrases travel with the code that shows them, so i18n-js gets each as a default instead of from a catalogue. */
export const translator =
  (language: Language): Translate =>
  (phrase, values) =>
    i18n.t('phrase', { ...values, locale: language, defaultValue: phrase[language] });
