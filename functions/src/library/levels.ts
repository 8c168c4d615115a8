import { unique } from '../../../domain/lists';
import { exercisesAtLevel } from '../../../domain/queries/library';
import type { Listeners } from '../core/context';

/** Exercises follow a deleted level's players to its replacement. */
export const relevelExercises: Listeners['levelDeleted'] = async ({ coachId, levelId, replacementId }, tx) => {
  for (const exercise of await tx.find(exercisesAtLevel(coachId, levelId))) {
    const levelIds = exercise.levelIds.flatMap((id) => (id === levelId ? (replacementId ?? []) : id));
    tx.update('exercises', exercise.id, { levelIds: unique(levelIds) });
  }
};
