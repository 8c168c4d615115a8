import { useState } from 'react';
import { shifted } from '../domain/board/court';
import { gripOn, withGrip, type Grip, type Target } from '../domain/board/grips';
import { withNewItem } from '../domain/board/items';
import { GRID } from '../domain/board/magnet';
import { withFeed, withoutItem, withoutPath, withShortPath, withStroke } from '../domain/board/paths';
import { courtDirection, DIRECTIONS, type Direction } from '../domain/board/projection';
import { stepOf, withStep } from '../domain/board/steps';
import type { Board, BoardStep, ItemKind, Point } from '../types/library';
import { useBoardHistory, type BoardHistory } from './useBoardHistory';
import { useCourtTurned } from './useCourtTurned';
import type { Binding } from './useForm';
import { usePlayback, type Playback } from './usePlayback';
import { useShortcuts } from './useShortcuts';

const FINE_NUDGE = 0.1;

export type BoardTool = 'move' | 'draw';

export interface BoardEditing extends BoardHistory {
  board: Board;
  /** The one that is showing. */
  step: BoardStep;
  playback: Playback;
  tool: BoardTool;
  /** With the place of the item, or of the path's end. */
  selected?: Grip;
  setTool(tool: BoardTool): void;
  choose(target?: Target): void;
  editStep(step: BoardStep, run?: string): boolean;
  add(kind: ItemKind): void;
  addPath(itemId: string): void;
  draw(sourceId: string | null, stroke: Point[]): void;
  drop(grip: Grip): void;
  nudge(target: Target, direction: Direction, metres?: number): void;
  remove(target: Target): void;
}

export function useBoardEditing(binding: Binding<Board>): BoardEditing {
  const board = binding.value;
  const turned = useCourtTurned();
  const playback = usePlayback(board);
  const history = useBoardHistory(binding, playback);
  const [tool, setTool] = useState<BoardTool>('move');
  const [selection, setSelection] = useState<{ target?: Target; stepIndex: number }>();

  const { stepIndex, mode } = playback;
  const step = stepOf(board, stepIndex);
  const target = mode === 'resting' && selection?.stepIndex === stepIndex ? selection.target : undefined;
  const selected = target && gripOn(step, target);

  const choose = (chosen?: Target): void => setSelection({ target: chosen, stepIndex });
  const editStep = (edited: BoardStep, run?: string): boolean =>
    history.edit(withStep(board, stepIndex, edited), { run });

  function takeNewPath(edited: BoardStep): void {
    const path = edited.paths.at(-1);
    if (editStep(edited) && path) choose({ itemId: path.itemId, pathIndex: edited.paths.length - 1 });
  }

  function add(kind: ItemKind): void {
    const fed = kind === 'ball' && withFeed(step);
    if (fed) return takeNewPath(fed);
    const edited = withNewItem(step, kind);
    const item = edited.items.at(-1);
    if (editStep(edited) && item) choose({ itemId: item.id });
    setTool('move');
  }

  function nudge(nudged: Target, direction: Direction, metres?: number): void {
    const grip = gripOn(step, nudged);
    if (grip)
      editStep(withGrip(step, { ...grip, ...shifted(grip, courtDirection(direction, turned), metres ?? GRID) }));
  }

  function remove({ itemId, pathIndex }: Target): void {
    editStep(pathIndex === undefined ? withoutItem(step, itemId) : withoutPath(step, pathIndex));
    choose();
  }

  const arrowKeys = DIRECTIONS.flatMap((direction) => [
    [`arrow${direction}`, selected && (() => nudge(selected, direction))],
    [`shift+arrow${direction}`, selected && (() => nudge(selected, direction, FINE_NUDGE))],
  ]);
  const removeSelected = selected && (() => remove(selected));
  useShortcuts({
    ...Object.fromEntries(arrowKeys),
    delete: removeSelected,
    backspace: removeSelected,
    escape: selected && (() => choose()),
    'mod+z': history.undo,
    'mod+shift+z': history.redo,
    'mod+y': history.redo,
  });

  return {
    ...history,
    board,
    step,
    playback,
    tool,
    selected,
    setTool,
    choose,
    editStep,
    add,
    addPath: (itemId) => takeNewPath(withShortPath(step, itemId)),
    draw: (sourceId, stroke) => takeNewPath(withStroke(step, sourceId, stroke, board.magnetic)),
    drop: (grip) => void editStep(withGrip(step, grip)),
    nudge,
    remove,
  };
}
