import type { ReactNode } from 'react';

/** The class editor's section that picks and orders exercises. */
export function ExercisePicker(_props: {
  value: string[];
  onChange(value: string[]): void;
  levelId: string | null;
}): ReactNode {
  return null;
}
