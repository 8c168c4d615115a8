import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useT } from '../../hooks/useT';
import { ownProfileWords, ownSettingsWords, passwordWords } from '../../i18n/accountSettings';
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
