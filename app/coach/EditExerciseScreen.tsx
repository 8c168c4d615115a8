import type { ReactNode } from 'react';
import { ExerciseForm } from '../../components/library/ExerciseForm';
import { Loaded } from '../../components/ui/Loaded';
import { useLeave } from '../../context/pane';
import { useExerciseToEdit } from '../../hooks/useExerciseEditing';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';

export function EditExerciseScreen(): ReactNode {
  const t = useT();
  const leave = useLeave();
  const live = useExerciseToEdit(useParams<'EditExercise'>().exerciseId);
  return (
    <Loaded live={live} screenTitle={t(libraryWords.edit)}>
      {(exercise) => <ExerciseForm exercise={exercise} onSaved={leave} />}
    </Loaded>
  );
}
