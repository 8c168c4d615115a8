import type { Language, Phrase } from '../types/basics';

export type Translate = (phrase: Phrase, values?: Record<string, unknown>) => string;

/** Declares a feature's texts. A missing language or a mistyped key fails the type check. */
export const phrases = <Key extends string>(table: Record<Key, Phrase>): Record<Key, Phrase> => table;

/** The three languages share one plural rule. */
function formFor(text: Phrase[Language], count: unknown): string {
  if (typeof text === 'string') return text;
  return (count === 0 && text.zero) || (count === 1 ? text.one : text.other);
}

/** Values go in in one pass, so a name that holds `{{when}}` stays text. */
export const translator =
  (language: Language): Translate =>
  (phrase, values = {}) =>
    formFor(phrase[language], values.count).replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name] ?? ''));
