import type { ReactNode } from 'react';
import { byId, unique } from '../../domain/lists';
import { useRefusedMarks } from '../../hooks/useAttendance';
import { useFormat } from '../../hooks/useFormat';
import { usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { common } from '../../i18n/common';
import { Note } from '../ui/Note';

/** Tells the coach of marks that the server refused, until dismissed. */
export function RefusedMarks(): ReactNode {
  // The roster is read only when there is someone to name.
  return useRefusedMarks().refused.length > 0 && <RefusalNote />;
}

function RefusalNote(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { refused, dismiss } = useRefusedMarks();
  const players = byId(usePlayers().data ?? []);
  const marks = refused.map(
    ({ playerId, title, start }) => `${players.get(playerId)?.name ?? ''} (${title}, ${format.day(start)})`,
  );
  return (
    <Note
      tone="danger"
      text={t(attendanceWords.refused, { marks: unique(marks).join('; ') })}
      action={{ label: t(common.close), run: dismiss }}
    />
  );
}
