export type MessagesRecords = Record<never, never>;

export const messagesCalls = {};
