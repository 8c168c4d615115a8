import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext } from '../../context/pane';
import { themed } from '../../hooks/usePalette';
import { useWide } from '../../hooks/useWide';
import { size, space } from '../../theme/tokens';
import { ConnectionNote } from './ConnectionNote';
import { KeyboardLift, KeyboardScroll } from './keyboard';
import { Column, Line } from './Stack';

export interface PageProps {
  /** How wide the content may get on a computer. */
  width?: 'form' | 'page' | 'full';
  /** For content that scrolls by itself, such as a long list. It gets side padding and all the height. */
  fixed?: boolean;
  /** Stays in view at the bottom. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame under every screen: safe areas, the keyboard, the connection banner, and a width that reads well. */
export function Page({
  header,
  aboveTabs,
  width = 'page',
  fixed,
  footer,
  children,
}: PageProps & { header?: ReactNode; aboveTabs?: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inPane = use(PaneContext) !== null;
  const margin = useWide() ? space.s : 0;
  const measure = [styles.measure, width !== 'full' && { maxWidth: size[width] }];
  const padding = {
    paddingTop: insets.top + margin,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };
  const foot = footer ? (
    <Column gap="s" style={[measure, styles.footer]}>
      {footer}
    </Column>
  ) : null;
  const page = (
    <View style={[styles.page, padding]}>
      <View style={measure}>
        {header ? <Line style={styles.header}>{header}</Line> : null}
        {!inPane && <ConnectionNote />}
      </View>
      {fixed ? (
        <>
          <View style={[measure, styles.fixed]}>{children}</View>
          {foot}
        </>
      ) : (
        <KeyboardScroll tabIndex={0} contentContainerStyle={[measure, styles.scrolling]} footer={foot}>
          {children}
        </KeyboardScroll>
      )}
    </View>
  );
  if (!fixed) return page;
  return (
    <KeyboardLift spare={padding.paddingBottom} style={styles.page}>
      {page}
    </KeyboardLift>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  measure: { width: '100%', alignSelf: 'center' },
  header: { paddingHorizontal: space.l, paddingVertical: space.m },
  fixed: { flex: 1, gap: space.s, paddingHorizontal: space.l },
  scrolling: { flexGrow: 1, gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  footer: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.l,
    backgroundColor: palette.background,
  },
}));
