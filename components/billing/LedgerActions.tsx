import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useMoney } from '../../hooks/useBilling';
import type { LedgerFormProps } from '../../hooks/useBillingForms';
import { useT } from '../../hooks/useT';
import { billingWords as words } from '../../i18n/billing';
import { termsLabel } from '../../utils/billingLabels';
import { Button } from '../ui/Button';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { MoneySheet, PackSheet, TermsSheet } from './LedgerSheets';

/** All that a coach can add to a player's ledger. */
export function LedgerActions(ledger: Omit<LedgerFormProps, 'onClose'>): ReactNode {
  const t = useT();
  const money = useMoney(useMe().id);
  const [open, setOpen] = useState<'payment' | 'charge' | 'pack' | 'terms'>();
  const sheet = { ...ledger, onClose: () => setOpen(undefined) };
  return (
    <>
      <Button kind="lime" icon="cash-outline" label={t(words.recordPayment)} onPress={() => setOpen('payment')} />
      <RowPanel>
        <Row
          icon="repeat-outline"
          title={t(words.howTheyPay)}
          value={termsLabel(ledger.standing, t, money)}
          onPress={() => setOpen('terms')}
        />
        <Row icon="ticket-outline" title={t(words.sellPack)} onPress={() => setOpen('pack')} />
        <Row icon="receipt-outline" title={t(words.addCharge)} onPress={() => setOpen('charge')} />
      </RowPanel>
      {(open === 'payment' || open === 'charge') && <MoneySheet {...sheet} kind={open} />}
      {open === 'pack' && <PackSheet {...sheet} />}
      {open === 'terms' && <TermsSheet {...sheet} />}
    </>
  );
}
