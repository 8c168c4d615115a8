import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { toast } from '../context/feedback';
import { recorded, redone, undone, type History } from '../domain/board/history';
import { limitPassed } from '../domain/board/steps';
import { boardLimitWords } from '../i18n/board';
import { BOARD_LIMITS, type Board } from '../types/library';
import type { Binding } from './useForm';
import type { Playback } from './usePlayback';
import { useT } from './useT';

/** A board, and the step that was showing. */
interface Snapshot {
  board: Board;
  stepIndex: number;
}

interface EditOptions {
  /** The step to show afterwards. */
  stepIndex?: number;
  /** Edits in a row that name the same run, such as the letters of a caption, are undone as one. */
  run?: string;
}

export interface BoardHistory {
  /** Whether the edit was taken. Past a limit it is not, and a toast says why. */
  edit(board: Board, options?: EditOptions): boolean;
  /** Each is set only while it has something to do. */
  undo?(): void;
  redo?(): void;
}

/** Undo and redo around a form's board, which stays the one that is shown and saved. */
export function useBoardHistory({ value, onChange }: Binding<Board>, playback: Playback): BoardHistory {
  const t = useT();
  const [remembered, setRemembered] = useState<Omit<History<Snapshot>, 'present'>>({ past: [], future: [] });
  const [lastRun, setLastRun] = useState<string>();
  const history = { ...remembered, present: { board: value, stepIndex: playback.stepIndex } };

  function show({ present, ...around }: History<Snapshot>, run?: string): void {
    setRemembered(around);
    setLastRun(run);
    onChange(present.board);
    playback.restAt(present.stepIndex);
  }

  function edit(board: Board, options: EditOptions = {}): boolean {
    const limit = limitPassed(board);
    if (limit) toast(t(boardLimitWords[limit], { limit: BOARD_LIMITS[limit] }), { isError: true });
    if (limit || isEqual(board, value)) return false;
    const present = { board, stepIndex: options.stepIndex ?? playback.stepIndex };
    show(options.run && options.run === lastRun ? { ...history, present } : recorded(history, present), options.run);
    return true;
  }

  return {
    edit,
    undo: history.past.length > 0 ? () => show(undone(history)) : undefined,
    redo: history.future.length > 0 ? () => show(redone(history)) : undefined,
  };
}
