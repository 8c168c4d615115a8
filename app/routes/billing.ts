import type { Area } from './route';

export type BillingParams = Record<never, never>;

export const billingArea: Area<BillingParams> = {
  routes: {},
};
