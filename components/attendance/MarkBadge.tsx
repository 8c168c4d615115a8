import type { ReactNode } from 'react';
import { isMarked } from '../../domain/attendance';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import type { Mark } from '../../types/classes';
import { Badge } from '../ui/Badge';
import { MARK_LOOKS } from './markLooks';

export function MarkBadge({ mark }: { mark?: Mark }): ReactNode {
  const t = useT();
  return isMarked(mark) && <Badge label={t(attendanceWords[mark.status])} tone={MARK_LOOKS[mark.status].tone} />;
}
