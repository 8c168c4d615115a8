import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCurrentClosures } from '../../hooks/useClosures';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { closureWords } from '../../i18n/closures';
import { Row } from '../ui/Row';

export function ClosuresMenuRow(): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const next = useCurrentClosures().data?.[0];
  return (
    <Row
      icon="rainy-outline"
      title={t(closureWords.title)}
      value={next && format.day(next.start)}
      onPress={() => navigation.navigate('Closures')}
    />
  );
}
