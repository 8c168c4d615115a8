import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { palettes } from '../../theme/tokens';

type Stroke = [fromX: number, fromY: number, toX: number, toY: number];

/** The icon's drawing, on a square of this many units. */
const GRID = 70;
const BALLS: Stroke[] = [
  [23, 25, 23, 25],
  [47, 25, 47, 25],
  [35, 9, 35, 9],
];
const BASKET: Stroke[] = [
  [6, 36, 64, 36],
  [13, 51, 57, 51],
  [17, 66, 53, 66],
  [10, 36, 17, 66],
  [27, 36, 29, 66],
  [43, 36, 41, 66],
  [60, 36, 53, 66],
];

/** A line with round ends. With no length it is a dot. */
function drawn([fromX, fromY, toX, toY]: Stroke, thickness: number, unit: number): ViewStyle {
  const length = Math.hypot(toX - fromX, toY - fromY) + thickness;
  return {
    left: ((fromX + toX - length) / 2) * unit,
    top: ((fromY + toY - thickness) / 2) * unit,
    width: length * unit,
    height: thickness * unit,
    borderRadius: thickness * unit,
    transform: [{ rotate: `${Math.atan2(toY - fromY, toX - fromX)}rad` }],
  };
}

/** The ball basket, for a dark ground. It is drawn with views, so that signing in downloads no picture. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const unit = size / GRID;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {BALLS.map((ball) => (
        <View key={ball.join()} style={[styles.ball, drawn(ball, 18, unit)]} />
      ))}
      {BASKET.map((wire) => (
        <View key={wire.join()} style={[styles.wire, drawn(wire, 5, unit)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ball: { position: 'absolute', backgroundColor: palettes.dark.lime },
  wire: { position: 'absolute', backgroundColor: palettes.dark.text },
});
