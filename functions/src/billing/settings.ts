import { USUAL_BILLING, type BillingSettings } from '../../../types/billing';
import type { Reader } from '../core/store';

export const billingSettingsOf = async (db: Reader, coachId: string): Promise<BillingSettings> =>
  (await db.get('billingSettings', coachId)) ?? { ...USUAL_BILLING, id: coachId };
