export type LibraryRecords = Record<never, never>;

export const libraryCalls = {};
