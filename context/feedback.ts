import { createStore } from 'zustand';
import { nextModalTurn, noteModalClosing } from '../services/modalTurns';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  /** Such as Undo or Retry. */
  action?: { label: string; run(): void };
}

export interface Question<T> {
  title: string;
  body?: string;
  options: { value: T; label: string; destructive?: boolean }[];
  /** The label of the way out. It is "Cancel" unless given. */
  dismiss?: string;
}

interface Feedback {
  toast?: ToastMessage;
  question?: Question<unknown> & { answer(value: unknown): void };
  /** The root and each open sheet. The last one shows the feedback, since nothing can appear above a modal. */
  layers: string[];
}

export const feedbackStore = createStore<Feedback>(() => ({ layers: [] }));

export const toast = (text: string, more?: Omit<ToastMessage, 'text'>): void =>
  feedbackStore.setState({ toast: { text, ...more } });

/** Resolves to the chosen value, or to undefined if the question was dismissed. */
export const ask = <T>(question: Question<T>): Promise<T | undefined> =>
  new Promise((resolve) => {
    const answer = (value: unknown): void => {
      feedbackStore.setState({ question: undefined });
      // The answer may close the sheet underneath.
      noteModalClosing();
      void nextModalTurn().then(() => resolve(value as T | undefined));
    };
    feedbackStore.getState().question?.answer(undefined);
    feedbackStore.setState({ question: { ...question, answer } });
  });

/** Asks before something that cannot be undone. */
export const askFirst = async ({
  action,
  ...question
}: Omit<Question<true>, 'options'> & { action: string }): Promise<boolean> =>
  (await ask({ ...question, options: [{ value: true, label: action, destructive: true }] })) ?? false;
