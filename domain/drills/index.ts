import type { Phrase } from '../../types/basics';
import { DIFFICULTIES, type Exercise } from '../../types/library';
import { boardToText } from '../board/storage';
import { attackDrills } from './attack';
import { basketDrills } from './basket';
import { defenceDrills } from './defence';
import { boardOf } from './script';

/** The level, or the two, at the same height of a coach's ladder as a difficulty is of its scale. */
function levelsFor(difficulty: number, ladder: string[]): string[] {
  const height = ((difficulty - 1) / (DIFFICULTIES.length - 1)) * (ladder.length - 1);
  return ladder.slice(Math.floor(height), Math.ceil(height) + 1);
}

interface StarterOptions {
  coachId: string;
  /** The coach's level ids, lowest first. */
  ladder: string[];
  idFor(key: string): string;
  say(phrase: Phrase): string;
}

export const starterExercises = ({ coachId, ladder, idFor, say }: StarterOptions): Exercise[] =>
  [...attackDrills, ...defenceDrills, ...basketDrills].map((drill) => ({
    id: idFor(drill.key),
    coachId,
    name: say(drill.name),
    description: say(drill.description),
    difficulty: drill.difficulty,
    levelIds: levelsFor(drill.difficulty, ladder),
    board: boardToText(boardOf(drill, say)),
  }));
