import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardScrollProps } from './keyboard';

// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardRoot } from 'react';
export { View as KeyboardDock, View as KeyboardLift } from 'react-native';

export function KeyboardScroll({ footer, ...scroll }: KeyboardScrollProps): ReactNode {
  return (
    <>
      <ScrollView {...scroll} />
      {footer}
    </>
  );
}
