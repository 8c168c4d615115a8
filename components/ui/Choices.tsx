import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toggled } from '../../domain/lists';
import type { Binding } from '../../hooks/useForm';
import { themed } from '../../hooks/usePalette';
import { corner, size, space } from '../../theme/tokens';
import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Choice<T> {
  value: T;
  label: string;
  dot?: string;
}

interface ChoicesProps<T> {
  label: string;
  hint?: string;
  options: Choice<T>[];
}

/** A few views or modes, one of which is on. `label` is for screen readers. */
export function Segments<T>({ label, options, value, onChange }: ChoicesProps<T> & Binding<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <Tap
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.segmentOn]}
        >
          <Txt kind="chip" tone={option.value === value ? 'text' : 'muted'} centred>
            {option.label}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

/** A form field that picks one of some chips. */
export function PickOne<T>({ options, value, onChange, ...labels }: ChoicesProps<T> & Binding<T>): ReactNode {
  const styles = useStyles();
  return (
    <Labelled {...labels}>
      <View role="radiogroup" aria-label={labels.label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip key={String(option)} {...chip} single selected={option === value} onPress={() => onChange(option)} />
        ))}
      </View>
    </Labelled>
  );
}

/** A form field that picks any of some chips. */
export function PickMany<T>({ options, value, onChange, ...labels }: ChoicesProps<T> & Binding<T[]>): ReactNode {
  const styles = useStyles();
  return (
    <Labelled {...labels}>
      <View role="group" aria-label={labels.label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            {...chip}
            selected={value.includes(option)}
            onPress={() => onChange(toggled(value, option))}
          />
        ))}
      </View>
    </Labelled>
  );
}

const useStyles = themed((palette) => ({
  segments: {
    flexDirection: 'row',
    borderRadius: corner.m,
    backgroundColor: palette.isDark ? palette.card : palette.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: corner.m,
    borderWidth: 3,
    borderColor: palette.isDark ? palette.card : palette.inset,
  },
  segmentOn: { backgroundColor: palette.isDark ? palette.border : palette.card },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
}));
