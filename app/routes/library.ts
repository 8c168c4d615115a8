import { boardWords } from '../../i18n/board';
import { libraryWords } from '../../i18n/library';
import { BoardScreen } from '../coach/BoardScreen';
import { EditExerciseScreen } from '../coach/EditExerciseScreen';
import { ExerciseScreen } from '../coach/ExerciseScreen';
import { NewExerciseScreen } from '../coach/NewExerciseScreen';
import type { Area } from './route';

export type LibraryParams = {
  NewExercise: undefined;
  Exercise: { exerciseId: string };
  EditExercise: { exerciseId: string };
  Board: { exerciseId: string };
};

export const libraryArea: Area<LibraryParams> = {
  routes: {
    NewExercise: { path: 'exercises/new', title: libraryWords.create, role: 'coach', screen: () => NewExerciseScreen },
    Exercise: {
      path: 'exercises/:exerciseId',
      title: libraryWords.exercise,
      role: 'coach',
      screen: () => ExerciseScreen,
    },
    EditExercise: {
      path: 'exercises/:exerciseId/edit',
      title: libraryWords.edit,
      role: 'coach',
      screen: () => EditExerciseScreen,
    },
    Board: { path: 'exercises/:exerciseId/board', title: boardWords.title, role: 'coach', screen: () => BoardScreen },
  },
};
