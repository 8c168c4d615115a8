import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { menuGroups } from '../../i18n/common';
import { Bell } from '../notices/Bell';
import { Page } from '../ui/Page';
import { Portrait } from '../ui/Portrait';
import type { ScreenProps } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

/** A tab's first screen: portrait, title with a one-line summary, and the bell. */
export function TabScreen({ title, subtitle, actions, ...page }: ScreenProps): ReactNode {
  const t = useT();
  const me = useMe();
  const wide = useWide();
  const palette = usePalette();
  const navigation = useNavigation();
  const header = (
    <>
      {!wide && (
        <Tap aria-label={t(menuGroups.account)} onPress={() => navigation.navigate('MyProfile')}>
          <Portrait name={me.name} photoUrl={me.photoUrl} ring={palette.accent} />
        </Tap>
      )}
      <Column gap="none" grow>
        <Txt kind="title" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt kind="secondary" numberOfLines={1}>
            {subtitle}
          </Txt>
        ) : null}
      </Column>
      {actions}
      <Bell />
    </>
  );
  return <Page {...page} aboveTabs={!wide} header={header} />;
}
