import type { Instant } from '../../types/basics';
import { NOTICE_LIMITS } from '../../types/notices';
import { select } from '../select';

export const latestNotices = (userId: string, limit: number) =>
  select('notices', { where: [['userId', '==', userId]], orderBy: ['createdAt', 'desc'], limit });

export const unreadNotices = (userId: string) =>
  select('notices', {
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: NOTICE_LIMITS.counted + 1,
  });

const dueIn = <C extends 'outbox' | 'parcels' | 'reminders'>(collection: C, now: Instant, limit: number) => ({
  ...select('outbox', { where: [['dueAt', '<=', now]], orderBy: ['dueAt', 'asc'], limit }),
  collection,
});

export const outboxDue = (now: Instant, limit: number) => dueIn('outbox', now, limit);

export const parcelsDue = (now: Instant, limit: number) => dueIn('parcels', now, limit);

export const remindersDue = (now: Instant, limit: number) => dueIn('reminders', now, limit);

export const outboxFrom = (senderId: string) => select('outbox', { where: [['senderId', '==', senderId]] });

export const parcelsTo = (address: string, limit: number) =>
  select('parcels', { where: [['address', '==', address]], orderBy: ['queuedAt', 'asc'], limit });

export const devicesOf = (userId: string) =>
  select('pushDevices', {
    where: [['userId', '==', userId]],
    orderBy: ['registeredAt', 'desc'],
    limit: NOTICE_LIMITS.devices,
  });

export const devicesWithToken = (token: string) => select('pushDevices', { where: [['token', '==', token]] });

/** Every coach's sessions, to be read from a cursor on. */
export const sessionsStartingBy = (latest: Instant, limit: number) =>
  select('sessions', { where: [['start', '<=', latest]], orderBy: ['start', 'asc'], limit });
