import type { ReactNode } from 'react';
import {
  useLedgerToday,
  useMoneyForm,
  usePackForm,
  useTermsForm,
  type LedgerFormProps,
} from '../../hooks/useBillingForms';
import { useT } from '../../hooks/useT';
import { billingWords, planNames } from '../../i18n/billing';
import { billingFormWords as words, planHints } from '../../i18n/billingForms';
import { common } from '../../i18n/common';
import { BILLING_LIMITS, PLANS } from '../../types/billing';
import { SwitchRow } from '../ui/ChoiceRows';
import { PickOne } from '../ui/Choices';
import { FormSheet } from '../ui/Forms';
import { RowPanel } from '../ui/Panel';
import { StepperRow } from '../ui/Stepper';
import { TextBox } from '../ui/TextBox';
import { WhenBox, type WhenBoxProps } from '../ui/WhenBox';
import { MoneyBox } from './MoneyBox';

function PastDateBox(box: Omit<WhenBoxProps, 'mode'>): ReactNode {
  return <WhenBox {...box} mode="date" max={useLedgerToday()} />;
}

export function TermsSheet(props: LedgerFormProps): ReactNode {
  const t = useT();
  const form = useTermsForm(props);
  const { currency, onClose } = props;
  const { plan } = form.values;
  return (
    <FormSheet title={t(billingWords.howTheyPay)} form={form} onClose={onClose}>
      <PickOne
        label={t(billingWords.newTerms)}
        hint={t(planHints[plan ?? 'none'])}
        options={[...PLANS, null].map((value) => ({ value, label: t(planNames[value ?? 'none']) }))}
        {...form.bind('plan')}
      />
      {plan === 'month' && <MoneyBox label={t(words.monthPrice)} currency={currency} {...form.bind('monthPrice')} />}
      {(plan === 'month' || plan === 'class') && (
        <MoneyBox
          label={t(plan === 'month' ? words.extraPrice : words.classPrice)}
          currency={currency}
          {...form.bind('classPrice')}
        />
      )}
      <PastDateBox label={t(words.from)} {...form.bind('date')} />
    </FormSheet>
  );
}

export function PackSheet(props: LedgerFormProps): ReactNode {
  const t = useT();
  const form = usePackForm(props);
  return (
    <FormSheet title={t(billingWords.sellPack)} form={form} onClose={props.onClose}>
      <MoneyBox label={t(words.price)} currency={props.currency} {...form.bind('amount')} />
      <PastDateBox label={t(words.from)} {...form.bind('date')} />
      <RowPanel>
        <StepperRow title={t(words.classes)} min={1} max={BILLING_LIMITS.packClasses} {...form.bind('classes')} />
        <SwitchRow title={t(words.paid)} {...form.bind('paid')} />
        <SwitchRow title={t(words.expires)} {...form.bind('expires')} />
      </RowPanel>
      {form.values.expires && (
        <WhenBox mode="date" label={t(words.lastDay)} min={form.values.date} {...form.bind('lastDay')} />
      )}
    </FormSheet>
  );
}

export function MoneySheet({ kind, ...props }: LedgerFormProps & { kind: 'payment' | 'charge' }): ReactNode {
  const t = useT();
  const form = useMoneyForm(props, kind);
  const title = kind === 'payment' ? billingWords.recordPayment : billingWords.addCharge;
  return (
    <FormSheet title={t(title)} form={form} onClose={props.onClose}>
      <MoneyBox
        label={t(words.amount)}
        currency={props.currency}
        {...form.bind('amount')}
        onSubmitEditing={form.submit}
      />
      <PastDateBox label={t(common.date)} {...form.bind('date')} />
      <TextBox label={t(words.note)} hint={t(words.noteHint)} {...form.bind('note')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
