import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useT } from '../../hooks/useT';
import { joinWords } from '../../i18n/joining';
import { Row } from '../ui/Row';

export function MyCoachesMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { coachIds } = useMe();
  return (
    <>
      <Row
        icon="people-outline"
        title={t(joinWords.myCoaches)}
        value={String(coachIds.length)}
        onPress={() => navigation.navigate('MyCoaches')}
      />
      <Row icon="qr-code-outline" title={t(joinWords.joinCoach)} onPress={() => navigation.navigate('Join')} />
    </>
  );
}
