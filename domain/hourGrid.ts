import { CLASS_LIMITS } from '../types/classes';
import { grouped } from './lists';

export const DAY_MINUTES = 24 * 60;
const DRAG_STEP = 15;
const TAP_STEP = 30;
/** The hours in which courts are usually open. */
export const USUAL_DAY = { from: 8 * 60, to: 22.5 * 60 };
const PAST_IN_VIEW = 2 * 60;
/** Minutes left in view above a block that is scrolled to. */
export const LEAD_IN = 60;

/** A place on a grid of hours. `from` and `to` are minutes after midnight. */
export interface GridPlace {
  column: number;
  from: number;
  to: number;
}

/** Blocks that overlap share their column's width: this one takes `lane` of `lanes`. */
export interface Lane {
  lane: number;
  lanes: number;
}

/** A block is dragged whole, or stretched by its end. */
export type Grip = 'whole' | 'end';

const within = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));

function laneColumn<T extends GridPlace>(blocks: T[]): (T & Lane)[] {
  const clusters: { ends: number[]; members: (T & { lane: number })[] }[] = [];
  for (const block of [...blocks].sort((a, b) => a.from - b.from || b.to - a.to)) {
    const open = clusters.at(-1);
    const cluster = open?.ends.some((end) => end > block.from) ? open : { ends: [], members: [] };
    if (cluster !== open) clusters.push(cluster);
    const lane = [...cluster.ends, 0].findIndex((end) => end <= block.from);
    cluster.ends[lane] = block.to;
    cluster.members.push({ ...block, lane });
  }
  return clusters.flatMap(({ ends, members }) => members.map((member) => ({ ...member, lanes: ends.length })));
}

/** Sets overlapping blocks side by side. */
export const inLanes = <T extends GridPlace>(blocks: T[]): (T & Lane)[] =>
  [...grouped(blocks, ({ column }) => column).values()].flatMap(laneColumn);

/** Where a drag leaves a block. It moves in whole steps, so a class at ten past stays at ten past. */
export function draggedPlace(
  { column, from, to }: GridPlace,
  grip: Grip,
  by: { columns: number; minutes: number },
  columnCount: number,
): GridPlace {
  const minutes = Math.round(by.minutes / DRAG_STEP) * DRAG_STEP;
  if (grip === 'end')
    return { column, from, to: from + within(to - from + minutes, CLASS_LIMITS.minMinutes, CLASS_LIMITS.maxMinutes) };
  const start = within(from + minutes, 0, Math.max(from, DAY_MINUTES - DRAG_STEP));
  return { column: within(column + Math.round(by.columns), 0, columnCount - 1), from: start, to: start + to - from };
}

/** The half hour that holds a minute. */
export const tappedMinute = (minute: number): number =>
  within(Math.floor(minute / TAP_STEP) * TAP_STEP, 0, DAY_MINUTES - TAP_STEP);

/** The minute at the top of a grid as it opens: a little before now, wasting no room on the night or an empty morning. */
export function openingMinute(blocks: GridPlace[], minutesInView: number, now = 0): number {
  const earliest = blocks.length > 0 ? Math.min(...blocks.map(({ from }) => from)) - LEAD_IN : USUAL_DAY.from;
  return within(Math.max(earliest, now - PAST_IN_VIEW), 0, USUAL_DAY.to - minutesInView);
}

/** The block to scroll to, if the selected one is out of view, or all of them are. */
export function blockToReveal<T extends GridPlace & { selected?: boolean }>(
  blocks: T[],
  view: Omit<GridPlace, 'column'>,
): T | undefined {
  const selected = blocks.filter((block) => block.selected);
  const wanted = selected.length > 0 ? selected : blocks;
  if (wanted.some(({ from, to }) => to - DRAG_STEP >= view.from && from + DRAG_STEP <= view.to)) return undefined;
  return [...wanted].sort((a, b) => a.from - b.from)[0];
}
