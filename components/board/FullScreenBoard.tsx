import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { space } from '../../theme/tokens';
import type { Board } from '../../types/library';
import { IconButton } from '../ui/IconButton';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { BoardViewer } from './BoardViewer';

/** Covers everything else and plays at once, for showing a drill to the players. */
export function FullScreenBoard({
  title,
  board,
  onClose,
}: {
  title: string;
  board: Board;
  onClose(): void;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView
        style={[styles.window, { paddingTop: insets.top + space.s, paddingBottom: insets.bottom + space.m }]}
      >
        <Line>
          <Txt kind="title" role="heading" aria-level={2} numberOfLines={1} grow style={styles.title}>
            {title}
          </Txt>
          <IconButton icon="close" label={t(common.close)} onPress={onClose} />
        </Line>
        <BoardViewer board={board} autoplay />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, gap: space.xs, paddingHorizontal: space.l, backgroundColor: palette.background },
  title: { fontSize: 20 },
}));
