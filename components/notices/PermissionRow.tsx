import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useNotificationPermission } from '../../hooks/usePush';
import { useT } from '../../hooks/useT';
import { permissionWords as words } from '../../i18n/notices';
import { Row } from '../ui/Row';

/** Shows only while this device may not show notifications. */
export function PermissionRow(): ReactNode {
  const t = useT();
  const { permission, ask } = useNotificationPermission();
  if (permission === 'undetermined')
    return <Row icon="notifications-outline" title={t(words.allow)} subtitle={t(words.allowBody)} onPress={ask} />;
  if (permission !== 'denied') return null;
  const inBrowser = Platform.OS === 'web';
  return (
    <Row
      icon="notifications-off-outline"
      tone="warning"
      title={t(words.denied)}
      subtitle={t(inBrowser ? words.deniedInBrowser : words.deniedOnPhone)}
      onPress={inBrowser ? undefined : () => Linking.openSettings()}
    />
  );
}
