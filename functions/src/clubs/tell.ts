import { clubPath, CLUBS_PATH } from '../../../domain/clubs';
import { chunked } from '../../../domain/lists';
import { clubNotices } from '../../../i18n/clubNotices';
import type { Club } from '../../../types/clubs';
import type { Tx } from '../core/context';
import { notify } from '../core/notify';

type News = keyof typeof clubNotices;

/** Keeps each delivery short when a whole club is told. */
const RECIPIENTS_AT_ONCE = 25;

/** News opens the club, unless its reader can no longer see it or has to act elsewhere. */
const OPENS: Partial<Record<News, string>> = {
  rejected: CLUBS_PATH,
  playerRemoved: CLUBS_PATH,
  closed: CLUBS_PATH,
  coachRemoved: '/calendar',
  courtRetired: '/calendar',
};

/** `name` is the person or the court that the news is about. */
export async function tell(tx: Tx, userIds: string[], news: News, club: Club, name = ''): Promise<void> {
  for (const ids of chunked(userIds, RECIPIENTS_AT_ONCE)) {
    await notify(tx, {
      ...clubNotices[news],
      to: ids.map((userId) => ({ userId })),
      topic: 'club',
      values: { club: club.name, name },
      link: OPENS[news] ?? clubPath(club.id),
    });
  }
}
