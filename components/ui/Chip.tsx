import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { useWide } from '../../hooks/useWide';
import { corner, size, space } from '../../theme/tokens';
import { Dot } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  onPress(): unknown;
  /** Leave it out for a chip that acts rather than chooses. */
  selected?: boolean;
  /** Only one of its group can be selected. */
  single?: boolean;
  dot?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, single, dot, icon, disabled }: ChipProps): ReactNode {
  const styles = useStyles();
  const choiceRole = single ? 'radio' : 'checkbox';
  return (
    <Tap
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {dot ? <Dot colour={dot} /> : null}
        {icon && <Icon name={icon} size={16} tone={selected ? 'accent' : 'text'} />}
        <Txt kind="chip" tone={selected ? 'accent' : 'text'} numberOfLines={1}>
          {label}
        </Txt>
      </View>
    </Tap>
  );
}

/** Chips on one line that scrolls from edge to edge of a padded screen. A mouse cannot scroll it, so on a computer they wrap. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useWide()) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.chosen },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.l },
  stripContent: { gap: space.s, paddingHorizontal: space.l },
}));
