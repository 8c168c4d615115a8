import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { calendarWords, homeWords } from '../../i18n/calendar';
import { space } from '../../theme/tokens';
import type { Instant } from '../../types/basics';
import type { Session } from '../../types/classes';
import { PlayerClassActions } from '../classes/PlayerClassActions';
import { Panel } from '../ui/Panel';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { useClassSummary } from './useClassSummary';

/** When and where a player is next due on court, or that they are not. */
export function NextClassCard({ session, now }: { session?: Session; now: Instant }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const summaryOf = useClassSummary();
  if (!session) {
    return (
      <Panel style={styles.words}>
        <Txt kind="section">{t(homeWords.nothingBooked)}</Txt>
        <Txt kind="secondary">{t(homeWords.nothingBookedBody)}</Txt>
      </Panel>
    );
  }
  return (
    <Panel featured>
      <Tap onPress={() => navigation.navigate('ClassDetail', { sessionId: session.id })} style={styles.words}>
        <Txt kind="label">{t(session.start <= now ? calendarWords.onNow : homeWords.nextClass)}</Txt>
        <Txt kind="display" style={styles.when}>
          {format.nearDayTime(session.start, now)}
        </Txt>
        <Txt kind="secondary">{summaryOf(session)}</Txt>
      </Tap>
      <PlayerClassActions key={session.id} session={session} />
    </Panel>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs }, when: { marginTop: space.xs, fontSize: 30 } });
