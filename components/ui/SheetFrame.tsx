import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Modal, PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalTurn } from '../../hooks/useModalTurn';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { common } from '../../i18n/common';
import { corner, space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { KeyboardLift } from './keyboard';
import { springTo } from './motion';
import { Column, Line } from './Stack';
import { Txt } from './Txt';

export interface SheetProps {
  title: string;
  onClose(): unknown;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const DISMISS_DRAG = 80;

/** Rises from the bottom of a phone, and is a centred dialog on a computer. */
export function SheetFrame({
  title,
  onClose,
  footer,
  children,
  overlay,
}: SheetProps & { overlay?: ReactNode }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(wide ? 0 : DISMISS_DRAG));
  const visible = useModalTurn();
  useEffect(() => {
    if (visible) void springTo(translateY, 0);
  }, [visible, translateY]);

  const close = (): void => void onClose();
  const drag = PanResponder.create({
    // On a phone the modal takes every touch that nothing inside it claims at the start.
    onStartShouldSetPanResponder: () => !wide,
    onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
    onPanResponderRelease(_, { dy }) {
      void springTo(translateY, 0);
      if (dy > DISMISS_DRAG) close();
    },
  });

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardLift
        spare={insets.bottom}
        style={[styles.backdrop, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={close} />
        <Animated.View
          style={[
            styles.sheet,
            wide && styles.dialog,
            { paddingBottom: insets.bottom + space.l, transform: [{ translateY }] },
          ]}
        >
          <View {...drag.panHandlers}>
            {!wide && <View style={styles.handle} />}
            <Line style={styles.header}>
              <Txt kind="title" role="heading" aria-level={2} grow style={styles.title}>
                {title}
              </Txt>
              <IconButton kind="bare" icon="close" tone="muted" label={t(common.close)} onPress={close} />
            </Line>
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="s" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
        {overlay}
      </KeyboardLift>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.backdrop },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  dialog: { width: 480, maxHeight: '88%', borderRadius: corner.sheet, paddingTop: space.s },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: space.s,
    borderRadius: corner.pill,
    backgroundColor: palette.border,
  },
  header: { paddingLeft: space.l, paddingRight: space.s, paddingVertical: space.xs },
  title: { fontSize: 20 },
  content: { gap: space.l, paddingHorizontal: space.l, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.l, paddingTop: space.m },
}));
