import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themed, usePalette } from '../../hooks/usePalette';
import { corner, space, type Tone } from '../../theme/tokens';
import { capped } from '../../utils/labels';
import { Txt } from './Txt';

/** A status in a word, such as "Canceled". */
export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.badge, { borderColor: palette[tone] }]}>
      <Txt kind="caption" tone={tone} numberOfLines={1} style={styles.text}>
        {label}
      </Txt>
    </View>
  );
}

/** How many things wait. Nothing shows for none. */
export function Count({
  value,
  most,
  style,
}: {
  value: number;
  most?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (value <= 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Txt kind="caption" tone="onLime" maxFontSizeMultiplier={1.2} style={styles.text}>
        {capped(value, most)}
      </Txt>
    </View>
  );
}

export function Dot({ colour }: { colour: string }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: colour }]} />;
}

const useStyles = themed((palette) => ({
  badge: { borderWidth: 1, borderRadius: corner.pill, paddingHorizontal: space.s, paddingVertical: 2 },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: corner.pill,
    alignItems: 'center',
    backgroundColor: palette.lime,
  },
  text: { fontSize: 11, fontWeight: '700' },
  dot: { width: space.s, height: space.s, borderRadius: corner.pill },
}));
