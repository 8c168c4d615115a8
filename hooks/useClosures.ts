import { useState } from 'react';
import { object } from 'yup';
import { useMe } from '../context/account';
import { closableSpan, MIDNIGHT, type RangeDraft } from '../domain/closures';
import { closuresAfter, coachSessions } from '../domain/queries/classes';
import { isClosedBy } from '../domain/sessions';
import { dateOf, instantAt, timeOf } from '../domain/time';
import { currentTime } from '../services/adapters';
import { call } from '../services/call';
import type { Span } from '../types/basics';
import { CLASS_LIMITS, type Closure, type Session } from '../types/classes';
import { field } from '../types/fields';
import { useForm, type Form } from './useForm';
import { useFormat } from './useFormat';
import { mapLive, useLiveList, type Live } from './useLive';
import { useNow } from './useNow';

export type ClosureDraft = RangeDraft & Pick<Closure, 'clubId' | 'reason'>;

/** The coach's closed ranges that have not ended, earliest first. */
export function useCurrentClosures(): Live<Closure[]> {
  const { zone } = useFormat();
  const now = useNow();
  const closures = useLiveList(closuresAfter(useMe().id, instantAt(dateOf(now, zone), MIDNIGHT, zone)));
  return mapLive(closures, (all) => all.filter(({ end }) => end > now).sort((a, b) => a.start - b.start));
}

/** It starts as the rest of today, since rain leaves the least time for a form. */
export function useClosureForm(onSaved: (canceled: { count: number }) => void): Form<ClosureDraft> {
  const { zone } = useFormat();
  const [openedAt] = useState(currentTime);
  const today = dateOf(openedAt, zone);
  return useForm<ClosureDraft, { count: number }>({
    initialValues: {
      firstDay: today,
      lastDay: today,
      wholeDays: false,
      from: timeOf(openedAt, zone),
      until: MIDNIGHT,
      clubId: null,
      reason: '',
    },
    schema: object({
      firstDay: field.date(),
      lastDay: field.date().test((_, { parent }) => closableSpan(parent as RangeDraft, zone) !== null),
      reason: field.text(CLASS_LIMITS.reason),
    }),
    onSubmit: ({ clubId, reason, ...range }) =>
      call('cancelRange', { ...(closableSpan(range, zone) as Span), clubId, reason }),
    onSaved,
  });
}

/** The classes that closing a range would cancel. */
export function useClassesToCancel(span: Span | null, clubId: string | null): Live<Session[]> {
  const { id } = useMe();
  return mapLive(useLiveList(span && coachSessions(id, span)), (sessions) =>
    sessions.filter((session) => span && session.status === 'scheduled' && isClosedBy(session, { ...span, clubId })),
  );
}
