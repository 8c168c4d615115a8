import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { grouped, unique } from '../../domain/lists';
import { dateOf } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import { corner, size, space } from '../../theme/tokens';
import { dotted } from '../../utils/labels';
import { Badge, Dot } from '../ui/Badge';
import { FLOATING_CLEARANCE } from '../ui/IconButton';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { DayNumber } from './DayNumber';
import { spokenEntry, type CalendarEntry } from './entries';
import { MonthWeeks, type MonthDay, type MonthProps } from './MonthWeeks';

const DOTS_A_DAY = 4;
/** The list stops at the end of the day that takes it past this many. */
const LISTED = 20;

/** A month on a phone: dots under the days, over a list of the classes from the chosen day on. */
export function MonthAgenda({ page, entries }: MonthProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  const dayOf = ({ start }: CalendarEntry): string => dateOf(start, format.zone);
  const ahead = entries.filter((entry) => dayOf(entry) >= page.date);
  const byDate = grouped(ahead, dayOf);
  const listedDates = unique([page.date, ...ahead.slice(0, LISTED).map(dayOf)]);

  const renderDay = ({ date, entries: own, spokenLabel }: MonthDay): ReactNode => (
    <Tap aria-label={spokenLabel} onPress={() => page.show({ date })} style={styles.day}>
      <DayNumber date={date} isToday={date === page.today} isChosen={date === page.date} />
      <View style={styles.dots}>
        {own.slice(0, DOTS_A_DAY).map(({ id, look, flag, colour }) => (
          <View
            key={id}
            style={[
              styles.dot,
              look && flag
                ? [styles.hollow, { borderColor: palette[flag.tone] }]
                : { backgroundColor: colour ?? palette.muted },
            ]}
          />
        ))}
      </View>
    </Tap>
  );

  const renderEntry = (entry: CalendarEntry): ReactNode => (
    <Row
      key={entry.id}
      leading={<Dot colour={entry.look ? palette.border : (entry.colour ?? palette.muted)} />}
      title={entry.title}
      subtitle={dotted(format.timeRange(entry), entry.summary)}
      struck={entry.look === 'struck'}
      trailing={entry.flag && <Badge {...entry.flag} />}
      aria-label={spokenEntry(entry, format)}
      onPress={entry.onPress}
    />
  );

  return (
    <ScrollView style={styles.toEdges} contentContainerStyle={styles.content}>
      <MonthWeeks page={page} entries={entries} renderDay={renderDay} />
      {listedDates.map((date) => (
        <Section key={date} title={format.day(date)}>
          {byDate.has(date) ? (
            <RowPanel>{byDate.get(date)?.map(renderEntry)}</RowPanel>
          ) : (
            <Txt kind="secondary">{t(calendarWords.classes, { count: 0 })}</Txt>
          )}
        </Section>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.l },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: FLOATING_CLEARANCE },
  day: { minHeight: size.button, alignItems: 'center', gap: 2, borderRadius: corner.s },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 7, height: 7, borderRadius: corner.pill },
  hollow: { borderWidth: 1.5 },
});
