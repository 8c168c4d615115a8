import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteContext, useChosenPalette } from '../../hooks/usePalette';
import { FeedbackLayer } from '../ui/FeedbackLayer';
import { KeyboardRoot } from '../ui/keyboard';

/** What everything is drawn on: the theme, safe areas, the keyboard, toasts and questions. */
export function Surface({ children }: { children: ReactNode }): ReactNode {
  const palette = useChosenPalette();
  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: palette.background }}>
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <KeyboardRoot>
          {children}
          <FeedbackLayer />
        </KeyboardRoot>
      </SafeAreaProvider>
    </PaletteContext>
  );
}
