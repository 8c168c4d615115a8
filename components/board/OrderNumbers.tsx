import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { numberPlaces } from '../../domain/board/arrows';
import { toScreen, type Projection } from '../../domain/board/projection';
import type { Trail } from '../../domain/board/trails';
import { courtColours } from '../../theme/court';
import { fontFamily } from '../../theme/tokens';
import type { BoardItem } from '../../types/library';

const RADIUS = 0.36;

interface OrderNumbersProps {
  trails: Trail[];
  items: BoardItem[];
  projection: Projection;
}

/** Each path's action order, in a disc on or beside it. */
export function OrderNumbers({ trails, items, projection }: OrderNumbersProps): ReactNode {
  const radius = Math.round(RADIUS * projection.shrink * projection.scale);
  const disc = { width: 2 * radius, lineHeight: 2 * radius, borderRadius: radius, fontSize: 1.2 * radius };
  const places = numberPlaces(
    trails.map(({ line }) => line),
    items,
  );
  return (
    <View aria-hidden style={styles.layer}>
      {places.map((place, index) => {
        const { x, y } = toScreen(projection, place);
        return (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.number, disc, { left: x - radius, top: y - radius }]}
          >
            {trails[index]?.order}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  number: {
    position: 'absolute',
    overflow: 'hidden',
    textAlign: 'center',
    fontFamily,
    fontWeight: '700',
    color: courtColours.line,
    backgroundColor: courtColours.ink,
  },
});
