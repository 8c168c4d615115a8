import { useState, type ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

export interface KeyboardScrollProps extends ScrollViewProps {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
}

/** Rises with the keyboard, from its place above the home bar. */
export function KeyboardDock(view: ViewProps): ReactNode {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...view} />;
}

/** Scrolls the focused field, and its error, clear of the keyboard and the footer. */
export function KeyboardScroll({ footer, ...scroll }: KeyboardScrollProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * space.xl}
        keyboardShouldPersistTaps="handled"
        {...scroll}
      />
      <KeyboardDock onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</KeyboardDock>
    </>
  );
}

/** Ends above the keyboard, which may cover the last `spare` points. It must start at the top of the window. */
export function KeyboardLift({ spare, ...view }: ViewProps & { spare: number }): ReactNode {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} {...view} />;
}
