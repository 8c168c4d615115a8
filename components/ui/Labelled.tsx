import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { corner, fontFamily, size, space } from '../../theme/tokens';
import { Txt } from './Txt';

export interface Labels {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a line with its neighbours. */
  grow?: boolean;
}

/** A form field's label above it, and its error or hint below. */
export function Labelled({ label, hint, error, grow, children }: Labels & { children: ReactNode }): ReactNode {
  const styles = useInputStyles();
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Txt kind="chip" tone="muted">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt kind="secondary" tone="danger" role="alert">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? <Txt kind="caption">{hint}</Txt> : null}
    </View>
  );
}

/** The box that every kind of input shares. */
export const useInputStyles = themed((palette) => ({
  field: { gap: 6 },
  grow: { flex: 1, minWidth: 0 },
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  // Under 16 px, Safari on a phone zooms the page on focus.
  text: { flex: 1, minWidth: 0, alignSelf: 'stretch', fontFamily, fontSize: 16, color: palette.text },
  multiline: { minHeight: 96, paddingVertical: space.l, textAlignVertical: 'top' },
  search: { minHeight: size.target + 2, borderRadius: corner.pill, paddingRight: 0 },
}));
