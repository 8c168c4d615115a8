import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CALENDAR_VIEWS, isInPeriod } from '../../domain/calendar';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import type { Live } from '../../hooks/useLive';
import { useT } from '../../hooks/useT';
import { calendarWords, nextPeriod, previousPeriod } from '../../i18n/calendar';
import { common } from '../../i18n/common';
import { space } from '../../theme/tokens';
import type { Instant } from '../../types/basics';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Segments } from '../ui/Choices';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Column, Line } from '../ui/Stack';
import { DaysView } from './DaysView';
import type { CalendarEntry } from './entries';
import { MonthAgenda } from './MonthAgenda';
import { MonthWall } from './MonthWall';
import { NearbyWeeks } from './NearbyWeeks';

interface CalendarViewsProps {
  page: CalendarPage;
  entries: Live<CalendarEntry[]>;
  /** Above the controls on a phone, and beside them on a computer. */
  banner?: ReactNode;
  onPressEmpty?(start: Instant): void;
}

/** The day, the week or the month, under the controls that choose it. */
export function CalendarViews({ page, entries, banner, onPressEmpty }: CalendarViewsProps): ReactNode {
  const t = useT();
  const { view, today, roomy } = page;
  const Month = roomy ? MonthWall : MonthAgenda;
  const shown = entries.data ?? [];
  const toToday = { label: t(common.today), onPress: () => page.show({ date: undefined }) };
  const back = <IconButton icon="chevron-back" label={t(previousPeriod[view])} onPress={() => page.turn(-1)} />;
  const onwards = <IconButton icon="chevron-forward" label={t(nextPeriod[view])} onPress={() => page.turn(1)} />;
  const views = (
    <Segments
      label={t(calendarWords.view)}
      options={CALENDAR_VIEWS.map((value) => ({ value, label: t(calendarWords[value]) }))}
      value={view}
      onChange={(chosen) => page.show({ view: chosen })}
    />
  );

  return (
    <>
      {roomy ? (
        <Line wrap>
          {back}
          {onwards}
          <Chip {...toToday} />
          {views}
          {banner ? <View style={styles.banner}>{banner}</View> : null}
        </Line>
      ) : (
        <>
          {banner}
          <Line>
            {back}
            <Column grow>{views}</Column>
            {onwards}
          </Line>
        </>
      )}
      <View style={styles.body}>
        {/* While a page loads the grid stays, and with it the hour that it was scrolled to. */}
        {(entries.data || entries.status === 'loading') &&
          (view === 'month' ? (
            <Month page={page} entries={shown} />
          ) : (
            <DaysView page={page} entries={shown} onPressEmpty={onPressEmpty} />
          ))}
        {!entries.data && (
          <View style={[StyleSheet.absoluteFill, entries.status === 'loading' && styles.untouchable]}>
            <Loaded live={entries}>{() => null}</Loaded>
          </View>
        )}
        {!roomy && !isInPeriod(today, page.period) && (
          <View style={styles.today}>
            <Button small {...toToday} />
          </View>
        )}
      </View>
      <NearbyWeeks date={page.date} isWanted={view !== 'month' && entries.status === 'ready'} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, flexBasis: 330, maxWidth: 440, marginLeft: 'auto' },
  body: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  today: { position: 'absolute', bottom: space.l + 6, alignSelf: 'center' },
});
