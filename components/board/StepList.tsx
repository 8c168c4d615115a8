import type { ReactNode } from 'react';
import { withoutStep, withStepAfter } from '../../domain/board/steps';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { useT } from '../../hooks/useT';
import { boardWords as words, stepTypeNames } from '../../i18n/board';
import type { BoardStep } from '../../types/library';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SortableList } from '../ui/SortableList';
import { Line } from '../ui/Stack';
import { CourtThumbnail } from './CourtThumbnail';

interface Entry {
  id: string;
  step: BoardStep;
  index: number;
}

// Steps have no ids, and the draggable list needs keys that move with its rows.
const keys = new WeakMap<BoardStep, string>();
let keyCount = 0;

function entryOf(step: BoardStep, index: number): Entry {
  const id = keys.get(step) ?? `step-${keyCount++}`;
  keys.set(step, id);
  return { id, step, index };
}

/** Reorders, duplicates and deletes steps. */
export function StepList({ editing, onPicked }: { editing: BoardEditing; onPicked?(): void }): ReactNode {
  const t = useT();
  const { board, playback, edit } = editing;
  const nameOf = ({ index }: Entry): string => t(words.step, { number: index + 1 });

  function reorder(entries: Entry[]): void {
    const steps = entries.map(({ step }) => step);
    edit({ ...board, steps }, { stepIndex: steps.indexOf(editing.step) });
  }

  function renderStep(entry: Entry): ReactNode {
    const { step, index } = entry;
    const number = index + 1;
    const duplicate = (): boolean => edit(withStepAfter(board, index, { ...step }), { stepIndex: index + 1 });
    const remove = (): boolean => edit(withoutStep(board, index), { stepIndex: Math.max(0, index - 1) });
    return (
      <Row
        leading={<CourtThumbnail step={step} />}
        title={nameOf(entry)}
        subtitle={step.caption || t(stepTypeNames[step.type])}
        tone={index === playback.stepIndex ? 'accent' : undefined}
        onPress={() => {
          playback.restAt(index);
          onPicked?.();
        }}
        controls={
          <Line gap="none">
            <IconButton
              kind="bare"
              icon="copy-outline"
              tone="muted"
              label={t(words.duplicateStep, { number })}
              onPress={duplicate}
            />
            <IconButton
              kind="bare"
              icon="trash-outline"
              tone="muted"
              label={t(words.deleteStep, { number })}
              onPress={remove}
            />
          </Line>
        }
      />
    );
  }

  return <SortableList items={board.steps.map(entryOf)} nameOf={nameOf} renderItem={renderStep} onReorder={reorder} />;
}
