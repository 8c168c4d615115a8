export type BillingRecords = Record<never, never>;

export const billingCalls = {};
