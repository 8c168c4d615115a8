import { select } from '../select';

export const feedWithToken = (token: string) => select('calendarFeeds', { where: [['token', '==', token]], limit: 1 });
