import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { Tone } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control around it carries the name. Its box keeps the layout still while the font loads. */
export function Icon({ name, size = 20, tone = 'text' }: { name: IconName; size?: number; tone?: Tone }): ReactNode {
  const palette = usePalette();
  // Left to Ionicons, a font download that fails is an uncaught error.
  const [hasFont] = useFonts(Ionicons.font);
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      {hasFont && <Ionicons name={name} size={size} color={palette[tone]} />}
    </View>
  );
}
