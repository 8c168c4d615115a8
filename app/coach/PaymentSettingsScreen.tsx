import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/ui/ChoiceRows';
import { PickOne } from '../../components/ui/Choices';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Column } from '../../components/ui/Stack';
import { StepperRow } from '../../components/ui/Stepper';
import { Txt } from '../../components/ui/Txt';
import { useMe } from '../../context/account';
import { useLeave } from '../../context/pane';
import { useBillingSettings } from '../../hooks/useBilling';
import { useBillingSettingsForm } from '../../hooks/useBillingForms';
import { useT } from '../../hooks/useT';
import { billingFormWords as words } from '../../i18n/billingForms';
import { BILLING_LIMITS, CURRENCIES, type BillingSettings } from '../../types/billing';

const DAYS_STEP = 5;

export function PaymentSettingsScreen(): ReactNode {
  const t = useT();
  return (
    <Loaded live={useBillingSettings(useMe().id)} screenTitle={t(words.settings)}>
      {(settings) => <SettingsForm settings={settings} />}
    </Loaded>
  );
}

function SettingsForm({ settings }: { settings: BillingSettings }): ReactNode {
  const t = useT();
  const form = useBillingSettingsForm(settings, useLeave());
  return (
    <FormScreen title={t(words.settings)} form={form}>
      <Column gap="s">
        <RowPanel>
          <SwitchRow icon="wallet-outline" title={t(words.enabled)} {...form.bind('enabled')} />
        </RowPanel>
        <Txt kind="caption">{t(words.enabledHint)}</Txt>
      </Column>
      {form.values.enabled && (
        <>
          <PickOne
            label={t(words.currency)}
            options={CURRENCIES.map((value) => ({ value, label: value }))}
            {...form.bind('currency')}
          />
          <Section title={t(words.makeUps)} hint={t(words.makeUpsHint)}>
            <RowPanel>
              <SwitchRow title={t(words.whenExcused)} {...form.bind('makeUpWhenExcused')} />
              <SwitchRow title={t(words.whenCanceled)} {...form.bind('makeUpWhenCanceled')} />
              <StepperRow
                title={t(words.daysToUse)}
                min={DAYS_STEP}
                max={BILLING_LIMITS.makeUpDays}
                step={DAYS_STEP}
                {...form.bind('makeUpDays')}
              />
            </RowPanel>
          </Section>
        </>
      )}
    </FormScreen>
  );
}
