import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { instantOnDays, minuteOfDay, placeOnDays } from '../../domain/calendar';
import { datesFrom, weekdayOf, weekStartOf } from '../../domain/time';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { useFormat } from '../../hooks/useFormat';
import { corner } from '../../theme/tokens';
import type { Instant, PlainDate } from '../../types/basics';
import { dotted } from '../../utils/labels';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { DayNumber } from './DayNumber';
import { spokenEntry, type CalendarEntry } from './entries';
import { HourGrid } from './HourGrid';

interface DaysViewProps {
  page: CalendarPage;
  entries: CalendarEntry[];
  onPressEmpty?(start: Instant): void;
}

/** A day or a week, by the hour. */
export function DaysView({ page, entries, onPressEmpty }: DaysViewProps): ReactNode {
  const format = useFormat();
  const { zone } = format;
  const { first, days } = page.period;
  const isOneDay = days === 1;

  const headingOf = (date: PlainDate): ReactNode => (
    <Tap
      key={weekdayOf(date)}
      aria-label={format.day(date)}
      onPress={() => page.show({ view: 'day', date })}
      style={styles.heading}
    >
      <Txt kind="caption" maxFontSizeMultiplier={1.2}>
        {format.show(date, 'ddd')}
      </Txt>
      <DayNumber date={date} isToday={date === page.today} isChosen={isOneDay && date === first} />
    </Tap>
  );
  const weekAround = (date: PlainDate): ReactNode => (
    <Line gap="none">{datesFrom(weekStartOf(date, format.firstWeekday), 7).map(headingOf)}</Line>
  );

  return (
    <HourGrid
      columns={datesFrom(first, days).map((date) => ({
        key: date,
        heading: isOneDay ? weekAround(date) : headingOf(date),
        now: date === page.today ? minuteOfDay(page.now, zone) : undefined,
      }))}
      blocks={entries.map((entry) => ({
        ...entry,
        ...placeOnDays(entry, first, zone),
        detail: isOneDay ? dotted(format.timeRange(entry), entry.summary) : entry.detail,
        spokenLabel: spokenEntry(entry, format),
      }))}
      onPressEmpty={onPressEmpty && ((column, minute) => onPressEmpty(instantOnDays(first, column, minute, zone)))}
      onSwipe={page.turn}
    />
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, alignItems: 'center', gap: 2, borderRadius: corner.s } });
