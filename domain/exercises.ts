import { NAME_MAX } from '../types/fields';
import type { Exercise } from '../types/library';
import { fold, searchFor } from './text';

export interface ExerciseSearch {
  text: string;
  /** Any of these; all when empty. */
  difficulties: number[];
  /** Any of these; all when empty. */
  levelIds: string[];
}

export const EVERY_EXERCISE: ExerciseSearch = { text: '', difficulties: [], levelIds: [] };

export function exercisesMatching(exercises: Exercise[], { text, difficulties, levelIds }: ExerciseSearch): Exercise[] {
  const holdsWords = searchFor(text);
  return exercises.filter(
    (exercise) =>
      (difficulties.length === 0 || difficulties.includes(exercise.difficulty)) &&
      (levelIds.length === 0 || levelIds.some((id) => exercise.levelIds.includes(id))) &&
      (!text || holdsWords(fold(`${exercise.name} ${exercise.description}`))),
  );
}

/** Those meant for a level, and the rest. */
export function splitByLevel(exercises: Exercise[], levelId: string | null): [Exercise[], Exercise[]] {
  const suits = ({ levelIds }: Exercise): boolean => levelId !== null && levelIds.includes(levelId);
  return [exercises.filter(suits), exercises.filter((exercise) => !suits(exercise))];
}

/** A long name gives way to the suffix, and never by half an emoji. */
export function nameOfCopy(name: string, suffix: string): string {
  const kept = name.slice(0, NAME_MAX - suffix.length - 1).replace(/[\ud800-\udbff]$/, '');
  return `${kept.trim()} ${suffix}`;
}
