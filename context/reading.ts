import { createStore } from 'zustand';
import { sessionStore } from '../services/session';
import type { Instant } from '../types/basics';

interface Reading {
  /** The thread that is on screen. It raises no notification. */
  openThreadId?: string;
  /** How far each thread has been read here, so that its badge clears before the server has counted again. */
  readUpTo: Record<string, Instant>;
}

export const readingStore = createStore<Reading>(() => ({ readUpTo: {} }));

sessionStore.subscribe(({ userId }, previous) => {
  if (userId !== previous.userId) readingStore.setState({ readUpTo: {} }, true);
});
