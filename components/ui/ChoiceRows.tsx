import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { themed } from '../../hooks/usePalette';
import { corner } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

type ChoiceRowProps = Binding<boolean> & Omit<RowProps, 'value' | 'onPress'>;

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({ value, onChange, error, subtitle, ...row }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Row
      {...row}
      subtitle={error ?? subtitle}
      role="switch"
      aria-checked={value}
      chevron={false}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

/** One of several things that can be picked; with `single`, only one of them. */
export function CheckRow({
  value,
  onChange,
  error,
  subtitle,
  single,
  trailing,
  ...row
}: ChoiceRowProps & { single?: boolean }): ReactNode {
  const tick = (
    <>
      {trailing}
      <Icon name={value ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={value ? 'accent' : 'muted'} />
    </>
  );
  return (
    <Row
      {...row}
      subtitle={error ?? subtitle}
      role={single ? 'radio' : 'checkbox'}
      aria-checked={value}
      chevron={false}
      trailing={tick}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = themed((palette) => ({
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.border },
  trackOn: { backgroundColor: palette.lime, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.onLime },
}));
