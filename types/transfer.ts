export type TransferRecords = Record<never, never>;

export const transferCalls = {};
