import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';
import { useT } from '../../hooks/useT';
import { ownProfileWords, ownSettingsWords, passwordWords } from '../../i18n/accountSettings';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export function AccountMenuRows(): ReactNode {
  const t = useT();
  const { name } = useMe();
  const navigation = useNavigation();
  return (
    <>
      <Row
        icon="person-outline"
        title={t(ownProfileWords.title)}
        value={name}
        onPress={() => navigation.navigate('MyProfile')}
      />
      <Row
        icon="settings-outline"
        title={t(ownSettingsWords.title)}
        subtitle={t(ownSettingsWords.summary)}
        onPress={() => navigation.navigate('Settings')}
      />
      <Row icon="key-outline" title={t(passwordWords.title)} onPress={() => navigation.navigate('ChangePassword')} />
    </>
  );
}

const PAGE_ICONS = {
  termsUrl: 'document-text-outline',
  privacyUrl: 'shield-checkmark-outline',
  supportUrl: 'help-buoy-outline',
} as const;

export function OperatorMenuRows(): ReactNode {
  return useOperatorLinks().map(({ page, label, open }) => (
    <Row
      key={page}
      role="link"
      icon={PAGE_ICONS[page]}
      title={label}
      chevron={false}
      trailing={<Icon name="open-outline" size={18} tone="muted" />}
      onPress={open}
    />
  ));
}
