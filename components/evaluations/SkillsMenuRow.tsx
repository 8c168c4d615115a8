import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSkills } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { skillWords } from '../../i18n/skills';
import { Row } from '../ui/Row';

export function SkillsMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const inUse = useSkills().data?.filter(({ active }) => active);
  return (
    <Row
      icon="star-outline"
      title={t(skillWords.title)}
      value={inUse?.length.toString()}
      onPress={() => navigation.navigate('Skills')}
    />
  );
}
