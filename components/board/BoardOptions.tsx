import { useState, type ReactNode } from 'react';
import { mirrored, withStep } from '../../domain/board/steps';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import type { Board } from '../../types/library';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { TypeChoice } from './TypeChoice';

/** A header button for what is seldom needed: the step's type, and the mirror. */
export function BoardOptions({ editing: { board, step, playback, edit } }: { editing: BoardEditing }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);

  function apply(edited: Board): void {
    setOpen(false);
    edit(edited);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t(boardWords.options)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t(boardWords.options)} onClose={() => setOpen(false)}>
          <TypeChoice step={step} onChange={(typed) => apply(withStep(board, playback.stepIndex, typed))} />
          <Button icon="swap-horizontal" label={t(boardWords.mirror)} onPress={() => apply(mirrored(board))} />
        </Sheet>
      )}
    </>
  );
}
