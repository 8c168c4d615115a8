import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addDays, dateOf, weekdayOf } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { themed } from '../../hooks/usePalette';
import { space } from '../../theme/tokens';
import type { PlainDate } from '../../types/basics';
import { decimalHours } from '../../utils/hours';
import { Txt } from '../ui/Txt';

const HEIGHT = 88;
const EMPTY_HEIGHT = 2;

/** A column for each day of a month, grey for the days to come. The first day of each week is numbered. */
export function DailyHours({ month, minutesByDay }: { month: PlainDate; minutesByDay: number[] }): ReactNode {
  const styles = useStyles();
  const { zone, firstWeekday, language } = useFormat();
  const today = dateOf(useNow(), zone);
  const longest = Math.max(60, ...minutesByDay);
  return (
    <View aria-hidden>
      <Txt kind="caption" style={styles.scale}>
        {decimalHours(longest, language)} h
      </Txt>
      <View style={styles.days}>
        {minutesByDay.map((minutes, index) => {
          const date = addDays(month, index);
          const height = Math.max(EMPTY_HEIGHT, (HEIGHT * minutes) / longest);
          return (
            <View key={date} style={styles.day}>
              <View style={[styles.bar, minutes > 0 && date <= today && styles.taught, { height }]} />
              {weekdayOf(date) === firstWeekday && (
                <Txt kind="caption" centred allowFontScaling={false} style={styles.date}>
                  {index + 1}
                </Txt>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  scale: { textAlign: 'right' },
  days: { flexDirection: 'row', gap: 3, marginBottom: space.l, borderTopWidth: 1, borderTopColor: palette.inset },
  day: { flex: 1, height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '100%', borderRadius: 3, backgroundColor: palette.border },
  taught: { backgroundColor: palette.accent },
  date: { position: 'absolute', top: HEIGHT + space.xs, width: space.xl },
}));
