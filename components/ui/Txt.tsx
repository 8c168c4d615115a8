import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { fontFamily, typeScale, type Tone } from '../../theme/tokens';

export interface TxtProps extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  struck?: boolean;
  /** Takes the free width of a row, and wraps or clips inside it. */
  grow?: boolean;
}

const USUAL_TONE: Partial<Record<keyof typeof typeScale, Tone>> = {
  secondary: 'muted',
  caption: 'muted',
  label: 'accent',
};

export function Txt({ kind = 'body', tone, centred, struck, grow, style, ...text }: TxtProps): ReactNode {
  const color = usePalette()[tone ?? USUAL_TONE[kind] ?? 'text'];
  const looks = [centred && styles.centred, struck && styles.struck, grow && styles.grow];
  return <Text maxFontSizeMultiplier={2} {...text} style={[styles.base, styles[kind], { color }, looks, style]} />;
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontFamily, flexShrink: 1 },
  centred: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
  grow: { flex: 1 },
});
