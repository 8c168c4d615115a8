import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BalanceLists } from '../../components/billing/BalanceLists';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useMe } from '../../context/account';
import { useBillingSettings } from '../../hooks/useBilling';
import { useCall } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { billingWords as words } from '../../i18n/billing';
import { billingFormWords } from '../../i18n/billingForms';

export function PaymentsScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const live = useBillingSettings(useMe().id);
  const openSettings = (): void => navigation.navigate('PaymentSettings');
  // The currency is best chosen before the first amount.
  const saving = useCall('saveBillingSettings', { onDone: openSettings });
  return (
    <Screen
      title={t(words.title)}
      width="form"
      actions={
        live.data?.enabled && (
          <IconButton icon="options-outline" label={t(billingFormWords.settings)} onPress={openSettings} />
        )
      }
    >
      <Loaded live={live}>
        {(settings) =>
          settings.enabled ? (
            <BalanceLists settings={settings} />
          ) : (
            <Blank icon="wallet-outline" title={t(words.offTitle)} body={t(words.offBody)}>
              <Button
                kind="lime"
                label={t(words.switchOn)}
                busy={saving.busy}
                onPress={() => saving.run({ ...settings, enabled: true })}
              />
            </Blank>
          )
        }
      </Loaded>
    </Screen>
  );
}
