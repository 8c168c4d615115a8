import { fold } from '../../../domain/text';
import { dateOf } from '../../../domain/time';
import { importRefusals } from '../../../i18n/importing';
import type { Account } from '../../../types/accounts';
import type { Instant } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import type { Level, Player } from '../../../types/roster';
import type { ImportChoices, ImportPreview, ImportSource } from '../../../types/transfer';
import { provenOrder, readDate } from './birthDates';
import { countriesOf } from './cells';
import { findHeader, layoutOf } from './columns';
import { markDuplicates } from './duplicates';
import { cellsFor, readRow } from './rows';
import { readSheets } from './sheets';

interface Importer {
  coach: Pick<Account, 'id' | 'zone' | 'phone'>;
  roster: Player[];
  levels: Level[];
  now: Instant;
}

/** What importing a list would do to a coach's roster. */
export async function buildPreview(
  source: ImportSource,
  choices: ImportChoices,
  importer: Importer,
): Promise<ImportPreview> {
  const { coach, roster, now } = importer;
  const sheets = await readSheets(source);
  const sheet =
    choices.sheet ??
    Math.max(
      0,
      sheets.findIndex(({ rows }) => findHeader(rows)),
    );
  const today = dateOf(now, coach.zone);
  const levelNames = importer.levels.map(({ name }) => name);
  const { hasHeader, columns, body } = layoutOf(sheets[sheet]?.rows ?? [], choices, { today, levelNames });
  if (body.length === 0 && sheets.length <= 1) throw refusal(importRefusals, 'emptyList');

  const dates = body.flatMap((row) =>
    cellsFor('birthDate', row, columns).map((value) => ({ row: row.row, value, ...readDate(value, today) })),
  );
  const proven = provenOrder(dates);
  const [unclearDate = null] = dates.flatMap(({ dayFirst, monthFirst, ...cell }) =>
    !proven && dayFirst && monthFirst && dayFirst !== monthFirst ? [{ ...cell, dayFirst, monthFirst }] : [],
  );

  const levels = new Map(levelNames.map((name) => [fold(name), name]));
  const reading = { columns, today, levels, countries: countriesOf(coach), dateOrder: proven ?? choices.dateOrder };
  const hasNames = columns.some(({ field }) => field === 'name' || field === 'lastName');
  const results = hasNames ? body.map((row) => ({ row: row.row, ...readRow(row, reading) })) : [];
  const rows = results.flatMap(({ row, player }) => (player ? [{ row, player }] : []));

  return {
    sheetNames: sheets.map(({ name }) => name),
    sheet,
    hasHeader,
    columns,
    rows: markDuplicates(rows, coach.id, roster),
    problems: results.flatMap(({ problems }) => problems),
    newLevels: [...levels.values()].filter((name) => !levelNames.includes(name)),
    unclearDate,
  };
}
