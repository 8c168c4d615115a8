import { useNavigation } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { PaneContext } from '../../context/pane';
import { useCall } from '../../hooks/useCall';
import { useRequestMarkers } from '../../hooks/useRequestMarkers';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { classWords as words } from '../../i18n/classDetail';
import { editorWords } from '../../i18n/classEditor';
import type { Session } from '../../types/classes';
import { EvaluateClassButton } from '../evaluations/EvaluateClassButton';
import { ClassExercises } from '../library/ClassExercises';
import { MessageGroupButton } from '../messages/MessageGroupButton';
import { CancellationSeen } from '../notices/CancellationSeen';
import { FillSeat } from '../seats/FillSeat';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { Line } from '../ui/Stack';
import { CancelClassSheet } from './CancelClassSheet';
import { ClassHeading } from './ClassHeading';
import { ClassParticipants } from './ClassParticipants';
import { RepeatRow } from './RepeatRow';

export function CoachClassDetail({ session }: { session: Session }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const levelOf = useLevelOf();
  const [canceling, setCanceling] = useState(false);
  const restore = useCall('restoreClass', { onDone: () => toast(t(words.restored)) });
  const sessionId = session.id;
  const requests = useRequestMarkers().filter((request) => request.sessionId === sessionId);
  const isCanceled = session.status === 'canceled';
  const edit = (): void => navigation.navigate('EditClass', { sessionId });

  const footer = (
    <Line wrap>
      <MessageGroupButton session={session} />
      {isCanceled ? (
        <Button grow label={t(words.restore)} busy={restore.busy} onPress={() => restore.run({ sessionId })} />
      ) : (
        <Button grow kind="danger" label={t(words.cancel)} onPress={() => setCanceling(true)} />
      )}
    </Line>
  );

  return (
    <Screen
      title={t(words.title)}
      width="form"
      actions={!isCanceled && <IconButton icon="create-outline" label={t(editorWords.edit)} onPress={edit} />}
      footer={footer}
    >
      <ClassHeading session={session} level={levelOf(session.levelId)} />
      {isCanceled ? (
        <CancellationSeen session={session} />
      ) : (
        <Line wrap>
          <TakeAttendance sessionId={sessionId} />
          <EvaluateClassButton session={session} />
        </Line>
      )}
      {requests.map(({ id, playerName }) => (
        <Note
          key={id}
          tone="warning"
          icon="file-tray-outline"
          text={t(words.asksForSpot, { name: playerName })}
          action={{ label: t(words.answer), run: () => navigation.navigate('Requests') }}
        />
      ))}
      <ClassParticipants session={session} onAdd={isCanceled ? undefined : edit} />
      <FillSeat session={session} />
      <ClassExercises session={session} />
      {!isCanceled && <RepeatRow session={session} />}
      {canceling && <CancelClassSheet session={session} onClose={() => setCanceling(false)} />}
    </Screen>
  );
}

/** Beside the calendar, the one lime button is "New class". */
function TakeAttendance({ sessionId }: { sessionId: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Button
      grow
      kind={use(PaneContext) ? 'plain' : 'lime'}
      label={t(attendanceWords.take)}
      onPress={() => navigation.navigate('Attendance', { sessionId })}
    />
  );
}
