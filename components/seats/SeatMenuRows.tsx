import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useInviteRules } from '../../hooks/useSeats';
import { useT } from '../../hooks/useT';
import { inviteRulesWords } from '../../i18n/inviteRules';
import { waitingWords } from '../../i18n/waitingList';
import { Row } from '../ui/Row';

export function InviteRulesMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const rules = useInviteRules().data;
  return (
    <Row
      icon="mail-outline"
      title={t(inviteRulesWords.title)}
      value={rules?.autoFill ? t(inviteRulesWords.automatic) : undefined}
      onPress={() => navigation.navigate('InviteRules')}
    />
  );
}

export function WaitingListMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Row icon="hourglass-outline" title={t(waitingWords.title)} onPress={() => navigation.navigate('WaitingList')} />
  );
}
