import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { coachSessions, playerSessions } from '../../../domain/queries/classes';
import { feedWithToken } from '../../../domain/queries/reports';
import { HORIZON_DAYS } from '../../../domain/recurrence';
import type { Account } from '../../../types/accounts';
import { DAY, HOUR } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import { REPORT_LIMITS, type reportsCalls } from '../../../types/reports';
import type { Handler } from '../core/callable';
import type { Context } from '../core/context';
import { randomToken } from '../core/secrets';
import { spend } from '../core/throttle';
import { calendarOf } from './icalendar';

const FETCHES = { most: REPORT_LIMITS.feedFetchesAnHour, per: HOUR };

export const issueCalendarFeed: Handler<typeof reportsCalls.issueCalendarFeed> = (_, { me, settings, transact }) =>
  transact((tx) => {
    const token = randomToken();
    tx.set('calendarFeeds', { id: me.id, token, url: `${settings.functionsOrigin}/calendarFeed/${token}.ics` });
  });

export const revokeCalendarFeed: Handler<typeof reportsCalls.revokeCalendarFeed> = (_, { me, transact }) =>
  transact((tx) => tx.delete('calendarFeeds', me.id));

async function subscriberAt(path: string, { db }: Context): Promise<Account | null> {
  const token = /\/(\w{1,100})\.ics$/.exec(path)?.[1];
  const [feed] = token ? await db.find(feedWithToken(token)) : [];
  const account = feed && (await db.get('users', feed.id));
  return account?.status === 'active' ? account : null;
}

function classesOf({ id, role, playerIds }: Account, { db, now }: Context): Promise<Session[]> {
  const span = { start: now - REPORT_LIMITS.feedWeeksBack * 7 * DAY, end: now + HORIZON_DAYS * DAY };
  return db.find(role === 'coach' ? coachSessions(id, span) : playerSessions(playerIds, span));
}

export async function calendarFeed(request: Request, response: Response, context: Context): Promise<void> {
  response.set({ 'Cache-Control': 'private, no-cache', 'X-Robots-Tag': 'noindex' });
  const account = await subscriberAt(request.path, context);
  if (!account) return void response.sendStatus(404);

  const waitMs = await context.transact((tx) => spend(tx, `calendarFeed/${account.id}`, FETCHES));
  if (waitMs > 0) return void response.set('Retry-After', String(Math.ceil(waitMs / 1000))).sendStatus(429);

  response.type('text/calendar').send(calendarOf(await classesOf(account, context), context.settings.webOrigin));
}
