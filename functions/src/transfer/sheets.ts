import { detect } from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { importRefusals } from '../../../i18n/importing';
import { Refusal, refusal } from '../../../types/contract';
import { NOTE_MAX } from '../../../types/fields';
import { IMPORT_LIMITS, MEGABYTE, type ImportSource } from '../../../types/transfer';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

/** Only the rows that hold something. */
export interface FilledSheet {
  name: string;
  rows: SheetRow[];
}

/** Drops what nobody sees, and the marks with which spreadsheets keep `+34…` as text. */
const cleaned = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|(?![\t\n])\p{Cc}/gu, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');

function filledSheet(name: string, data: string[][]): FilledSheet {
  const rows = data.flatMap((raw, index) => {
    // One character past the longest value is enough to refuse a cell.
    const cells = raw.map((cell) => cell && cleaned(cell).slice(0, NOTE_MAX + 1));
    cells.length = cells.findLastIndex(Boolean) + 1;
    if (cells.length > IMPORT_LIMITS.columns)
      throw refusal(importRefusals, 'tooManyColumns', { limit: IMPORT_LIMITS.columns });
    return cells.some((cell) => /[\p{L}\d]/u.test(cell)) ? [{ row: index + 1, cells }] : [];
  });
  return { name, rows };
}

/** Counting empty ones, of which a small file can hold millions. */
const LINES_READ = 20 * IMPORT_LIMITS.rows;

/** The one that most lines have. Papa's own guess gives up on two columns under a title. */
function delimiterOf(text: string): string | undefined {
  const lines = text.replace(/"[^"]*"/g, '""').split('\n', 100);
  const count = (delimiter: string): number => lines.filter((line) => line.trim().includes(delimiter)).length;
  return ['\t', ';', ',', '|'].sort((a, b) => count(b) - count(a))[0];
}

function readText(text: string): FilledSheet {
  if (text.includes('\0') || /^\s*(%PDF|<[!?a-z]|\{|BEGIN:VCARD)/i.test(text))
    throw refusal(importRefusals, 'notASheet');
  const lines = text.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter: delimiterOf(lines), preview: LINES_READ + 1 });
  if (data.length > LINES_READ) throw refusal(importRefusals, 'tooManyRows', { limit: IMPORT_LIMITS.rows });
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosed) throw refusal(importRefusals, 'openQuote', { row: (unclosed.row ?? 0) + 1 });
  return filledSheet('', data);
}

/** The reader fills in every cell up to a sheet's farthest one, however few of them the file holds. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters = '', number] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
    rows = Math.max(rows, Number(number));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

const BYTES_A_CELL = 8;

function requireModestSize(bytes: Buffer): void {
  const limit = IMPORT_LIMITS.unpackedMegabytes;
  let size = 0;
  const count = (more: number): void => {
    if ((size += more) > limit * MEGABYTE) throw refusal(importRefusals, 'unpacksTooBig', { limit });
  };
  const sheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      count(originalSize);
      return name.endsWith('.xml');
    },
  });
  for (const xml of Object.values(sheets)) count(BYTES_A_CELL * cellsSpanned(Buffer.from(xml).toString()));
}

const textOf = (cell: unknown): string => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

async function readWorkbook(bytes: Buffer): Promise<FilledSheet[]> {
  try {
    requireModestSize(bytes);
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) =>
      filledSheet(
        sheet,
        data.map((cells) => cells.map(textOf)),
      ),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : refusal(importRefusals, 'notASheet');
  }
}

const isZip = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** The sheets of a workbook, or the one that a CSV file or pasted text makes. Empty ones are left out. */
export async function readSheets({ base64, text }: ImportSource): Promise<FilledSheet[]> {
  const bytes = Buffer.from(base64, 'base64');
  const limit = IMPORT_LIMITS.megabytes;
  if (bytes.length + Buffer.byteLength(text) > limit * MEGABYTE) throw refusal(importRefusals, 'fileTooBig', { limit });
  const sheets = isZip(bytes)
    ? await readWorkbook(bytes)
    : [readText(text || iconv.decode(bytes, detect(bytes) ?? 'utf8'))];
  return sheets.filter(({ rows }) => rows.length > 0);
}
