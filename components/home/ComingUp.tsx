import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { homeWords } from '../../i18n/calendar';
import { common } from '../../i18n/common';
import type { Instant } from '../../types/basics';
import type { Session } from '../../types/classes';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { useClassSummary } from './useClassSummary';

const LISTED = 4;

interface ComingUpProps {
  sessions: Session[];
  now: Instant;
}

/** A player's other classes ahead, on their Home. */
export function ComingUp(props: ComingUpProps): ReactNode {
  return <ClassesAhead {...props} summaryOf={useClassSummary()} />;
}

/** Canceled classes stay, struck through. */
export function ClassesAhead({
  sessions,
  now,
  summaryOf,
}: ComingUpProps & { summaryOf(session: Session): string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  if (sessions.length === 0) return null;

  const seeAll = (
    <Button
      kind="link"
      label={t(homeWords.seeAll)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
    />
  );
  return (
    <Section title={t(homeWords.comingUp)} action={sessions.length > LISTED && seeAll}>
      <RowPanel>
        {sessions.slice(0, LISTED).map((session) => (
          <Row
            key={session.id}
            title={format.nearDayTime(session.start, now)}
            subtitle={summaryOf(session)}
            struck={session.status === 'canceled'}
            trailing={session.status === 'canceled' && <Badge tone="danger" label={t(common.canceled)} />}
            onPress={() => navigation.navigate('ClassDetail', { sessionId: session.id })}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
