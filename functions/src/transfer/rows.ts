import type { CountryCode } from 'libphonenumber-js';
import { fold } from '../../../domain/text';
import type { PlainDate } from '../../../types/basics';
import { NAME_MAX, NOTE_MAX } from '../../../types/fields';
import { ROSTER_LIMITS } from '../../../types/roster';
import {
  IMPORT_LIMITS,
  type DateOrder,
  type ImportCause,
  type ImportColumn,
  type ImportedPlayer,
  type ImportField,
  type ImportProblem,
} from '../../../types/transfer';
import { lacksYear, readDate } from './birthDates';
import { isGarbled, isRounded, readEmail, readPhone, readSide, readYesOrNo, saysNothing } from './cells';
import { excerpt } from './columns';
import type { SheetRow } from './sheets';

export interface Reading {
  columns: ImportColumn[];
  today: PlainDate;
  countries: CountryCode[];
  dateOrder?: DateOrder;
  /** Level names by their folded form. It grows as rows name new ones, so that the first spelling wins. */
  levels: Map<string, string>;
}

export const cellsFor = (wanted: ImportField, { cells }: SheetRow, columns: ImportColumn[]): string[] =>
  cells.filter((cell, index) => columns[index]?.field === wanted && !saysNothing(cell));

const onOneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** An address book may give the whole name beside its parts, and a typed list may have numbers or bullets. */
function fullName(cells: string[]): string {
  const parts = cells.filter((part) => /[\p{L}\d]/u.test(part));
  const whole = parts.find((part) => parts.every((other) => ` ${fold(part)} `.includes(` ${fold(other)} `)));
  const name = whole?.includes(' ') ? whole : parts.join(' ');
  return onOneLine(name).replace(/^(\d+ ?[.)-]+|[-–•*]) ?(?=\p{L})/u, '');
}

/** A list from a chat often has "Ana García 600 111 222" on each line. */
function withoutContacts(line: string): Partial<Record<ImportField, string>> & { name: string } {
  const email = line.split(' ').find((word, index) => index > 0 && readEmail(word));
  const rest = line.replace(email ?? '', '');
  const phone = /(?<= )\(?\+?\d[\d ().-]{7,22}\d\)?/.exec(rest)?.[0];
  const name = email || phone ? rest.replace(phone ?? '', '').replace(/[ :–-]{1,9}$/, '') : line;
  return { name, email, phone };
}

function faultOfName(name: string): ImportCause | undefined {
  if (name === '') return 'noName';
  if (name.length > NAME_MAX) return 'tooLong';
  if (isGarbled(name)) return 'garbled';
  return /^(sub|grand )?tota(l|ls|les|is)\b/.test(fold(name)) ? 'total' : undefined;
}

/** A cell's value, or why it has none. */
type Outcome<T> = { value: T } | ImportCause;

const valueOr = <T>(value: T | undefined, cause: ImportCause): Outcome<T> => (value === undefined ? cause : { value });

const readNote = (cell: string): Outcome<string> => ({ value: cell });

function readBirthDate(cell: string, { today, dateOrder }: Reading): Outcome<PlainDate | null> {
  const readings = readDate(cell, today);
  const { dayFirst, monthFirst } = readings;
  if (dayFirst && monthFirst && dayFirst !== monthFirst) return { value: dateOrder ? readings[dateOrder] : null };
  return valueOr(dayFirst ?? monthFirst ?? undefined, lacksYear(cell) ? 'noYear' : 'date');
}

function readLevel(cell: string, { levels }: Reading): Outcome<string> {
  const name = levels.get(fold(cell)) ?? onOneLine(cell).replace(/(?<=\p{L}{5})\.$/u, '');
  if (name.length > ROSTER_LIMITS.levelName) return 'tooLong';
  if (isGarbled(name)) return 'garbled';
  if (!levels.has(fold(name)) && levels.size < IMPORT_LIMITS.levels) levels.set(fold(name), name);
  return valueOr(levels.get(fold(name)), 'tooManyLevels');
}

export function readRow(sheetRow: SheetRow, reading: Reading): { player?: ImportedPlayer; problems: ImportProblem[] } {
  const { row } = sheetRow;
  const cellsOf = (field: ImportField): string[] => cellsFor(field, sheetRow, reading.columns);
  const { name, ...beside } = withoutContacts(
    fullName([...cellsOf('name'), ...cellsOf('middleName'), ...cellsOf('lastName')]),
  );
  const fault = faultOfName(name);
  if (fault) return { problems: [{ row, field: 'name', value: excerpt(name), cause: fault }] };

  const problems: ImportProblem[] = [];
  function read<T>(field: keyof typeof beside, empty: T, reader: (cell: string) => Outcome<T>): T {
    const [cell = beside[field]] = cellsOf(field);
    if (cell === undefined) return empty;
    const outcome = cell.length > NOTE_MAX ? 'tooLong' : reader(cell);
    if (typeof outcome === 'object') return outcome.value;
    problems.push({ row, field, value: excerpt(cell), cause: outcome });
    return empty;
  }

  const player = {
    name,
    email: read('email', '', (cell) => valueOr(readEmail(cell), 'email')),
    phone: read('phone', '', (cell) =>
      valueOr(readPhone(cell, reading.countries), isRounded(cell) ? 'roundedPhone' : 'phone'),
    ),
    birthDate: read('birthDate', null, (cell) => readBirthDate(cell, reading)),
    level: read('level', '', (cell) => readLevel(cell, reading)),
    side: read<ImportedPlayer['side']>('side', null, (cell) => valueOr(readSide(cell), 'side')),
    strengths: read('strengths', '', readNote),
    weaknesses: read('weaknesses', '', readNote),
    archived: read('archived', false, (cell) => valueOr(readYesOrNo(cell), 'archived')),
  };
  return { player, problems };
}
