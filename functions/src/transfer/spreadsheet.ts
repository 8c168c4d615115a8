import type { Cell } from 'write-excel-file/universal-single-thread';
import type { EncodedFile, PlainDate } from '../../../types/basics';

/** Numbers and dates are stored as such, so Excel shows them in its own language. `decimal` shows two places. */
export type SheetValue = string | number | null | { date: PlainDate } | { decimal: number };

const COLUMN_WIDTH = { least: 12, most: 50 };

function cellOf(value: SheetValue): Cell {
  if (value === null || value === '') return null;
  // The text format keeps `=1+1` and `+34…` as text even once the cell is edited.
  if (typeof value === 'string') return { type: String, value, format: '@' };
  if (typeof value === 'number') return { type: Number, value };
  return 'date' in value
    ? { type: Date, value: new Date(value.date), format: 'yyyy-mm-dd' }
    : { type: Number, value: value.decimal, format: '0.00' };
}

/** An .xlsx file of one sheet. `name` has no extension. */
export async function spreadsheet(name: string, headers: string[], rows: SheetValue[][]): Promise<EncodedFile> {
  // Loaded here so that other calls do not wait for it on a cold start.
  const { default: writeExcelFile } = await import('write-excel-file/universal-single-thread');
  const columns = headers.map((header, index) => {
    const texts = rows.map((row) => row[index]).filter((value) => typeof value === 'string');
    const longest = texts.reduce((most, text) => Math.max(most, text.length), header.length);
    return { width: Math.min(COLUMN_WIDTH.most, Math.max(COLUMN_WIDTH.least, longest + 2)) };
  });
  const cells = [headers.map((value): Cell => ({ value, fontWeight: 'bold' })), ...rows.map((row) => row.map(cellOf))];
  const bytes = await writeExcelFile(cells, { columns, stickyRowsCount: 1 }).toArrayBuffer();
  return {
    name: `${name}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    base64: Buffer.from(bytes).toString('base64'),
  };
}
