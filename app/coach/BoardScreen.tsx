import type { ReactNode } from 'react';
import { BoardEditor } from '../../components/board/BoardEditor';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { FailureNote, Note } from '../../components/ui/Note';
import { useLeave } from '../../context/pane';
import { useExerciseForm, useExerciseToEdit } from '../../hooks/useExerciseEditing';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import { common } from '../../i18n/common';
import type { Exercise } from '../../types/library';

/** Edits and saves an exercise's diagram alone. */
export function BoardScreen(): ReactNode {
  const t = useT();
  const live = useExerciseToEdit(useParams<'Board'>().exerciseId);
  return (
    <Loaded live={live} screenTitle={t(boardWords.title)}>
      {(exercise) => <DiagramForm exercise={exercise} />}
    </Loaded>
  );
}

function DiagramForm({ exercise }: { exercise: Exercise }): ReactNode {
  const t = useT();
  const form = useExerciseForm(exercise, useLeave());
  return (
    <BoardEditor
      {...form.bind('board')}
      title={exercise.name}
      dirty={form.dirty}
      finish={
        <IconButton
          icon="checkmark"
          tone={form.dirty ? 'accent' : 'text'}
          label={t(common.save)}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {form.changedElsewhere && <Note tone="warning" text={t(common.changedElsewhere)} />}
      <FailureNote failure={form.failure} />
    </BoardEditor>
  );
}
