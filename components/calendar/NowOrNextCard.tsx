import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { calendarWords } from '../../i18n/calendar';
import { size, space } from '../../theme/tokens';
import { HOUR, MINUTE, type Instant } from '../../types/basics';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

interface NowOrNextCardProps {
  session: Session;
  now: Instant;
  onOpen(sessionId: string): void;
}

/** The class that is on, just over or next, one tap from its attendance. */
export function NowOrNextCard({ session, now, onOpen }: NowOrNextCardProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();

  function when(): string {
    if (session.end <= now) return format.timeRange(session);
    const wait = session.start - now;
    if (wait <= 0) return t(calendarWords.onNow);
    if (wait < HOUR) return t(calendarWords.inMinutes, { minutes: Math.ceil(wait / MINUTE) });
    return format.nearDayTime(session.start, now);
  }

  return (
    <Panel style={styles.card}>
      <Tap onPress={() => onOpen(session.id)} style={styles.words}>
        <Txt kind="label" numberOfLines={1}>
          {when()}
        </Txt>
        <Txt kind="strong" numberOfLines={1}>
          {session.title}
        </Txt>
        {session.place && (
          <Txt kind="caption" numberOfLines={1}>
            {dotted(session.place.courtName, session.place.clubName)}
          </Txt>
        )}
      </Tap>
      <Button
        small
        icon="checkmark-done"
        label={t(attendanceWords.take)}
        onPress={() => navigation.navigate('Attendance', { sessionId: session.id })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.s,
    paddingRight: space.s,
  },
  words: { flex: 1, minWidth: 110, minHeight: size.target, justifyContent: 'center' },
});
