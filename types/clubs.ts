export type ClubsRecords = Record<never, never>;

export const clubsCalls = {};
