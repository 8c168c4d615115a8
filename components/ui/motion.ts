import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** Springs to a value, or jumps there for someone who asked for less motion. */
export async function springTo(value: Animated.Value, toValue: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return value.setValue(toValue);
  Animated.spring(value, { toValue, speed: 40, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start();
}
