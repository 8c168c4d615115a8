import { object, string, type InferType } from 'yup';
import type { EncodedFile } from './basics';
import { callable, noInput } from './contract';
import { field } from './fields';
import { playerDetailsSchema, ROSTER_LIMITS } from './roster';

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  megabytes: 5,
  unpackedMegabytes: 25,
  rows: 5000,
  columns: 200,
  /** Importing creates levels until the coach has this many. */
  levels: 50,
  /** A longer list is saved in several calls, which is what shows its progress. */
  playersACall: 500,
};

export const IMPORT_FIELDS = [
  'name',
  'middleName',
  'lastName',
  'email',
  'phone',
  'birthDate',
  'level',
  'side',
  'strengths',
  'weaknesses',
  'archived',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const importedPlayer = playerDetailsSchema.shape({
  level: field.text(ROSTER_LIMITS.levelName),
  archived: field.flag(),
});
export type ImportedPlayer = InferType<typeof importedPlayer>;

/** A file, or pasted text. */
const importSource = object({ base64: string().default(''), text: string().default('') });
export type ImportSource = InferType<typeof importSource>;

/** What the coach has corrected. The rest is worked out from the file. */
const importChoices = object({
  sheet: field.whole(0, 1000).optional(),
  hasHeader: field.flag().optional(),
  fields: field.list(field.choice(IMPORT_FIELDS).nullable(), IMPORT_LIMITS.columns).optional(),
  dateOrder: field.choice(DATE_ORDERS).optional(),
});
export type ImportChoices = InferType<typeof importChoices>;

export type ImportCause =
  | 'noName'
  | 'total'
  | 'tooLong'
  | 'garbled'
  | 'email'
  | 'phone'
  | 'roundedPhone'
  | 'date'
  | 'noYear'
  | 'side'
  | 'archived'
  | 'tooManyLevels';

/** A problem with the name leaves the row out. Any other leaves out only its cell. */
export interface ImportProblem {
  row: number;
  field: ImportField;
  value: string;
  cause: ImportCause;
}

export interface ImportRow {
  /** As a spreadsheet numbers it. */
  row: number;
  player: ImportedPlayer;
  /** Whom it looks like: someone on the roster, or an earlier row. An `exact` copy cannot be added. */
  duplicate?: { name: string; row: number | null; exact: boolean };
}

export interface ImportColumn {
  header: string;
  /** Its first values; none if the column is empty. */
  samples: string[];
  field: ImportField | null;
}

export interface ImportPreview {
  sheetNames: string[];
  sheet: number;
  hasHeader: boolean;
  columns: ImportColumn[];
  rows: ImportRow[];
  problems: ImportProblem[];
  /** The levels that the file names and the coach lacks. */
  newLevels: string[];
  /** A date that reads both ways, where nothing in the file decides. Until `dateOrder` does, such dates are empty. */
  unclearDate: ({ row: number; value: string } & Record<DateOrder, string>) | null;
}

export type TransferRecords = Record<never, never>;

export const transferCalls = {
  /** Writes nothing. */
  previewImport: callable('coach', object({ source: importSource, choices: importChoices })).returns<ImportPreview>(),
  /** Skips anyone who was imported before. */
  importPlayers: callable(
    'coach',
    object({ players: field.list(importedPlayer, IMPORT_LIMITS.playersACall) }),
  ).returns<{
    added: number;
  }>(),
  exportPlayers: callable('coach', noInput).returns<EncodedFile>(),
};
