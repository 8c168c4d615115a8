import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { fontFamily, space } from '../../theme/tokens';
import { Labelled, useInputStyles } from './Labelled';
import type { WhenBoxProps } from './WhenBox';

const BARE = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily,
  fontSize: 16,
};

/** Picks a date or a time with the browser's own picker. */
export function WhenBox({ mode, value, onChange, min, max, ...labels }: WhenBoxProps): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...labels}>
      <View
        style={[
          styles.box,
          { paddingRight: space.m },
          Boolean(labels.error) && styles.wrong,
          focused && styles.focused,
        ]}
      >
        <input
          type={mode}
          aria-label={labels.label}
          value={value}
          min={min}
          max={mode === 'date' ? (max ?? '2099-12-31') : undefined}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...BARE, color: palette.text, colorScheme: palette.isDark ? 'dark' : 'light' }}
        />
      </View>
    </Labelled>
  );
}
