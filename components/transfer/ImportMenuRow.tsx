import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { playerWords } from '../../i18n/players';
import { Row } from '../ui/Row';

export function ImportMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Row
      icon="document-text-outline"
      title={t(playerWords.import)}
      onPress={() => navigation.navigate('ImportPlayers')}
    />
  );
}
