import { useState, type ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { boardFromText } from '../../domain/board/storage';
import { useClassExercises } from '../../hooks/useExercises';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import type { Session } from '../../types/classes';
import type { Board, Exercise } from '../../types/library';
import { FullScreenBoard } from '../board/FullScreenBoard';
import { Icon } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { ExerciseRow } from './ExerciseRow';

/** A class's section of exercises, each played in one tap. Only their coach can read them. */
export function ClassExercises({ session }: { session: Session }): ReactNode {
  const t = useT();
  const { exercises, rest } = useClassExercises(session.exerciseIds);
  const [playing, setPlaying] = useState<{ title: string; board: Board }>();
  if (exercises.length === 0 && !rest) return null;

  function play(exercise: Exercise): void {
    const board = boardFromText(exercise.board);
    if (board) setPlaying({ title: exercise.name, board });
    else toast(t(libraryWords.unreadable), { isError: true });
  }

  return (
    <Section title={t(libraryWords.exercises)}>
      {exercises.length > 0 && (
        <RowPanel>
          {exercises.map((exercise) => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              aria-label={t(libraryWords.playNamed, { name: exercise.name })}
              trailing={<Icon name="play-circle" size={32} tone="accent" />}
              chevron={false}
              onPress={() => play(exercise)}
            />
          ))}
        </RowPanel>
      )}
      {rest && (
        <Loaded live={rest} compact>
          {() => null}
        </Loaded>
      )}
      {playing && <FullScreenBoard {...playing} onClose={() => setPlaying(undefined)} />}
    </Section>
  );
}
