import type { WeeklyRange } from '../types/availability';
import type { Weekday } from '../types/basics';
import { grouped, unique, without } from './lists';
import { minutesOf, wallTimeAt } from './time';
import { joinedSpans } from './weeklyHours';

/** One hour of the week, counted from midnight at the start of Monday. */
export type Cell = number;

export const cellAt = (weekday: Weekday, hour: number): Cell => (weekday - 1) * 24 + hour;

export const hoursFrom = (first: number, before: number): number[] =>
  Array.from({ length: before - first }, (_, index) => first + index);

/** The whole hours that some ranges hold. */
export const cellsOf = (ranges: WeeklyRange[]): Cell[] =>
  ranges.flatMap(({ weekday, from, to }) =>
    hoursFrom(Math.ceil(minutesOf(from) / 60), Math.floor(minutesOf(to) / 60)).map((hour) => cellAt(weekday, hour)),
  );

export function rangesOfCells(cells: Cell[]): WeeklyRange[] {
  const inOrder = [...cells].sort((a, b) => a - b);
  return [...grouped(inOrder, (cell) => Math.floor(cell / 24) + 1)].flatMap(([weekday, ofDay]) =>
    joinedSpans(ofDay.map((cell) => ({ start: cell % 24, end: (cell % 24) + 1 }))).map(({ start, end }) => ({
      weekday,
      from: wallTimeAt(start * 60),
      to: wallTimeAt(end * 60),
    })),
  );
}

export interface GridPoint {
  column: number;
  row: number;
}

const between = <T>(items: T[], a: number, b: number): T[] =>
  items.slice(Math.max(0, Math.min(a, b)), Math.max(a, b) + 1);

/** Fills the rectangle that a stroke spans on a grid of rows, or clears it if the stroke began on a filled cell. */
export function painted(cells: Cell[], grid: Cell[][], from: GridPoint, to: GridPoint): Cell[] {
  const touched = between(grid, from.row, to.row).flatMap((row) => between(row, from.column, to.column));
  const clears = cells.includes(grid[from.row]?.[from.column] ?? -1);
  return clears ? without(cells, touched) : unique([...cells, ...touched]);
}
