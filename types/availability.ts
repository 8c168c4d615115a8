export type AvailabilityRecords = Record<never, never>;

export const availabilityCalls = {};
