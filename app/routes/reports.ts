import type { Area } from './route';

export type ReportsParams = Record<never, never>;

export const reportsArea: Area<ReportsParams> = {
  routes: {},
};
