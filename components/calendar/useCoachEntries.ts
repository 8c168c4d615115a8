import { useNavigation } from '@react-navigation/native';
import { isInPeriod, retiming } from '../../domain/calendar';
import { placeLabel, statusOf } from '../../domain/sessions';
import { dateOf } from '../../domain/time';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { useFormat } from '../../hooks/useFormat';
import { mapLive, type Live } from '../../hooks/useLive';
import { useRequestMarkers, type RequestMarker } from '../../hooks/useRequestMarkers';
import { useRetiming } from '../../hooks/useRetiming';
import { useLevelOf } from '../../hooks/useRoster';
import { useSessions } from '../../hooks/useSessions';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { classEntry, shortPlace, type CalendarEntry } from './entries';

/** A coach's classes in their levels' colours, with the requests that wait for an answer; earliest first. */
export function useCoachEntries(page: CalendarPage): Live<CalendarEntry[]> {
  const t = useT();
  const { zone } = useFormat();
  const navigation = useNavigation();
  const levelOf = useLevelOf();
  const requests = useRequestMarkers();
  const { retime, asDropped } = useRetiming();
  const { period, now } = page;
  const requestFlag = { label: t(calendarWords.request), tone: 'warning' } as const;

  function ofClass(session: Session): CalendarEntry {
    const { playerIds, capacity } = session;
    const level = levelOf(session.levelId);
    const seats = `${playerIds.length}/${capacity}`;
    const seatsInWords = t(calendarWords.seats, { taken: playerIds.length, count: capacity });
    return {
      flag: requests.some(({ sessionId }) => sessionId === session.id) ? requestFlag : undefined,
      ...classEntry(session, page, t),
      colour: level?.colour,
      shortDetail: seats,
      detail: dotted(seats, shortPlace(session)),
      summary: dotted(level?.name, placeLabel(session.place), seatsInWords),
      onMove:
        statusOf(session, now) === 'scheduled'
          ? (place) => retime(session, retiming(session, place, period.first, zone))
          : undefined,
    };
  }

  const ofRequest = ({ id, start, end, playerName }: RequestMarker): CalendarEntry => ({
    ...{ id, start, end },
    title: playerName,
    look: 'dashed',
    flag: requestFlag,
    onPress: () => navigation.navigate('Requests'),
  });

  const askedFor = requests.filter(({ sessionId, start }) => !sessionId && isInPeriod(dateOf(start, zone), period));
  return mapLive(useSessions(period.first, period.days), (sessions) =>
    [...sessions.map(asDropped).map(ofClass), ...askedFor.map(ofRequest)].sort((a, b) => a.start - b.start),
  );
}
