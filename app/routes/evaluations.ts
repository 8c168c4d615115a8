import type { Area } from './route';

export type EvaluationsParams = Record<never, never>;

export const evaluationsArea: Area<EvaluationsParams> = {
  routes: {},
};
