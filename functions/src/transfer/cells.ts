import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { unique } from '../../../domain/lists';
import { dialable } from '../../../domain/players';
import { fold } from '../../../domain/text';
import { moment } from '../../../domain/time';
import type { Account } from '../../../types/accounts';
import { SIDES, type Side } from '../../../types/basics';
import { field } from '../../../types/fields';

const EMAIL = field.email();
const PHONE = field.phone();

/** What people and programs put in a cell to say that it is empty. */
export const saysNothing = (cell: string): boolean => /^([-–—?.]*|#?[nN]\/[aAdD]|NA|null|NULL|[nN]one|NaN)$/.test(cell);

/** The first address, also out of `Ana <ana@example.com>` or a cell with several. */
export function readEmail(cell: string): string | undefined {
  const address = cell
    .split(/[\s<>,;:/]+/)
    .find((part) => part.includes('@'))
    ?.toLowerCase();
  return address && /@.+\../.test(address) && EMAIL.isValidSync(address) ? address : undefined;
}

/** Where a coach's numbers with no country code are from. */
export function countriesOf({ zone, phone }: Pick<Account, 'zone' | 'phone'>): CountryCode[] {
  const codes = [...(moment.tz.zone(zone)?.countries() ?? []), parsePhoneNumberFromString(phone)?.country ?? ''];
  return unique(codes).filter((code) => isSupportedCountry(code));
}

function international(typed: string, countries: CountryCode[]): string | undefined {
  const digits = dialable(typed);
  // A spreadsheet drops the plus of a number, and no local number is this long.
  const withPlus = digits.replace(/^(?=[1-9]\d{10})/, '+');
  const readings = [
    ...countries.map((country) => parsePhoneNumberFromString(digits, country)),
    parsePhoneNumberFromString(withPlus),
  ];
  return readings.find((number) => number?.isValid())?.number;
}

export const isRounded = (cell: string): boolean => /^[\d.,]+e\+?\d+$/i.test(cell);

/** The first number, with its country code. One that no country has stays as it was typed. */
export function readPhone(cell: string, countries: CountryCode[]): string | undefined {
  if (isRounded(cell)) return undefined;
  const plain = cell
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(?<=\d{6})[.,]0+$/, '');
  const numbers = plain.match(/\(?\+?\d[\d ().-]{4,}\d/g) ?? [];
  const known = [...numbers, plain].map((typed) => international(typed, countries)).find(Boolean);
  return known ?? numbers.find((typed) => PHONE.isValidSync(typed));
}

const SIDE_WORDS: Record<Side, RegExp> = {
  left: /\b(left|backhand|reves|izq|esq)|^[lie]$/,
  right: /\b(right|forehand|drive|der|dch|dir)|^d$/,
  both: /\b(both|either|any|amb[oa]s|dos|dois|indiferente|indistinto|cualquiera|qualquer)\b/,
};

/** A lone "R" is not read: it is "right" in English, and "revés", the left, in Spanish. */
export function readSide(cell: string): Side | undefined {
  const named = SIDES.filter((side) => SIDE_WORDS[side].test(fold(cell)));
  return named.length > 1 ? 'both' : named[0];
}

export function readYesOrNo(cell: string): boolean | undefined {
  if (/^(y|yes|s|si|sim|x|1|true|verdadero|verdadeiro)$/.test(fold(cell))) return true;
  return /^(n|no|nao|0|false|falso)$/.test(fold(cell)) ? false : undefined;
}

/** Text that was saved in one encoding and opened in another before it came here, such as "MuÃ±oz". */
export const isGarbled = (cell: string): boolean => /\ufffd|Ã[\u00a1-\u00bf]/.test(cell);
