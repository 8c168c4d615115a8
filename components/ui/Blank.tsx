import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themed, usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { corner, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Txt } from './Txt';

interface BlankProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The button that fills the screen. */
  children?: ReactNode;
}

/** What a screen shows when it has nothing else. */
export function Blank({ icon, title, body, children }: BlankProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <Txt kind="title" centred style={styles.title}>
        {title}
      </Txt>
      {body ? (
        <Txt tone="muted" centred style={styles.body}>
          {body}
        </Txt>
      ) : null}
      {children ? (
        <Column gap="s" style={styles.buttons}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

export function Spinner(): ReactNode {
  const t = useT();
  const palette = usePalette();
  return (
    <View style={useStyles().middle}>
      <ActivityIndicator aria-label={t(common.loading)} color={palette.accent} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.xl },
  disc: { padding: 18, marginBottom: space.xs, borderRadius: corner.pill, backgroundColor: palette.inset },
  title: { fontSize: 20 },
  body: { maxWidth: 340 },
  buttons: { marginTop: space.m, minWidth: 200 },
}));
