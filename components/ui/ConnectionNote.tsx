import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline, useWaitingMarkCount } from '../../hooks/useOnline';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { space } from '../../theme/tokens';
import { Note } from './Note';

export function ConnectionNote(): ReactNode {
  const t = useT();
  const count = useWaitingMarkCount();
  if (useOnline()) return null;
  return (
    <View style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
      <Note tone="warning" icon="cloud-offline-outline" text={t(common.offlineBanner, { count })} />
    </View>
  );
}
