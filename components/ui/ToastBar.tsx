import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { feedbackStore, type ToastMessage } from '../../context/feedback';
import { themed } from '../../hooks/usePalette';
import { corner, size, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { KeyboardDock } from './keyboard';
import { Line } from './Stack';
import { Txt } from './Txt';

const SHOWN_MS = 3000;
/** Above the tab bar or a screen's main button. */
const CLEARANCE = 84;

const hide = (): void => feedbackStore.setState({ toast: undefined });

export function ToastBar({ toast }: { toast: ToastMessage }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { text, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hide, toast.action || toast.isError ? 2 * SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    hide();
    action?.run();
  }

  return (
    <KeyboardDock style={[styles.place, { bottom: insets.bottom + CLEARANCE }]}>
      <Line role={isError ? 'alert' : 'status'} style={styles.toast}>
        <Line style={styles.words}>
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone={isError ? 'danger' : 'success'} />
          <Txt kind="chip">{text}</Txt>
        </Line>
        {action && <Button kind="link" label={action.label} onPress={act} />}
      </Line>
    </KeyboardDock>
  );
}

const useStyles = themed((palette) => ({
  place: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: space.l,
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.isDark ? palette.inset : palette.card,
    boxShadow: '0 6px 24px rgba(0,0,0,0.3)',
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, paddingVertical: space.s, pointerEvents: 'none' },
}));
