import { placeLabel } from '../../domain/sessions';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { mapLive, type Live } from '../../hooks/useLive';
import { useSessions } from '../../hooks/useSessions';
import { useT } from '../../hooks/useT';
import { dotted } from '../../utils/labels';
import { useCoachOf } from '../classes/useCoachOf';
import { classEntry, shortPlace, type CalendarEntry } from './entries';

/** A player's classes, in a colour for each coach; earliest first. */
export function usePlayerEntries(page: CalendarPage): Live<CalendarEntry[]> {
  const t = useT();
  const coachOf = useCoachOf();
  return mapLive(useSessions(page.period.first, page.period.days), (sessions) =>
    sessions.map((session) => {
      const coach = coachOf(session);
      return {
        ...classEntry(session, page, t),
        colour: coach?.colour,
        shortDetail: shortPlace(session),
        detail: dotted(placeLabel(session.place), coach?.name),
        summary: dotted(coach?.name, placeLabel(session.place)),
      };
    }),
  );
}
