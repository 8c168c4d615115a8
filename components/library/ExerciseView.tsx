import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeave } from '../../context/pane';
import { stepOf } from '../../domain/board/steps';
import { boardFromText } from '../../domain/board/storage';
import { useDeleteExercise, useDuplicateExercise } from '../../hooks/useExerciseEditing';
import { useExercise } from '../../hooks/useExercises';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { stepTypeNames } from '../../i18n/board';
import { common } from '../../i18n/common';
import { libraryWords as words } from '../../i18n/library';
import type { Exercise } from '../../types/library';
import { BoardViewer } from '../board/BoardViewer';
import { FullScreenBoard } from '../board/FullScreenBoard';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { Line } from '../ui/Stack';
import { ExerciseFacts } from './ExerciseFacts';

/** The height that the board leaves for the header and for what is under it: a glimpse on a phone, all on a computer. */
const ROOM_LEFT = { phone: 140, wide: 300 };
const SHORTEST_BOARD = 440;

interface ExerciseViewProps {
  exerciseId: string;
  /** Shows another exercise in this one's place. */
  onSwitch(exerciseId: string): void;
}

/** One exercise with its board: a screen on a phone, and the pane beside the list on a computer. */
export function ExerciseView({ exerciseId, onSwitch }: ExerciseViewProps): ReactNode {
  const t = useT();
  return (
    <Loaded live={useExercise(exerciseId)} screenTitle={t(words.exercise)}>
      {(exercise) => <LoadedExercise key={exercise.id} exercise={exercise} onSwitch={onSwitch} />}
    </Loaded>
  );
}

function LoadedExercise({
  exercise,
  onSwitch,
}: Pick<ExerciseViewProps, 'onSwitch'> & { exercise: Exercise }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - ROOM_LEFT[useWide() ? 'wide' : 'phone'];
  const duplicate = useDuplicateExercise(exercise, onSwitch);
  const remove = useDeleteExercise(exercise, useLeave());
  const [fullScreen, setFullScreen] = useState(false);
  const board = boardFromText(exercise.board);
  const params = { exerciseId: exercise.id };

  return (
    <Screen
      title={exercise.name}
      subtitle={board ? t(stepTypeNames[stepOf(board, 0).type]) : undefined}
      width="full"
      actions={
        <IconButton
          icon="create-outline"
          label={t(words.edit)}
          onPress={() => navigation.navigate('EditExercise', params)}
        />
      }
    >
      {board ? (
        <View style={{ height: Math.max(SHORTEST_BOARD, room) }}>
          <BoardViewer board={board} onFullScreen={() => setFullScreen(true)} />
        </View>
      ) : (
        <Note tone="warning" text={t(words.unreadable)} />
      )}
      <ExerciseFacts exercise={exercise} />
      <Line wrap>
        <Button
          grow
          icon="analytics-outline"
          label={t(words.editDiagram)}
          onPress={() => navigation.navigate('Board', params)}
        />
        <Button grow icon="copy-outline" label={t(words.duplicate)} busy={duplicate.busy} onPress={duplicate.run} />
        <Button grow kind="danger" icon="trash-outline" label={t(common.delete)} onPress={remove.run} />
      </Line>
      {fullScreen && board && (
        <FullScreenBoard title={exercise.name} board={board} onClose={() => setFullScreen(false)} />
      )}
    </Screen>
  );
}
