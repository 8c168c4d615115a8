import { anyAmountOf } from '../../../domain/queries/billing';
import { billingRefusals } from '../../../i18n/billingNotices';
import { USUAL_BILLING, type billingCalls, type BillingSettings } from '../../../types/billing';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Reader } from '../core/store';

export const billingSettingsOf = async (db: Reader, coachId: string): Promise<BillingSettings> =>
  (await db.get('billingSettings', coachId)) ?? { ...USUAL_BILLING, id: coachId };

/** Refuses while the coach has packs and payments switched off. */
export async function needBilling(db: Reader, coachId: string): Promise<BillingSettings> {
  const settings = await billingSettingsOf(db, coachId);
  if (!settings.enabled) throw refusal(billingRefusals, 'switchedOff');
  return settings;
}

export const saveBillingSettings: Handler<typeof billingCalls.saveBillingSettings> = (settings, { me, transact }) =>
  transact(async (tx) => {
    const { currency } = await billingSettingsOf(tx, me.id);
    if (currency !== settings.currency && (await tx.find(anyAmountOf(me.id))).length > 0)
      throw refusal(billingRefusals, 'currencyInUse', { currency });
    tx.set('billingSettings', { ...settings, id: me.id });
  });
