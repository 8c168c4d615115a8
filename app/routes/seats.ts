import type { Area } from './route';

export type SeatsParams = Record<never, never>;

export const seatsArea: Area<SeatsParams> = {
  routes: {},
};
