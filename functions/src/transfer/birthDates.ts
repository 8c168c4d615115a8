import { fold } from '../../../domain/text';
import { addDays, moment } from '../../../domain/time';
import { LANGUAGES, type PlainDate } from '../../../types/basics';
import { DATE_ORDERS, type DateOrder } from '../../../types/transfer';
import { createFormat } from '../../../utils/format';

/** What a cell means in each order of day and month. The two are equal where the order does not matter. */
export type DateReadings = Record<DateOrder, PlainDate | null>;

const EARLIEST = '1900-01-01';
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const MONTHS = new Map(
  LANGUAGES.flatMap((language) =>
    Array.from({ length: 12 }, (_, month): [string, string] => [
      fold(createFormat({ language, zone: 'UTC' }).show(Date.UTC(2001, month), 'MMMM')).slice(0, 3),
      String(month + 1),
    ]),
  ),
);

function partsOf(cell: string): { numbers: string[]; namedMonth?: string } {
  const text = fold(cell.normalize('NFKC')).replace(/[t ]\d{1,2}:\d\d.*/, '');
  const namedMonth = text
    .match(/[a-z]{3,}/g)
    ?.map((word) => MONTHS.get(word.slice(0, 3)))
    .findLast(Boolean);
  return { numbers: text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [], namedMonth };
}

export function readDate(cell: string, today: PlainDate): DateReadings {
  function birthDate(year = '', month = '', day = ''): PlainDate | null {
    const rest = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    const dates = (year.length === 2 ? ['20', '19'] : ['']).map((century) => `${century}${year}-${rest}`);
    return (
      dates.find((date) => date >= EARLIEST && date <= today && moment.utc(date, 'YYYY-MM-DD', true).isValid()) ?? null
    );
  }
  const eitherWay = (date: PlainDate | null): DateReadings => ({ dayFirst: date, monthFirst: date });

  const serial = /^(\d{5})([.,]\d+)?$/.exec(cell)?.[1];
  const { numbers, namedMonth } = partsOf(serial ? addDays(SPREADSHEET_DAY_ZERO, Number(serial)) : cell);
  const [first = '', second, third] = numbers;
  const yearLeads = first.length === 4;
  if (numbers.length !== (namedMonth ? 2 : 3)) return eitherWay(null);
  if (namedMonth)
    return eitherWay(yearLeads ? birthDate(first, namedMonth, second) : birthDate(second, namedMonth, first));
  if (yearLeads) return eitherWay(birthDate(first, second, third));
  return { dayFirst: birthDate(third, second, first), monthFirst: birthDate(third, first, second) };
}

/** An address book keeps such birthdays. */
export function lacksYear(cell: string): boolean {
  const { numbers, namedMonth } = partsOf(cell);
  return numbers.length === (namedMonth ? 1 : 2) && numbers.every(({ length }) => length <= 2);
}

/** The order that a file's own dates prove, such as day first by 23/11/1995. None if they prove both or neither. */
export function provenOrder(dates: DateReadings[]): DateOrder | undefined {
  const oneWay = dates.filter(({ dayFirst, monthFirst }) => !dayFirst || !monthFirst);
  const proven = DATE_ORDERS.filter((order) => oneWay.some((readings) => readings[order]));
  return proven.length === 1 ? proven[0] : undefined;
}
