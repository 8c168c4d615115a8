import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from '../../theme/tokens';
import { Column, Line } from '../ui/Stack';

const LOWEST_STACKED = 480;

/** The court above its controls, or beside them in a phone's browser that is held sideways. */
export function BoardLayout({ court, children }: { court: ReactNode; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSideways = height < LOWEST_STACKED && width > size.form && width < size.desktop;
  return (
    <Column gap="xs" grow style={isSideways && styles.sideways}>
      <Line grow style={styles.court}>
        {court}
      </Line>
      <Column gap="xs" style={isSideways && styles.beside}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  court: { alignItems: 'stretch' },
  sideways: { flexDirection: 'row', gap: space.m },
  beside: { width: 310, justifyContent: 'center' },
});
