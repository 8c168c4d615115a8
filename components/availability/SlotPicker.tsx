import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { chunked, grouped } from '../../domain/lists';
import { dateOf, datesFrom, daysBetween, weekStartOf } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { requestWords as words } from '../../i18n/requests';
import { corner, size, tint } from '../../theme/tokens';
import type { Instant, PlainDate } from '../../types/basics';
import { dotted } from '../../utils/labels';
import { PickOne } from '../ui/Choices';
import { Labelled } from '../ui/Labelled';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

interface SlotPickerProps {
  /** Earliest first. */
  slots: Instant[];
  /** It opens on this instant's day, if that has a slot. */
  near?: Instant;
  value?: Instant;
  /** Called with nothing when the day changes. */
  onChange(start?: Instant): void;
  /** Shown if there is no slot. */
  children: ReactNode;
}

/** Picks a day on a small calendar, and then one of its starts. Nothing else can be picked. */
export function SlotPicker({ slots, near = 0, value, onChange, children }: SlotPickerProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const [pickedDay, setPickedDay] = useState(dateOf(near, format.zone));
  const slotsOn = grouped(slots, (start) => dateOf(start, format.zone));
  const days = [...slotsOn.keys()];
  if (!days[0]) return children;

  const day = slotsOn.has(pickedDay) ? pickedDay : days[0];
  const firstShown = weekStartOf(days[0], format.firstWeekday);
  const weekCount = Math.floor(daysBetween(firstShown, days.at(-1) ?? day) / 7) + 1;
  const options = (slotsOn.get(day) ?? []).map((start) => ({ value: start, label: format.time(start) }));

  const renderDay = (date: PlainDate): ReactNode => (
    <Tap
      key={date}
      role="radio"
      aria-label={format.day(date)}
      aria-checked={date === day}
      disabled={!slotsOn.has(date)}
      onPress={() => {
        setPickedDay(date);
        onChange();
      }}
      style={styles.day}
    >
      <View style={[styles.face, slotsOn.has(date) && styles.open, date === day && styles.picked]}>
        <Txt kind="chip" tone={date === day ? 'accent' : 'text'} maxFontSizeMultiplier={1.4}>
          {Number(date.slice(8))}
        </Txt>
      </View>
    </Tap>
  );

  return (
    <>
      <Labelled label={format.month(day)}>
        <View role="radiogroup" aria-label={t(words.day)}>
          <Line aria-hidden gap="none" style={styles.weekdays}>
            {format.weekdays.map((weekday) => (
              <Txt key={weekday} kind="caption" centred grow numberOfLines={1}>
                {format.weekday(weekday)}
              </Txt>
            ))}
          </Line>
          {chunked(datesFrom(firstShown, 7 * weekCount), 7).map((week) => (
            <Line key={week[0]} gap="none">
              {week.map(renderDay)}
            </Line>
          ))}
        </View>
      </Labelled>
      <PickOne label={dotted(t(words.time), format.day(day))} options={options} value={value} onChange={onChange} />
    </>
  );
}

const useStyles = themed((palette) => ({
  weekdays: { paddingVertical: 4 },
  day: { flex: 1, height: size.target, padding: 2 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.s },
  open: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  picked: { borderColor: palette.accent, backgroundColor: tint(palette.lime, palette.isDark ? 0.12 : 0.45) },
}));
