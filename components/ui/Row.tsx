import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { corner, size, space, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

export interface RowProps extends Pick<TapProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Shown in a tile, as in settings. */
  icon?: IconName;
  /** Such as a `Portrait`. */
  leading?: ReactNode;
  /** A setting's current value. */
  value?: string;
  /** Part of the row, such as a `Badge`. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row. */
  controls?: ReactNode;
  tone?: Tone;
  struck?: boolean;
  /** The row whose detail is open beside the list. */
  selected?: boolean;
  /** A row that leads somewhere has one, unless this is false. */
  chevron?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  controls,
  tone,
  struck,
  selected,
  chevron = true,
  ...tap
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} size={18} tone={tone ?? 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <Txt
          tone={struck ? 'muted' : selected ? 'accent' : tone}
          struck={struck}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt kind="secondary" numberOfLines={3}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {value ? (
        <Txt kind="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Txt>
      ) : null}
      {trailing}
      {tap.onPress && chevron && !controls && (
        <Icon name="chevron-forward" size={18} tone={selected ? 'accent' : 'muted'} />
      )}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {tap.onPress ? (
        <Tap {...tap} style={styles.body}>
          {content}
        </Tap>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {controls}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderTopWidth: 1, borderTopColor: palette.inset },
  body: {
    flex: 1,
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  tile: {
    width: 34,
    height: 34,
    borderRadius: corner.s - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.inset,
  },
  selected: { paddingHorizontal: space.s, borderRadius: corner.s, backgroundColor: palette.chosen },
  words: { flex: 1 },
  title: { fontWeight: '600' },
  value: { maxWidth: '45%' },
}));
