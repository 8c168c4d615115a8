import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

/** Children one under another. */
export function Column({ gap = 'm', grow, style, ...view }: StackProps): ReactNode {
  return <View {...view} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side, centred unless `top`. */
export function Line({
  gap = 's',
  wrap,
  top,
  style,
  ...stack
}: StackProps & { wrap?: boolean; top?: boolean }): ReactNode {
  return <Column {...stack} gap={gap} style={[styles.line, wrap && styles.wrap, top && styles.top, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
