import { useQueries } from '@tanstack/react-query';
import { useMe } from '../context/account';
import { unique } from '../domain/lists';
import { exercisesOf } from '../domain/queries/library';
import { sortedByName } from '../domain/text';
import { recordsAtHand } from '../services/atHand';
import { liveClient, recordSource } from '../services/live';
import type { Exercise } from '../types/library';
import { liveStatus, mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { useOnline } from './useOnline';

// A whole library would crowd the device's cache, so only exercises that are opened or are in an opened class stay there.
const KEPT = { persist: true };

/** The coach's whole library, by name. */
export const useExercises = (): Live<Exercise[]> => mapLive(useLiveList(exercisesOf(useMe().id)), sortedByName);

export const useExercise = (exerciseId?: string): Live<Exercise | null> => useLiveRecord('exercises', exerciseId, KEPT);

interface PlannedExercises {
  /** In the class's order. */
  exercises: Exercise[];
  /** A class keeps the ids of exercises that no longer exist. */
  deletedIds: string[];
  /** The state of those that have not arrived, if there are any. */
  rest?: Live<never>;
}

export function useClassExercises(exerciseIds: string[]): PlannedExercises {
  const online = useOnline();
  const ids = unique(exerciseIds);
  const results = useQueries({ queries: ids.map((id) => recordSource('exercises', id, KEPT)) }, liveClient);
  const answers = results.map(({ data }, index) =>
    data === undefined ? recordsAtHand({ collection: 'exercises' }, []).get(ids[index] ?? '') : data,
  );
  const failed = results.filter(({ isError }) => isError);
  const rest = {
    data: undefined,
    status: liveStatus(undefined, failed.length > 0, online),
    retry: () => failed.forEach(({ refetch }) => void refetch()),
  };
  return {
    exercises: answers.flatMap((answer) => answer ?? []),
    deletedIds: ids.filter((_, index) => answers[index] === null),
    rest: answers.includes(undefined) ? rest : undefined,
  };
}
