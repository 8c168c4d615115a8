import { unique } from '../domain/lists';
import { exercisesOf } from '../domain/queries/library';
import { libraryWords } from '../i18n/library';
import { refusal } from '../types/contract';
import { LIBRARY_LIMITS, type Exercise } from '../types/library';
import { listSource, liveClient } from './live';
import { fetchList, write } from './store';

/** Adds all of them, or none if the library has no room. */
export async function addExercises(coachId: string, exercises: Exercise[]): Promise<void> {
  const query = exercisesOf(coachId);
  const library = liveClient.getQueryData<Exercise[]>(listSource(query, {}).queryKey) ?? (await fetchList(query));
  if (unique([...library, ...exercises].map(({ id }) => id)).length > LIBRARY_LIMITS.exercises)
    throw refusal(libraryWords, 'libraryFull', { limit: LIBRARY_LIMITS.exercises });
  await write((batch) => exercises.forEach((exercise) => batch.set('exercises', exercise)));
}
