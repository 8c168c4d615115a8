import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { corner, space, tint } from '../../theme/tokens';
import { Column, Line } from './Stack';
import { Txt } from './Txt';

/** A round card with padding. `featured` marks the one that matters most on a screen. */
export function Panel({ featured, style, ...view }: ViewProps & { featured?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...view} style={[styles.card, styles.padded, featured && styles.featured, style]} />;
}

/** A card of `Row`s. Each row draws the line above itself, and the card hides the first. */
export function RowPanel({ children, style, ...view }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.card, styles.rows, style]}>
      <View style={styles.overFirstLine}>{children}</View>
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A link button beside the heading. */
  action?: ReactNode;
  /** A line of help under the content. */
  hint?: string;
  children: ReactNode;
}

export function Section({ title, action, hint, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="s">
      <Line style={styles.heading}>
        <Txt kind="label" role="heading" aria-level={2} grow>
          {title}
        </Txt>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Line>
      {children}
      {hint ? <Txt kind="caption">{hint}</Txt> : null}
    </Column>
  );
}

const useStyles = themed((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: corner.l, borderWidth: 1, borderColor: palette.border },
  padded: { padding: space.l, gap: space.m },
  featured: { borderColor: tint(palette.accent, 0.6) },
  rows: { paddingHorizontal: space.l, overflow: 'hidden' },
  overFirstLine: { marginTop: -1 },
  heading: { marginTop: space.xs, zIndex: 1 },
  action: { marginVertical: -space.m, marginRight: -space.s },
}));
