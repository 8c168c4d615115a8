import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
}

/** Anything that can be tapped. It shows that it was, and passes no event on. */
export function Tap({ style, onPress, role = 'button', ...pressable }: TapProps): ReactNode {
  // In a browser, Space presses only what has the role of a button.
  function pressOnSpace(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
    if (event.nativeEvent.key !== ' ' || pressable.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...pressable}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
