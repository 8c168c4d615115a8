import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../../theme/tokens';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Scrolls the focused field, and its error, clear of the keyboard. */
export function KeyboardScroll(scroll: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={2 * space.xl} keyboardShouldPersistTaps="handled" {...scroll} />;
}

/** Ends above the keyboard. It must start at the top of the window. */
export function KeyboardLift(view: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...view} />;
}
