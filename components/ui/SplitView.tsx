import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaneContext } from '../../context/pane';
import { themed } from '../../hooks/usePalette';
import { useWide } from '../../hooks/useWide';

interface SplitViewProps {
  /** Which side keeps a phone's width while the other fills the window. */
  narrow: 'list' | 'detail';
  /** A `Screen`, or a `Blank` while nothing is chosen. It shows on a computer only. */
  detail: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function SplitView({ narrow, detail, onClose, children }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isSplit = useWide() && Boolean(detail);
  return (
    <View style={styles.split}>
      <View style={isSplit && narrow === 'list' ? styles.narrow : styles.filling}>{children}</View>
      {isSplit && (
        <View role="complementary" style={[styles.detail, narrow === 'detail' ? styles.narrow : styles.filling]}>
          <PaneContext value={{ close: onClose }}>{detail}</PaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: palette.background },
  narrow: { width: 410 },
  filling: { flex: 1, minWidth: 0 },
  detail: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
