import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { addDays } from '../../domain/time';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { nextPeriod, previousPeriod } from '../../i18n/calendar';
import { common } from '../../i18n/common';
import { size } from '../../theme/tokens';
import type { PlainDate } from '../../types/basics';
import { IconButton } from '../ui/IconButton';
import { Line } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';

/** `value` may be half typed; `shown` is the day that the arrows step from. */
export function DayPicker({ shown, value, onChange }: Binding<string> & { shown: PlainDate }): ReactNode {
  const t = useT();
  return (
    <Line style={styles.picker}>
      <WhenBox grow mode="date" label={t(common.date)} value={value} onChange={onChange} />
      <Line style={styles.arrows}>
        <IconButton icon="chevron-back" label={t(previousPeriod.day)} onPress={() => onChange(addDays(shown, -1))} />
        <IconButton icon="chevron-forward" label={t(nextPeriod.day)} onPress={() => onChange(addDays(shown, 1))} />
      </Line>
    </Line>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 400, alignItems: 'flex-end' },
  arrows: { height: size.input },
});
