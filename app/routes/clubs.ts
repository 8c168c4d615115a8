import type { Area } from './route';

export type ClubsParams = Record<never, never>;

export const clubsArea: Area<ClubsParams> = {
  routes: {},
};
