import fc from 'fast-check';
import { gripsOf, landing, withGrip } from '../../domain/board/grips';
import { withNewItem, withType } from '../../domain/board/items';
import { withFeed, withOrder, withoutItem, withoutPath, withStroke } from '../../domain/board/paths';
import {
  limitPassed,
  mirrored,
  newBoard,
  stepAfter,
  withoutStep,
  withStep,
  withStepAfter,
} from '../../domain/board/steps';
import { boardToText } from '../../domain/board/storage';
import { posesAt, stepIndexAt, timesOf, tracksOf } from '../../domain/board/timeline';
import { moved } from '../../domain/lists';
import { ITEM_KINDS, STEP_TYPES } from '../../types/library';

export const sampleExercise = (given) => ({
  name: 'Cross-court rally',
  description: '',
  difficulty: 2,
  levelIds: [],
  board: boardToText(newBoard('game')),
  ...given,
});

/** Where everything is at a time, put together as the screen does it. */
export function sceneAt(board, time) {
  const times = timesOf(board);
  const index = stepIndexAt(times, time);
  return posesAt(tracksOf(board, index, times[index]), time);
}

/** Fingers also stray outside the walls. */
export const anyPoint = fc.record({
  x: fc.integer({ min: -1000, max: 11_000 }).map((millimetres) => millimetres / 1000),
  y: fc.integer({ min: -1000, max: 21_000 }).map((millimetres) => millimetres / 1000),
});

const one = (items, pick) => items[pick % items.length];

const STEP_EDITS = {
  add: (step, { pick }) => withNewItem(step, one(ITEM_KINDS, pick)),
  remove: (step, { pick }) => withoutItem(step, one(step.items, pick)?.id),
  draw: (step, { pick, stroke, magnetic }) => withStroke(step, one(step.items, pick)?.id ?? null, stroke, magnetic),
  drawNewBall: (step, { stroke, magnetic }) => withStroke(step, null, stroke, magnetic),
  feed: (step) => withFeed(step) ?? step,
  erase: (step, { pick }) => withoutPath(step, pick % 3),
  order: (step, { pick }) => withOrder(step, pick % 3, 1 + (pick % 4)),
  retype: (step, { pick }) => withType(step, one(STEP_TYPES, pick)),
  drag(step, { pick, stroke, magnetic }) {
    const grip = one(gripsOf(step, 0), pick);
    return grip ? withGrip(step, { ...grip, ...landing(step, grip, stroke[0], magnetic) }) : step;
  },
};

const BOARD_EDITS = {
  addStep: (board, index) => withStepAfter(board, index, stepAfter(board.steps[index])),
  duplicateStep: (board, index) => withStepAfter(board, index, board.steps[index]),
  deleteStep: withoutStep,
  reorder: (board, index) => ({ ...board, steps: moved(board.steps, index, 0) }),
  mirror: mirrored,
};

export const anyEdits = fc.array(
  fc.record({
    name: fc.constantFrom('draw', 'draw', ...Object.keys(STEP_EDITS), ...Object.keys(BOARD_EDITS)),
    stepPick: fc.nat(99),
    pick: fc.nat(999),
    magnetic: fc.boolean(),
    stroke: fc.array(anyPoint, { minLength: 2, maxLength: 30 }),
  }),
  { maxLength: 40, size: 'max' },
);

export function edited(board, edit) {
  const index = edit.stepPick % board.steps.length;
  const result =
    BOARD_EDITS[edit.name]?.(board, index) ?? withStep(board, index, STEP_EDITS[edit.name](board.steps[index], edit));
  return limitPassed(result) ? board : result;
}

/** Whatever the editor can arrive at. */
export const anyBoard = fc
  .tuple(fc.constantFrom(...STEP_TYPES), anyEdits)
  .map(([type, edits]) => edits.reduce(edited, newBoard(type)));
