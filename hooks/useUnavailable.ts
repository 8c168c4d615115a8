import { useState } from 'react';
import { object, string, type AnyObjectSchema } from 'yup';
import { useMe } from '../context/account';
import { toast } from '../context/feedback';
import { blockFault, blockSpan, type BlockEntry } from '../domain/availability';
import { playerSessions } from '../domain/queries/classes';
import { isUpcoming } from '../domain/sessions';
import { dateOf, overlaps } from '../domain/time';
import { availabilityWords as words, hoursWords } from '../i18n/availability';
import { common } from '../i18n/common';
import { currentTime } from '../services/adapters';
import { randomId } from '../services/ids';
import { fetchList, write } from '../services/store';
import type { UnavailableBlock } from '../types/availability';
import { DAY, type Zone } from '../types/basics';
import type { Session } from '../types/classes';
import { field } from '../types/fields';
import { SEAT_LIMITS } from '../types/seats';
import { useAction, type Action } from './useAction';
import { useForm, type Form } from './useForm';
import { useFormat } from './useFormat';
import { useT } from './useT';

const FAULTS = { backwards: hoursWords.backwards, over: words.blockOver, tooLong: words.blockTooLong };
const timeUnlessAllDay = string().when('allDay', { is: false, then: field.time });

const schemaIn = (zone: Zone): AnyObjectSchema =>
  object({
    allDay: field.flag(),
    from: timeUnlessAllDay,
    to: timeUnlessAllDay,
    firstDay: field.date(),
    lastDay: field.date().test((_, { parent, createError }) => {
      const fault = blockFault(blockSpan(parent as BlockEntry, zone), currentTime());
      return !fault || createError({ message: FAULTS[fault] });
    }),
  });

/** Adds a block. `onSaved` gets the player's upcoming classes that it covers. */
export function useBlockForm(onSaved: (covered: Session[]) => void): Form<BlockEntry> {
  const { id: userId, playerIds } = useMe();
  const { zone } = useFormat();
  const [{ id, today }] = useState(() => ({ id: randomId(), today: dateOf(currentTime(), zone) }));

  async function save(entry: BlockEntry): Promise<Session[]> {
    const span = blockSpan(entry, zone);
    await write((batch) => batch.set('unavailable', { id, userId, ...span }));
    const now = currentTime();
    const nearby = await fetchList(
      playerSessions(playerIds, { start: Math.max(now, span.start - DAY), end: span.end }),
    );
    return nearby
      .filter((session) => isUpcoming(session, now) && overlaps(session, span))
      .slice(0, SEAT_LIMITS.dropOuts);
  }

  return useForm<BlockEntry, Session[]>({
    initialValues: { firstDay: today, lastDay: today, allDay: true, from: '16:00', to: '21:00' },
    schema: schemaIn(zone),
    onSubmit: save,
    onSaved,
  });
}

export function useRemoveBlock(): Action<[UnavailableBlock]> {
  const t = useT();
  const restoring = useAction((block: UnavailableBlock) => write((batch) => batch.set('unavailable', block)));
  return useAction(async (block: UnavailableBlock) => {
    await write((batch) => batch.delete('unavailable', block.id));
    toast(t(words.blockRemoved), { action: { label: t(common.undo), run: () => void restoring.run(block) } });
  });
}
