import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View, type PressableProps, type ViewStyle } from 'react-native';
import type { Grip, Lane } from '../../domain/hourGrid';
import { space } from '../../theme/tokens';
import { Tap } from '../ui/Tap';
import { BlockFace } from './BlockFace';
import { frameOf, heightOf, type GridBlock } from './gridModel';
import type { Holding } from './useBlockDrag';

interface PlacedBlockProps {
  block: GridBlock & Lane;
  columnCount: number;
  dense: boolean;
  holding: Holding;
}

const HOLD_MS = 350;

export function PlacedBlock({ block, columnCount, dense, holding }: PlacedBlockProps): ReactNode {
  const frame = frameOf(block, columnCount);
  const face = <BlockFace block={block} height={heightOf(block)} dense={dense} />;
  if (!block.onPress) {
    return (
      <View accessible role="img" aria-label={block.spokenLabel} style={frame}>
        {face}
      </View>
    );
  }

  const heldBy = (grip: Grip): Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPointerDown'> => ({
    delayLongPress: HOLD_MS,
    onLongPress: ({ nativeEvent: { pageX, pageY } }) => holding.lift({ block, grip, pageX, pageY }),
    onPointerDown: ({ nativeEvent: { pageX, pageY, pointerType, button } }) => {
      if (pointerType === 'mouse' && button === 0) holding.grab({ block, grip, pageX, pageY });
    },
  });

  return (
    <View style={frame}>
      <Tap
        aria-label={block.spokenLabel}
        onPress={block.onPress}
        {...(block.onMove && heldBy('whole'))}
        style={styles.whole}
      >
        {face}
      </Tap>
      {block.onMove && (
        <Pressable aria-hidden tabIndex={-1} onPress={() => block.onPress?.()} {...heldBy('end')} style={styles.end} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, borderRadius: space.s },
  end: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '25%',
    maxHeight: space.m,
    // React Native's types know only the cursors of iPadOS.
    ...Platform.select({ web: { cursor: 'ns-resize' as ViewStyle['cursor'] } }),
  },
});
