import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaneContext, useLeave } from '../../context/pane';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { size } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';
import { Column, Line } from './Stack';
import { Txt } from './Txt';

export interface ScreenProps extends PageProps {
  title: string;
  subtitle?: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** Replaces leaving, for a view inside a screen. */
  onBack?(): void;
}

/** A screen above the tabs, or the detail beside a list. */
export function Screen({ title, subtitle, actions, onBack, ...page }: ScreenProps): ReactNode {
  const t = useT();
  const leave = useLeave();
  const inPane = use(PaneContext) !== null;
  const header = (
    <>
      <IconButton
        icon={inPane ? 'close' : 'chevron-back'}
        label={t(inPane ? common.close : common.back)}
        onPress={onBack ?? leave}
      />
      <Column gap="none" grow>
        <Txt kind="section" role="heading" aria-level={inPane ? 2 : 1} centred numberOfLines={1}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt kind="secondary" centred numberOfLines={1}>
            {subtitle}
          </Txt>
        ) : null}
      </Column>
      <Line style={styles.actions}>{actions}</Line>
    </>
  );
  return <Page {...page} header={header} />;
}

const styles = StyleSheet.create({ actions: { minWidth: size.target } });
