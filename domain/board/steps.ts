import { BOARD_LIMITS, type Board, type BoardStep, type Point, type StepType } from '../../types/library';
import { byId } from '../lists';
import { COURT, distance, onCourt } from './court';
import { openingStep } from './items';
import { itemsAtEnd } from './trails';

export const newBoard = (type: StepType): Board => ({ steps: [openingStep(type)], magnetic: true });

/** The step at an index, or the last one if there are fewer. */
export const stepOf = ({ steps }: Board, index: number): BoardStep => (steps[index] ?? steps.at(-1)) as BoardStep;

/** An empty step that starts where another ends. */
export const stepAfter = (step: BoardStep): BoardStep => ({
  type: step.type,
  caption: '',
  items: itemsAtEnd(step),
  paths: [],
});

export const withStepAfter = (board: Board, index: number, step: BoardStep): Board => ({
  ...board,
  steps: [...board.steps.slice(0, index + 1), step, ...board.steps.slice(index + 1)],
});

/** A board always has a step, so deleting the only one starts it afresh. */
export function withoutStep(board: Board, index: number): Board {
  const steps = board.steps.filter((_, at) => at !== index);
  return { ...board, steps: steps.length > 0 ? steps : [openingStep(stepOf(board, 0).type)] };
}

/** Replaces a step. In the later ones, whatever started where the step before had left it still does. */
export function withStep(board: Board, index: number, step: BoardStep): Board {
  const changed = { ...board, steps: board.steps.map((old, at) => (at === index ? step : old)) };
  const next = board.steps[index + 1];
  if (!next) return changed;
  const oldEnds = byId(itemsAtEnd(stepOf(board, index)));
  const newEnds = byId(itemsAtEnd(step));
  const items = next.items.map((item) => {
    const [was, is] = [oldEnds.get(item.id), newEnds.get(item.id)];
    return was && is && distance(item, was) === 0 && distance(was, is) > 0 ? { ...item, x: is.x, y: is.y } : item;
  });
  const follows = items.some((item, at) => item !== next.items[at]);
  return follows ? withStep(changed, index + 1, { ...next, items }) : changed;
}

const flipped = <T extends Point>(point: T): T => ({ ...point, ...onCourt({ x: COURT.width - point.x, y: point.y }) });

/** Swaps left and right in every step. */
export const mirrored = (board: Board): Board => ({
  ...board,
  steps: board.steps.map((step) => ({
    ...step,
    items: step.items.map(flipped),
    paths: step.paths.map((path) => ({ ...path, points: path.points.map(flipped) })),
  })),
});

/** The limit that a board is over, if any. Points need no check, since strokes are simplified to fit. */
export function limitPassed({ steps }: Board): 'steps' | 'items' | 'paths' | undefined {
  if (steps.length > BOARD_LIMITS.steps) return 'steps';
  return (['items', 'paths'] as const).find((part) => steps.some((step) => step[part].length > BOARD_LIMITS[part]));
}

/** The step that says most about a board at a glance. */
export const busiestStep = ({ steps }: Board): BoardStep =>
  steps.reduce((best, step) => (step.paths.length > best.paths.length ? step : best));
