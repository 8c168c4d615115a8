import type { Area } from './route';

export type NoticesParams = Record<never, never>;

export const noticesArea: Area<NoticesParams> = {
  routes: {},
};
