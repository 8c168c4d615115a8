import { useState, type ReactNode } from 'react';
import { EVERY_EXERCISE, exercisesMatching } from '../../domain/exercises';
import { useLevels } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import type { Exercise } from '../../types/library';
import { Blank } from '../ui/Blank';
import { LongList } from '../ui/LongList';
import { Button } from '../ui/Button';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';

interface ExerciseListProps {
  exercises: Exercise[];
  /** The one that is open beside the list. */
  openId?: string;
  onOpen(exerciseId: string): void;
}

export function ExerciseList({ exercises, openId, onOpen }: ExerciseListProps): ReactNode {
  const t = useT();
  const levels = useLevels().data ?? [];
  const [asked, setAsked] = useState(EVERY_EXERCISE);
  // A level that is deleted while it filters the list has no chip left to switch it off.
  const search = { ...asked, levelIds: asked.levelIds.filter((levelId) => levels.some(({ id }) => id === levelId)) };
  const matching = exercisesMatching(exercises, search);
  return (
    <>
      <ExerciseFilters value={search} onChange={setAsked} levels={levels} />
      {matching.length > 0 ? (
        <LongList
          data={matching}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ExerciseRow
              exercise={item}
              levels={levels}
              selected={item.id === openId}
              onPress={() => onOpen(item.id)}
            />
          )}
        />
      ) : (
        <Blank icon="search-outline" title={t(libraryWords.noMatchTitle)} body={t(libraryWords.noMatchBody)}>
          <Button label={t(libraryWords.showAll)} onPress={() => setAsked(EVERY_EXERCISE)} />
        </Blank>
      )}
    </>
  );
}
