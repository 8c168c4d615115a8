import type { ReactNode } from 'react';
import { isMarked, turnout } from '../../domain/attendance';
import { useRecentMarks } from '../../hooks/useAttendance';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import type { Session } from '../../types/classes';
import { Icon } from '../ui/Icon';
import { Line } from '../ui/Stack';
import { MARK_LOOKS } from './markLooks';

const SHOWN = 4;

/** A participant's last few marks before a class, as ticks and crosses, oldest first. */
export function RecentMarks({ session, playerId }: { session: Session; playerId: string }): ReactNode {
  const t = useT();
  const marks = useRecentMarks(session, playerId).filter(isMarked).slice(0, SHOWN).reverse();
  if (marks.length === 0) return null;
  return (
    <Line gap="none" accessible role="img" aria-label={t(attendanceWords.cameTo, turnout(marks))}>
      {marks.map(({ id, status }) => (
        <Icon key={id} name={MARK_LOOKS[status].icon} tone={MARK_LOOKS[status].tone} size={16} />
      ))}
    </Line>
  );
}
