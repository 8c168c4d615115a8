import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MarkCard } from '../../components/attendance/MarkCard';
import { RefusedMarks } from '../../components/attendance/RefusedMarks';
import { EvaluateClassButton } from '../../components/evaluations/EvaluateClassButton';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Line } from '../../components/ui/Stack';
import { isMarked } from '../../domain/attendance';
import { useMarking, useSessionMarks } from '../../hooks/useAttendance';
import { useFormat } from '../../hooks/useFormat';
import { useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useParticipants } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { attendanceWords as words } from '../../i18n/attendance';
import { common } from '../../i18n/common';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';

export function AttendanceScreen(): ReactNode {
  const t = useT();
  const session = useLiveRecord('sessions', useParams<'Attendance'>().sessionId);
  return (
    <Loaded live={session} screenTitle={t(words.title)}>
      {(loaded) => <Register session={loaded} />}
    </Loaded>
  );
}

function Register({ session }: { session: Session }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const participants = useParticipants(session);
  const marks = useSessionMarks(session);
  const marking = useMarking(session, marks);
  const unmarked = session.playerIds.filter((id) => !isMarked(marks.get(id)));
  const heading = {
    title: t(words.title),
    subtitle: dotted(format.dayTime(session.start), session.title),
    width: 'form' as const,
  };
  const openClass = (): void => navigation.navigate('ClassDetail', { sessionId: session.id }, { pop: true });

  const isCanceled = session.status === 'canceled';
  if (isCanceled || session.playerIds.length === 0) {
    return (
      <Screen {...heading}>
        <RefusedMarks />
        <Blank
          icon="people-outline"
          title={t(isCanceled ? words.canceledTitle : words.nobodyTitle)}
          body={t(isCanceled ? words.canceledBody : words.nobodyBody)}
        >
          <Button kind="lime" label={t(words.openClass)} onPress={openClass} />
        </Blank>
      </Screen>
    );
  }

  const footer =
    unmarked.length > 0 ? (
      <Button kind="lime" label={t(words.markRest)} onPress={() => marking.run(unmarked, 'present')} />
    ) : (
      <Line>
        <EvaluateClassButton session={session} />
        <Button kind="lime" grow label={t(common.done)} onPress={navigation.goBack} />
      </Line>
    );
  return (
    <Screen
      {...heading}
      actions={<IconButton icon="ellipsis-horizontal" label={t(words.openClass)} onPress={openClass} />}
      footer={footer}
    >
      <RefusedMarks />
      <Loaded live={participants}>
        {(players) =>
          players.map((player) => (
            <MarkCard
              key={player.id}
              session={session}
              player={player}
              mark={marks.get(player.id)}
              onMark={(status) => marking.run([player.id], status)}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
