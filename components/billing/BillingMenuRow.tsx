import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useBillingSettings } from '../../hooks/useBilling';
import { useT } from '../../hooks/useT';
import { billingWords } from '../../i18n/billing';
import { Row } from '../ui/Row';

export function BillingMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const isOff = useBillingSettings(useMe().id).data?.enabled === false;
  return (
    <Row
      icon="wallet-outline"
      title={t(billingWords.title)}
      value={isOff ? t(billingWords.off) : undefined}
      onPress={() => navigation.navigate('Payments')}
    />
  );
}
