import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import { classWords } from '../../i18n/classDetail';
import { editorWords } from '../../i18n/classEditor';
import type { Session } from '../../types/classes';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ClassHeading } from './ClassHeading';
import { PlayerClassActions } from './PlayerClassActions';
import { useCoachOf } from './useCoachOf';

export function PlayerClassDetail({ session }: { session: Session }): ReactNode {
  const t = useT();
  const format = useFormat();
  const coachOf = useCoachOf();
  const seats = t(calendarWords.seats, { taken: session.playerIds.length, count: session.capacity });
  return (
    <Screen title={t(classWords.title)} width="form">
      <ClassHeading session={session} />
      <RowPanel>
        <Row icon="person-outline" title={t(classWords.coach)} subtitle={coachOf(session)?.name} />
        <Row icon="time-outline" title={t(editorWords.duration)} value={format.duration(session.durationMin)} />
        <Row icon="people-outline" title={t(classWords.group)} value={seats} />
      </RowPanel>
      <PlayerClassActions session={session} />
    </Screen>
  );
}
