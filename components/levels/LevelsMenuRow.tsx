import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLevels } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { levelWords } from '../../i18n/levels';
import { Row } from '../ui/Row';

export function LevelsMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const levels = useLevels().data;
  return (
    <Row
      icon="podium-outline"
      title={t(levelWords.title)}
      value={levels?.length.toString()}
      onPress={() => navigation.navigate('Levels')}
    />
  );
}
