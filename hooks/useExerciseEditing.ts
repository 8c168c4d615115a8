import { useState } from 'react';
import { useMe } from '../context/account';
import { toast } from '../context/feedback';
import { newBoard } from '../domain/board/steps';
import { boardFromText, boardToText } from '../domain/board/storage';
import { starterExercises } from '../domain/drills';
import { nameOfCopy } from '../domain/exercises';
import { levelsOf } from '../domain/queries/roster';
import { common } from '../i18n/common';
import { libraryWords } from '../i18n/library';
import { requireConnection } from '../services/connection';
import { addExercises } from '../services/exercises';
import { randomId } from '../services/ids';
import { fetchList, write } from '../services/store';
import { exerciseSchema, type Board, type Exercise } from '../types/library';
import { useAction, type Action } from './useAction';
import { useExercise } from './useExercises';
import { useForm, type Form } from './useForm';
import type { Live } from './useLive';
import { useT } from './useT';

export type ExerciseValues = Omit<Exercise, 'id' | 'coachId' | 'board'> & { board: Board };

const BLANK = { name: '', description: '', difficulty: 2, levelIds: [], board: '' };

/** Stays as it last was if another device deletes it, so that an open form keeps its edits. */
export function useExerciseToEdit(exerciseId: string): Live<Exercise | null> {
  const live = useExercise(exerciseId);
  const [known, setKnown] = useState(live.data);
  if (live.data && live.data !== known) setKnown(live.data);
  return known?.id === exerciseId ? { ...live, data: known } : live;
}

/** Edits an exercise, or adds one. */
export function useExerciseForm(exercise: Exercise | undefined, onSaved: (id: string) => void): Form<ExerciseValues> {
  const coachId = useMe().id;
  // Fixed for the life of the form, so that a Retry cannot add a second exercise.
  const [freshId] = useState(randomId);
  const { name, description, difficulty, levelIds, board } = exercise ?? BLANK;
  return useForm<ExerciseValues, string>({
    initialValues: { name, description, difficulty, levelIds, board: boardFromText(board) ?? newBoard('game') },
    schema: exerciseSchema,
    async onSubmit(values) {
      const saved = { ...values, id: exercise?.id ?? freshId, coachId, board: boardToText(values.board) };
      await (exercise ? write((batch) => batch.set('exercises', saved)) : addExercises(coachId, [saved]));
      return saved.id;
    },
    onSaved,
  });
}

export function useAddStarterDrills(): Action {
  const say = useT();
  const coachId = useMe().id;
  const [prefix] = useState(randomId);
  return useAction(async () => {
    const ladder = (await fetchList(levelsOf(coachId))).map(({ id }) => id);
    await addExercises(coachId, starterExercises({ coachId, ladder, idFor: (key) => `${prefix}-${key}`, say }));
  });
}

export function useDuplicateExercise(exercise: Exercise, onAdded: (id: string) => void): Action {
  const t = useT();
  const [id] = useState(randomId);
  return useAction(async () => {
    await addExercises(exercise.coachId, [
      { ...exercise, id, name: nameOfCopy(exercise.name, t(libraryWords.copySuffix)) },
    ]);
    toast(t(libraryWords.duplicated));
    onAdded(id);
  });
}

/** Undo brings it back under the same id, and so into its classes too. */
export function useDeleteExercise(exercise: Exercise, leave: () => void): Action {
  const t = useT();
  const restore = useAction(() => addExercises(exercise.coachId, [exercise]));
  const remove = useAction(async () => {
    await write((batch) => batch.delete('exercises', exercise.id));
    toast(t(libraryWords.deleted), { action: { label: t(common.undo), run: () => void restore.run() } });
  });
  return useAction(async () => {
    requireConnection();
    // Leaving first spares a glimpse of the page for a deleted record.
    leave();
    await remove.run();
  });
}
