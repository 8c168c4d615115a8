import { useState } from 'react';
import { toast } from '../context/feedback';
import type { Timing } from '../domain/calendar';
import { newSession } from '../domain/sessions';
import { calendarWords } from '../i18n/calendar';
import { editorWords } from '../i18n/classEditor';
import { common } from '../i18n/common';
import { requireConnection } from '../services/connection';
import type { Session } from '../types/classes';
import { useAction } from './useAction';
import { useCall } from './useCall';
import { useFormat } from './useFormat';
import { useAskScope, useChangeClass } from './useSeriesQuestions';
import { useT } from './useT';

interface Retiming {
  retime(session: Session, changes: Partial<Timing>): unknown;
  /** A class stays where it was dropped until the server's next word on it. */
  asDropped(session: Session): Session;
}

/** Moves or stretches a class from the calendar. */
export function useRetiming(): Retiming {
  const t = useT();
  const format = useFormat();
  const askScope = useAskScope();
  const changeClass = useChangeClass();
  const undo = useCall('updateClass');
  const [dropped, setDropped] = useState<Session>();
  const putBack = (): void => setDropped(undefined);

  const { run } = useAction(
    async (session: Session, changes: Partial<Timing>) => {
      requireConnection();
      const retimed = newSession({ ...session, ...changes });
      setDropped(retimed);
      const scope = await askScope(session);
      if (!scope) return putBack();
      const result = await changeClass(session, scope, changes);
      if (scope === 'future') return toast(t(editorWords.updated, result));

      const { id: sessionId, start, durationMin } = session;
      toast(t(calendarWords.retimed, { day: format.day(retimed.start), times: format.timeRange(retimed) }), {
        action: {
          label: t(common.undo),
          run: () => void undo.run({ sessionId, scope, changes: { start, durationMin }, skipClashes: false }),
        },
      });
    },
    { rollback: putBack },
  );

  return {
    retime: run,
    asDropped: (session) => (dropped?.id === session.id && dropped.revision === session.revision ? dropped : session),
  };
}
