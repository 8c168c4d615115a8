import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { useBlocks } from '../../hooks/useThreads';
import { moderationWords } from '../../i18n/messages';
import { Row } from '../ui/Row';

export function BlocksRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const count = useBlocks().data?.length;
  return (
    <Row
      icon="ban-outline"
      title={t(moderationWords.blocked)}
      value={count ? String(count) : undefined}
      onPress={() => navigation.navigate('Blocks')}
    />
  );
}
