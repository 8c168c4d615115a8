export type ReportsRecords = Record<never, never>;

export const reportsCalls = {};
