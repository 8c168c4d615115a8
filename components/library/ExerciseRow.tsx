import type { ReactNode } from 'react';
import { busiestStep } from '../../domain/board/steps';
import { boardFromText } from '../../domain/board/storage';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import type { Exercise } from '../../types/library';
import type { Level } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { CourtThumbnail } from '../board/CourtThumbnail';
import { CheckRow } from '../ui/ChoiceRows';
import { Row, type RowProps } from '../ui/Row';

interface ExerciseRowProps extends Omit<RowProps, 'title' | 'value'> {
  exercise: Exercise;
  /** The coach's levels, where the row should name its own. */
  levels?: Level[];
  /** Makes the row a check box. */
  picked?: Binding<boolean>;
}

export function ExerciseRow({ exercise, levels = [], picked, ...row }: ExerciseRowProps): ReactNode {
  const t = useT();
  const board = boardFromText(exercise.board);
  const facts = dotted(
    t(libraryWords.difficultyOf, { value: exercise.difficulty }),
    board && t(libraryWords.stepCount, { count: board.steps.length }),
  );
  const levelNames = levels.filter(({ id }) => exercise.levelIds.includes(id)).map(({ name }) => name);
  const content = {
    leading: <CourtThumbnail step={board ? busiestStep(board) : undefined} />,
    title: exercise.name,
    subtitle: `${facts}\n${levelNames.join(', ')}`.trim(),
  };
  return picked ? <CheckRow {...content} {...picked} /> : <Row {...content} {...row} />;
}
