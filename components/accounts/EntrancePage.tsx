import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { common } from '../../i18n/common';
import { corner, space } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { WelcomePoster } from './WelcomePoster';

/** The frame of every screen before an account is active. On a computer the poster stands beside it. */
export function EntranceFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View role="main" style={styles.window}>
      {wide && <WelcomePoster large />}
      <Page width="form">
        <Column gap="l" style={[styles.content, wide && styles.centred]}>
          {children}
        </Column>
      </Page>
    </View>
  );
}

export interface EntrancePageProps {
  title: string;
  body?: string;
  icon?: IconName;
  onBack?(): void;
  /** Goes beside the Back button. */
  progress?: ReactNode;
  children?: ReactNode;
}

export function EntrancePage({ title, body, icon, onBack, progress, children }: EntrancePageProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <EntranceFrame>
      {onBack && (
        <Line gap="l">
          <IconButton icon="chevron-back" label={t(common.back)} onPress={onBack} />
          {progress}
        </Line>
      )}
      {icon && (
        <View style={styles.emblem}>
          <Icon name={icon} size={28} tone="accent" />
        </View>
      )}
      <Column gap="s" style={styles.heading}>
        <Txt kind="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Txt>
        {body ? <Txt tone="muted">{body}</Txt> : null}
      </Column>
      {children}
    </EntranceFrame>
  );
}

/** Link buttons side by side, in the middle. */
export function LinkLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <Line wrap gap="none" style={useStyles().links}>
      {children}
    </Line>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: palette.background },
  content: { flexGrow: 1, paddingTop: space.m },
  centred: { width: '100%', maxWidth: 420, alignSelf: 'center', justifyContent: 'center' },
  emblem: {
    alignSelf: 'flex-start',
    marginTop: space.xl,
    padding: space.l,
    borderRadius: corner.l,
    backgroundColor: palette.inset,
  },
  heading: { marginVertical: space.xs },
  links: { justifyContent: 'center', columnGap: space.s },
}));
