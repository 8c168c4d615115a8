import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { moment } from '../../domain/time';
import { currentTime } from '../../hooks/device';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import type { PlainDate } from '../../types/basics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Labelled, useInputStyles, type Labels } from './Labelled';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** The value is a `PlainDate` or a `WallTime`, or empty. */
export interface WhenBoxProps extends Labels, Binding<string> {
  mode: 'date' | 'time';
  min?: PlainDate;
  max?: PlainDate;
  /** For an optional value. A browser's picker can always be cleared. */
  clearable?: boolean;
  /** For a date that is years away, on Android. */
  yearFirst?: boolean;
}

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Android's picker stops at 1970 if it is given only a latest date. */
const EARLIEST = '1900-01-01';

const localDay = (date?: PlainDate): Date | undefined => (date ? moment(date).toDate() : undefined);

/** Picks a date or a time with the platform's own picker. */
export function WhenBox({ mode, value, onChange, min, max, clearable, yearFirst, ...labels }: WhenBoxProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useInputStyles();
  const { isDark } = usePalette();
  const [spinning, setSpinning] = useState<Date>();
  const limits = mode === 'date' && { minimumDate: localDay(min || EARLIEST), maximumDate: localDay(max) };
  const shown = value && (mode === 'date' ? format.show(value, 'D MMM YYYY') : format.wallTime(value));

  function pick(date: Date): void {
    setSpinning(undefined);
    onChange(moment(date).format(PATTERNS[mode]));
  }

  function open(): void {
    Keyboard.dismiss();
    let start = value || moment(currentTime()).format(PATTERNS[mode]);
    // An iPhone's wheel moves itself inside the limits without reporting it.
    if (min && start < min) start = min;
    if (max && start > max) start = max;
    const current = moment(start, PATTERNS[mode]).toDate();
    if (Platform.OS === 'ios') return setSpinning(current);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: current,
      startOnYearSelection: yearFirst,
      is24Hour: !format.twelveHour,
      onValueChange: (_, date) => pick(date),
    });
  }

  return (
    <Labelled {...labels}>
      <Tap
        aria-label={labels.label}
        aria-valuetext={shown}
        onPress={open}
        style={[styles.box, Boolean(labels.error) && styles.wrong]}
      >
        <Txt tone={shown ? 'text' : 'muted'} grow>
          {shown || t(common.choose)}
        </Txt>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} tone="muted" />
      </Tap>
      {clearable && value ? <Button kind="link" label={t(common.clear)} onPress={() => onChange('')} /> : null}
      {spinning && (
        <Sheet
          title={labels.label}
          onClose={() => setSpinning(undefined)}
          footer={<Button kind="lime" label={t(common.done)} onPress={() => pick(spinning)} />}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            display="spinner"
            style={wheel.centred}
            themeVariant={isDark ? 'dark' : 'light'}
            value={spinning}
            onValueChange={(_, date) => setSpinning(date)}
          />
        </Sheet>
      )}
    </Labelled>
  );
}

const wheel = StyleSheet.create({ centred: { alignSelf: 'center' } });
