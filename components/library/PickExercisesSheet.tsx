import { useState, type ReactNode } from 'react';
import { EVERY_EXERCISE, exercisesMatching, splitByLevel } from '../../domain/exercises';
import { useExercises } from '../../hooks/useExercises';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { libraryWords as words } from '../../i18n/library';
import type { Exercise } from '../../types/library';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { RowPanel, Section } from '../ui/Panel';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';
import { EmptyLibrary } from './EmptyLibrary';
import { ExerciseRow } from './ExerciseRow';

const PAGE = 20;

interface PickExercisesSheetProps {
  pickedIds: string[];
  /** The class's level, whose exercises come first. */
  levelId: string | null;
  onToggle(exerciseId: string): void;
  onClose(): void;
}

export function PickExercisesSheet({ pickedIds, levelId, onToggle, onClose }: PickExercisesSheetProps): ReactNode {
  const t = useT();
  const library = useExercises();
  const level = useLevelOf()(levelId);
  const [text, setText] = useState('');
  const [shown, setShown] = useState(PAGE);
  const matching = splitByLevel(exercisesMatching(library.data ?? [], { ...EVERY_EXERCISE, text }), levelId).flat();
  const [suited, others] = splitByLevel(matching.slice(0, shown), levelId);

  const group = (title: string, exercises: Exercise[]): ReactNode =>
    exercises.length > 0 && (
      <Section title={title}>
        <RowPanel>
          {exercises.map((exercise) => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              picked={{ value: pickedIds.includes(exercise.id), onChange: () => onToggle(exercise.id) }}
            />
          ))}
        </RowPanel>
      </Section>
    );

  const choices = (
    <>
      <SearchBox label={t(words.search)} value={text} onChange={setText} />
      {group(t(words.forLevel, { name: level?.name ?? '' }), suited)}
      {group(t(suited.length > 0 ? words.others : words.exercises), others)}
      {matching.length === 0 && <Note text={t(words.noMatchTitle)} />}
      {matching.length > shown && (
        <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
  const isEmpty = library.data?.length === 0;
  return (
    <Sheet
      title={t(words.addToClass)}
      onClose={onClose}
      footer={!isEmpty && <Button kind="lime" label={t(common.done)} onPress={onClose} />}
    >
      <Loaded live={library}>{() => (isEmpty ? <EmptyLibrary /> : choices)}</Loaded>
    </Sheet>
  );
}
