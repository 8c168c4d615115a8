import { unique } from '../../../domain/lists';
import { fold } from '../../../domain/text';
import { importRefusals } from '../../../i18n/importing';
import { starterLevels } from '../../../i18n/levels';
import type { PlainDate } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { IMPORT_LIMITS, type ImportChoices, type ImportColumn, type ImportField } from '../../../types/transfer';
import { readDate } from './birthDates';
import { readEmail, readPhone, readSide } from './cells';
import type { SheetRow } from './sheets';

/** How far down a header may be, under titles and notes. */
const HEADER_DEPTH = 20;
const VALUES_JUDGED = 30;
const SAMPLES_SHOWN = 3;

const PERSON = '(player|student|pupil|client|contact|jugador|alumn[oa]|cliente|jogador|alun[oa]|atleta)(a|as|e?s)?';
const NAME = '(name|nombre|nome)s?';

/** Folded headers in English, Spanish and Portuguese. The first that matches wins. */
const HEADERS: [ImportField, RegExp][] = [
  ['email', /\b(e ?mail|mail|correo|correio)s?\b/],
  [
    'phone',
    /\b(phone|telephone|mobile|cell|whats ?app|telefono|movil|telefone|telemovel|celular|tel|telf|tlf|tfno|tlm)s?\b/,
  ],
  ['birthDate', /\b(birth ?(date|day)?|born|dob|nacimiento|nac|cumpleanos|nascimento|nasc|aniversario)\b/],
  ['name', new RegExp(`^((full|first|given|display|primer|primeiro|${PERSON}) ?)?${NAME}$`)],
  ['name', new RegExp(`^${PERSON}( a)?$|^${NAME} (complet|proprio|de pila|(and|y|e) |(del? |d[oa] )?${PERSON})`)],
  ['middleName', /^((middle|additional) name|segundo (nombre|nome)|nome do meio)$/],
  ['lastName', /\b(last ?name|family ?name|surname|apellido|apelido|sobrenome|ultimo nome)s?\b/],
  ['level', /\b(level|nivel)\b|^(category|categoria)$/],
  ['side', /\b(side|lado|position|posicion|posicao)\b/],
  ['strengths', /^(strengths?|fortalezas|puntos fuertes|pontos fortes)$/],
  ['weaknesses', /^(weakness(es)?|debilidades|puntos debiles|pontos fracos)$/],
  ['archived', /^(archived|archivado|arquivado)$/],
];

/** Columns about a value that do not hold it, such as "Phone 1 - Label" and "Place of birth". */
const BESIDE_THE_POINT = /\b(label|type|tipo|place|lugar|local|year|ano)\b/;

function fieldNamedBy(header: string): ImportField | null {
  if (header.length > 60 || /@|\d{3}/.test(header)) return null;
  const words = fold(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2').replace(/[^\p{L}]+/gu, ' '));
  return BESIDE_THE_POINT.test(words) ? null : (HEADERS.find(([, pattern]) => pattern.test(words))?.[0] ?? null);
}

/** The row that names the most fields. "Nivel 2" and "Lado derecho" are values, which shows when other rows have them too. */
export function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const named = rows
    .slice(0, HEADER_DEPTH)
    .map((row) => ({ row, fields: unique(row.cells.map(fieldNamedBy).filter(Boolean)) }));
  const candidates = named.filter(
    ({ fields }) =>
      fields.includes('name') ||
      (fields.length > 1 && named.filter((other) => other.fields.length >= fields.length).length === 1),
  );
  return candidates.sort((a, b) => b.fields.length - a.fields.length)[0]?.row;
}

/** What a column's values are held against when no header names it. */
export interface Clues {
  today: PlainDate;
  levelNames: string[];
}

const USUAL_LEVELS = Object.values(starterLevels).flatMap((phrase) => Object.values(phrase).map(String));

function fieldHolding(values: string[], { today, levelNames }: Clues): ImportField | null {
  const mostly = (test: (value: string) => unknown): boolean => values.filter(test).length > values.length / 2;
  const levels = [...levelNames, ...USUAL_LEVELS].map(fold);
  if (mostly(readEmail)) return 'email';
  if (mostly((value) => /\D/.test(value) && Object.values(readDate(value, today)).some(Boolean))) return 'birthDate';
  if (mostly((value) => !/\p{L}{2}/u.test(value) && readPhone(value, []))) return 'phone';
  if (mostly((value) => levels.includes(fold(value)) || fieldNamedBy(value) === 'level')) return 'level';
  if (mostly((value) => !value.includes(' ') && readSide(value))) return 'side';
  return mostly((value) => /\p{L}{2}/u.test(value)) ? 'name' : null;
}

/** With no headers, the first column of words is the name. The next is the rest of it, unless it reads like groups or notes. */
function fieldsByValues(columns: string[][], clues: Clues): (ImportField | null)[] {
  const fields = columns.map((values) => fieldHolding(values, clues));
  const nameAt = fields.indexOf('name');
  const beside = columns[nameAt + 1] ?? [];
  const areNames =
    unique(beside.filter((value) => /^(\p{Lu}\P{N}*)?\p{Lu}[\p{L}']+$/u.test(value))).length > beside.length / 2;
  return fields.map((found, index) => {
    if (found !== 'name' || index === nameAt) return found;
    return index === nameAt + 1 && areNames ? 'lastName' : null;
  });
}

function fieldsByHeaders(headers: string[], columns: string[][], clues: Clues): (ImportField | null)[] {
  const fields = columns.map((values, index) => {
    const header = headers[index] ?? '';
    // "Contacto" heads phone numbers in Portugal, and names or addresses elsewhere.
    return /^contac?to?s?$/.test(fold(header)) ? fieldHolding(values, clues) : fieldNamedBy(header);
  });
  if (fields.includes('name')) return fields;
  const nameAt = columns.findIndex((values, index) => !fields[index] && fieldHolding(values, clues) === 'name');
  return fields.map((found, index) => (index === nameAt ? 'name' : found));
}

export interface Layout {
  hasHeader: boolean;
  columns: ImportColumn[];
  body: SheetRow[];
}

/** "Ana García, Bruno Sá" on a line by itself is a list, not one player's details. */
function unfolded(rows: SheetRow[]): SheetRow[] {
  const [only, second] = rows;
  const isList = only && !second && only.cells.every((cell) => cell.includes(' ') && !/[\d@]/.test(cell));
  return isList ? only.cells.map((cell, index) => ({ row: index + 1, cells: [cell] })) : rows;
}

export function layoutOf(sheetRows: SheetRow[], choices: ImportChoices, clues: Clues): Layout {
  const found = findHeader(sheetRows);
  const rows = found ? sheetRows : unfolded(sheetRows);
  const header = (choices.hasHeader ?? found) ? (found ?? rows[0]) : undefined;
  const headers = header?.cells ?? [];
  const body = rows.filter(({ row, cells }) => row > (header?.row ?? 0) && cells.join() !== headers.join());
  if (body.length > IMPORT_LIMITS.rows) throw refusal(importRefusals, 'tooManyRows', { limit: IMPORT_LIMITS.rows });

  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const values = Array.from({ length: width }, (_, index) =>
    body
      .flatMap(({ cells }) => cells[index] || [])
      .slice(0, VALUES_JUDGED)
      .map(excerpt),
  );
  const fields = choices.fields ?? (header ? fieldsByHeaders(headers, values, clues) : fieldsByValues(values, clues));
  const columns = values.map((column, index) => ({
    header: excerpt(headers[index] ?? ''),
    samples: column.slice(0, SAMPLES_SHOWN),
    field: fields[index] ?? null,
  }));
  return { hasHeader: header !== undefined, columns, body };
}

export const excerpt = (text: string): string => (text.length > 60 ? `${text.slice(0, 60)}…` : text);
