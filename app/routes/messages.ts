import type { Area } from './route';

export type MessagesParams = Record<never, never>;

export const messagesArea: Area<MessagesParams> = {
  routes: {},
};
