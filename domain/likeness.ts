import type { Player } from '../types/roster';
import { dialable } from './players';
import { fold } from './text';

type Person = Pick<Player, 'name' | 'email' | 'phone' | 'birthDate'>;

/** What tells people apart, however it was typed. */
export interface Traits {
  words: string[];
  /** The name's words in alphabetical order, so that "Muñoz, João" is "João Muñoz". */
  name: string;
  email: string;
  phone: string;
  birthDate: string;
}

/** Enough of a number to know it with or without its country code. */
const PHONE_DIGITS = 9;

export function traitsOf({ name, email, phone, birthDate }: Person): Traits {
  const words = fold(name.replace(/['’´`]/g, '').replace(/[.,-]/g, ' ')).split(' ');
  return {
    words,
    name: [...words].sort().join(' '),
    email: email.toLowerCase(),
    phone: dialable(phone).slice(-PHONE_DIGITS),
    birthDate: birthDate ?? '',
  };
}

const agree = (a: string, b: string): boolean => a !== '' && a === b;
const differ = (a: string, b: string): boolean => a !== '' && b !== '' && a !== b;
const shareContact = (a: Traits, b: Traits): boolean => agree(a.email, b.email) || agree(a.phone, b.phone);

const isShortFor = (short: string[], full: string[]): boolean =>
  short[0] === full[0] && short.every((word) => full.includes(word));

/** A family shares an email and a phone, so those count only together with the name. */
export const areLikelySame = (a: Traits, b: Traits): boolean =>
  !differ(a.birthDate, b.birthDate) &&
  (a.name === b.name || (shareContact(a, b) && (isShortFor(a.words, b.words) || isShortFor(b.words, a.words))));

export const haveOtherContacts = (a: Traits, b: Traits): boolean =>
  !shareContact(a, b) && (differ(a.email, b.email) || differ(a.phone, b.phone));
