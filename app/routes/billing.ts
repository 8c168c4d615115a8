import { BillingMenuRow } from '../../components/billing/BillingMenuRow';
import { billingWords } from '../../i18n/billing';
import { billingFormWords } from '../../i18n/billingForms';
import { PaymentSettingsScreen } from '../coach/PaymentSettingsScreen';
import { PaymentsScreen } from '../coach/PaymentsScreen';
import { BalanceScreen } from '../common/BalanceScreen';
import type { Area } from './route';

export type BillingParams = {
  Payments: undefined;
  PaymentSettings: undefined;
  Balance: { playerId: string };
};

export const billingArea: Area<BillingParams> = {
  routes: {
    Payments: { path: 'payments', title: billingWords.title, role: 'coach', screen: () => PaymentsScreen },
    PaymentSettings: {
      path: 'payments/settings',
      title: billingFormWords.settings,
      role: 'coach',
      screen: () => PaymentSettingsScreen,
    },
    Balance: { path: 'balances/:playerId', title: billingWords.balance, screen: () => BalanceScreen },
  },
  menu: [{ group: 'academy', role: 'coach', row: () => BillingMenuRow }],
};
