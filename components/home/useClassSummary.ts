import { useMe } from '../../context/account';
import { placeLabel } from '../../domain/sessions';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import type { Session } from '../../types/classes';
import { useCoachOf } from '../classes/useCoachOf';

/** "Net play with Carla Ruiz", over "Club Norte, Court 2". An only coach goes unnamed. */
export function useClassSummary(): (session: Session) => string {
  const t = useT();
  const coachOf = useCoachOf();
  const hasSeveralCoaches = useMe().coachIds.length > 1;
  return (session) => {
    const { title, place } = session;
    const coach = hasSeveralCoaches && coachOf(session)?.name;
    const what = coach ? t(calendarWords.withCoach, { title, coach }) : title;
    return place ? `${what}\n${placeLabel(place)}` : what;
  };
}
