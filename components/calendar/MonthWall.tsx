import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import { space } from '../../theme/tokens';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { BlockFace } from './BlockFace';
import { DayNumber } from './DayNumber';
import { spokenEntry } from './entries';
import { ruleColour } from './gridModel';
import { MonthWeeks, type MonthDay, type MonthProps } from './MonthWeeks';

const NUMBER_HEIGHT = 34;
const LINE_HEIGHT = 24;
/** A narrower day has room for titles only. */
const TIMED_WIDTH = 120;

/** A month on a computer: each day lists as many of its classes as fit. */
export function MonthWall({ page, entries }: MonthProps): ReactNode {
  const styles = useStyles();
  return (
    <MonthWeeks
      page={page}
      entries={entries}
      filling
      cellStyle={styles.cell}
      renderDay={(day) => <WallDay page={page} day={day} />}
    />
  );
}

function WallDay({ page, day: { date, entries, spokenLabel } }: { page: CalendarPage; day: MonthDay }): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const [room, setRoom] = useState({ width: TIMED_WIDTH, height: 3 * LINE_HEIGHT });
  const listed = entries.slice(0, Math.floor(room.height / LINE_HEIGHT));
  const unlisted = entries.length - listed.length;
  const dense = room.width < TIMED_WIDTH;
  return (
    <>
      <Tap aria-label={spokenLabel} onPress={() => page.show({ view: 'day', date })} style={StyleSheet.absoluteFill}>
        <View style={styles.number}>
          <DayNumber date={date} isToday={date === page.today} />
          {unlisted > 0 && (
            <Txt kind="caption" numberOfLines={1}>
              {t(calendarWords.more, { count: unlisted })}
            </Txt>
          )}
        </View>
      </Tap>
      <View onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)} style={styles.lines}>
        {listed.map((entry) => (
          <Tap key={entry.id} aria-label={spokenEntry(entry, format)} onPress={entry.onPress} style={styles.line}>
            <BlockFace
              block={dense || entry.flag ? entry : { ...entry, title: `${format.time(entry.start)} ${entry.title}` }}
              height={LINE_HEIGHT}
              dense={dense}
            />
          </Tap>
        ))}
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  cell: {
    marginRight: -1,
    marginBottom: -1,
    borderWidth: 1,
    borderColor: ruleColour(palette),
  },
  number: {
    height: NUMBER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  lines: { flex: 1, marginTop: NUMBER_HEIGHT, marginHorizontal: space.xs, pointerEvents: 'box-none' },
  line: { height: LINE_HEIGHT, paddingBottom: 2 },
}));
