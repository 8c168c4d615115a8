import { Platform } from 'react-native';

/**
 * iOS takes a moment to remove a modal, even with no animation. One that opens in that moment never shows, and one that
 * closes beneath it stays on screen, frozen.
 */
export const MODALS_TAKE_TURNS = Platform.OS === 'ios';

const REMOVAL_MS = 100;

let removal = Promise.resolve();

export function noteModalClosing(): void {
  if (MODALS_TAKE_TURNS) removal = new Promise((resolve) => setTimeout(resolve, REMOVAL_MS));
}

/** Resolves when another modal may open or close. */
export const nextModalTurn = (): Promise<void> => removal;
