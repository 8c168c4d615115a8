import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { preferencesStore } from '../services/preferences';
import { palettes, type Palette } from '../theme/tokens';

export const PaletteContext = createContext(palettes.dark);

/** The palette that the preferences and the system ask for. The root provides it to the rest. */
export function useChosenPalette(): Palette {
  const appearance = useStore(preferencesStore, (preferences) => preferences.appearance);
  const system = useColorScheme() === 'light' ? 'daylight' : 'dark';
  return palettes[appearance === 'system' ? system : appearance];
}

export const usePalette = (): Palette => use(PaletteContext);

/** `const useStyles = themed((palette) => ({ … }))` gives a hook with one style sheet for each theme. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const dark = StyleSheet.create(build(palettes.dark));
  const daylight = StyleSheet.create(build(palettes.daylight));
  return function useStyles() {
    return usePalette().isDark ? dark : daylight;
  };
}
