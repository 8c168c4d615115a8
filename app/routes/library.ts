import type { Area } from './route';

export type LibraryParams = Record<never, never>;

export const libraryArea: Area<LibraryParams> = {
  routes: {},
};
