import { USUAL_BILLING, type BillingSettings } from '../types/billing';
import { mapLive, useLiveRecord, type Live } from './useLive';

export const useBillingSettings = (coachId: string): Live<BillingSettings> =>
  mapLive(
    useLiveRecord('billingSettings', coachId, { persist: true }),
    (stored) => stored ?? { ...USUAL_BILLING, id: coachId },
  );
