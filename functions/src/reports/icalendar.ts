import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { classPath } from '../../../domain/appPaths';
import { placeLabel } from '../../../domain/sessions';
import type { Session } from '../../../types/classes';

const REFRESH_SECONDS = 3600;

/** Classes as iCalendar text, with no participants. The same classes always give the same text. */
export const calendarOf = (sessions: Session[], webOrigin: string): string =>
  new ICalCalendar({
    name: 'Canasto',
    prodId: { company: 'Canasto', product: 'Classes' },
    ttl: REFRESH_SECONDS,
    events: sessions.map((session) => ({
      id: `${session.id}@canasto`,
      sequence: session.revision,
      stamp: new Date(session.updatedAt),
      start: new Date(session.start),
      end: new Date(session.end),
      summary: session.title,
      location: placeLabel(session.place) || null,
      status: session.status === 'canceled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      url: webOrigin + classPath(session.id),
    })),
  }).toString();
