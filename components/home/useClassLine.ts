import { placeLabel } from '../../domain/sessions';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { useCoachOf } from '../classes/useCoachOf';

/** "Net play with Carla Ruiz · Club Norte, Court 2" */
export function useClassLine(): (session: Session) => string {
  const t = useT();
  const coachOf = useCoachOf();
  return (session) => {
    const { title, place } = session;
    const coach = coachOf(session)?.name;
    return dotted(coach ? t(calendarWords.withCoach, { title, coach }) : title, placeLabel(place));
  };
}
