import { string, type StringSchema } from 'yup';
import { useMe } from '../context/account';
import { toast } from '../context/feedback';
import { parseMoney } from '../domain/billing/money';
import { addMonths, dateOf } from '../domain/time';
import { billingFormWords as words } from '../i18n/billingForms';
import { common } from '../i18n/common';
import { call } from '../services/call';
import type { PlainDate } from '../types/basics';
import {
  BILLING_LIMITS,
  billingSettingsSchema,
  moneySchema,
  packSchema,
  termsSchema,
  type BillingSettings,
  type Currency,
  type Plan,
  type Standing,
} from '../types/billing';
import { field, problem } from '../types/fields';
import { typedMoney } from '../utils/money';
import { useForm, type Form } from './useForm';
import { useNow } from './useNow';
import { useLanguage, useT } from './useT';

const USUAL_PACK = { classes: 10, months: 3 };

/** What each sheet that adds to a ledger is given. */
export interface LedgerFormProps {
  playerId: string;
  currency: Currency;
  standing: Standing;
  onClose(): void;
}

interface Dated {
  playerId: string;
  date: PlainDate;
}

/** An amount as it is typed, which may be empty. The server is sent its minor units. */
const typedAmount = (currency: Currency, least = 0): StringSchema =>
  string()
    .trim()
    .test('amount', (typed, { createError }) => {
      if (!typed) return true;
      const amount = parseMoney(typed, currency);
      if (amount === null) return createError({ message: words.notAnAmount });
      if (amount < least) return createError({ message: words.amountTooSmall });
      return amount <= BILLING_LIMITS.amount || createError({ message: words.amountTooBig });
    });

const required = (schema: StringSchema): StringSchema => schema.required(problem('required'));

/** The ledger's dates are the coach's, wherever their device is. */
export const useLedgerToday = (): PlainDate => dateOf(useNow(), useMe().zone);

function useSavedToast(onClose: () => void): () => void {
  const t = useT();
  return () => {
    onClose();
    toast(t(common.saved));
  };
}

export const useBillingSettingsForm = (settings: BillingSettings, onClose: () => void): Form<BillingSettings> =>
  useForm({
    initialValues: settings,
    schema: billingSettingsSchema,
    onSubmit: (values) => call('saveBillingSettings', values),
    onSaved: useSavedToast(onClose),
  });

type TermsValues = Dated & { plan: Plan | null; monthPrice: string; classPrice: string };

export function useTermsForm({ playerId, currency, standing, onClose }: LedgerFormProps): Form<TermsValues> {
  const language = useLanguage();
  const price = typedAmount(currency);
  // A price that the chosen plan does not show is neither checked nor kept.
  const priceOf = (typed: string, isShown: boolean): number => (isShown && parseMoney(typed, currency)) || 0;
  return useForm<TermsValues, void>({
    initialValues: {
      playerId,
      date: useLedgerToday(),
      plan: standing.plan ?? 'month',
      monthPrice: typedMoney(standing.monthPrice, currency, language),
      classPrice: typedMoney(standing.classPrice, currency, language),
    },
    schema: termsSchema.shape({
      monthPrice: string().when('plan', { is: 'month', then: () => required(price) }),
      classPrice: string().when('plan', ([plan], any) =>
        plan === 'class' ? required(price) : plan === 'month' ? price : any,
      ),
    }),
    onSubmit: (values) =>
      call('setTerms', {
        ...values,
        monthPrice: priceOf(values.monthPrice, values.plan === 'month'),
        classPrice: priceOf(values.classPrice, values.plan === 'month' || values.plan === 'class'),
      }),
    onSaved: useSavedToast(onClose),
  });
}

type PackValues = Dated & { classes: number; amount: string; expires: boolean; lastDay: PlainDate; paid: boolean };

export function usePackForm({ playerId, currency, onClose }: LedgerFormProps): Form<PackValues> {
  const date = useLedgerToday();
  const lastDay = addMonths(date, USUAL_PACK.months);
  return useForm<PackValues, void>({
    initialValues: { playerId, date, classes: USUAL_PACK.classes, amount: '', expires: false, lastDay, paid: true },
    schema: packSchema.shape({
      amount: required(typedAmount(currency)),
      lastDay: string().when('expires', { is: true, then: field.date }),
    }),
    onSubmit: ({ expires, ...pack }) =>
      call('sellPack', {
        ...pack,
        amount: parseMoney(pack.amount, currency) ?? 0,
        lastDay: expires ? pack.lastDay : null,
      }),
    onSaved: useSavedToast(onClose),
  });
}

type MoneyValues = Dated & { kind: 'payment' | 'charge'; amount: string; note: string };

export function useMoneyForm(
  { playerId, currency, standing, onClose }: LedgerFormProps,
  kind: MoneyValues['kind'],
): Form<MoneyValues> {
  const owed = typedMoney(standing.owed, currency, useLanguage());
  return useForm({
    initialValues: { playerId, date: useLedgerToday(), kind, amount: kind === 'payment' ? owed : '', note: '' },
    schema: moneySchema.shape({ amount: required(typedAmount(currency, 1)) }),
    onSubmit: (values) => call('recordMoney', { ...values, amount: parseMoney(values.amount, currency) ?? 0 }),
    onSaved: useSavedToast(onClose),
  });
}
