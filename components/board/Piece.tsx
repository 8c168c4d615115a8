import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { toScreen, type Projection } from '../../domain/board/projection';
import type { Pose } from '../../domain/board/timeline';
import { itemRadius } from '../../theme/court';
import type { ItemKind } from '../../types/library';
import { PieceFace } from './PieceFace';

/** A ball flies over people, and waits out of sight in the basket. */
const LAYERS: Record<ItemKind, number> = { cone: 1, home: 2, away: 2, coach: 2, ball: 3, basket: 4 };
const GROWTH_AT_FULL_HEIGHT = 1.1;

interface PieceProps {
  id: string;
  kind: ItemKind;
  poses: Pick<SharedValue<Record<string, Pose>>, 'get'>;
  projection: Projection;
}

/** An item on the court. It follows its pose without React. */
export function Piece({ id, kind, poses, projection }: PieceProps): ReactNode {
  const radius = itemRadius[kind] * projection.shrink * projection.scale;
  const placement = useAnimatedStyle(() => {
    const pose = poses.get()[id];
    const { x, y } = toScreen(projection, pose ?? { x: 0, y: 0 });
    const scale = pose ? 1 + pose.height * GROWTH_AT_FULL_HEIGHT : 0;
    return { transform: [{ translateX: x - radius }, { translateY: y - radius }, { scale }] };
  });
  return (
    <Animated.View testID={`piece-${id}`} style={[styles.piece, { zIndex: LAYERS[kind] }, placement]}>
      <PieceFace kind={kind} letter={id} size={2 * radius} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ piece: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
