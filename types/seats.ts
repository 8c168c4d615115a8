export type SeatsRecords = Record<never, never>;

export const seatsCalls = {};
