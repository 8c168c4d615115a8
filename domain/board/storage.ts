import { ITEM_KINDS, STEP_TYPES, type Board, type BoardPath, type BoardStep, type Point } from '../../types/library';
import { wallGap } from './court';
import { limitPassed } from './steps';

type Pair = [x: number, y: number];

/** Points are stored as pairs, which halves the size of a busy board. */
export const boardToText = (board: Board): string =>
  JSON.stringify(board, (key, value: unknown) =>
    key === 'points' ? (value as Point[]).map(({ x, y }): Pair => [x, y]) : value,
  );

const isPlace = (point: Point): boolean => [point.x, point.y].every(Number.isFinite) && wallGap(point) >= 0;

const isPath = ({ points, order }: BoardPath): boolean =>
  points.length > 0 && points.every(isPlace) && Number.isInteger(order);

const isStep = ({ type, caption, items, paths }: BoardStep): boolean =>
  STEP_TYPES.includes(type) &&
  typeof caption === 'string' &&
  items.every((item) => typeof item.id === 'string' && ITEM_KINDS.includes(item.kind) && isPlace(item)) &&
  paths.every((path) => isPath(path) && items.some(({ id }) => id === path.itemId));

/** Null for a text that is not a board: the rules can check only its length. */
export function boardFromText(text: string): Board | null {
  try {
    const board = JSON.parse(text, (key, value: unknown) =>
      key === 'points' ? (value as Pair[]).map(([x, y]): Point => ({ x, y })) : value,
    ) as Board;
    return board.steps.length > 0 && board.steps.every(isStep) && !limitPassed(board) ? board : null;
  } catch {
    return null;
  }
}
