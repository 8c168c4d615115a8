import { editFuture, editOne, editSeries, type ClassEdit } from '../../../domain/classEdits';
import { byId, chunked, unique, without } from '../../../domain/lists';
import { marksOfSessions } from '../../../domain/queries/classes';
import { IN_LIMIT } from '../../../domain/select';
import { freeSeats } from '../../../domain/sessions';
import { classRefusals } from '../../../i18n/classRefusals';
import type { ClassChanges, classesCalls, Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import { resolvePlace } from '../clubs/places';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import type { SessionChange } from '../core/events';
import { refuseDates, saveSessions, withoutClashes } from './booking';
import { thisAndFuture } from './cancel';
import { checkReferences } from './references';

async function checkedEdit(tx: Tx, coachId: string, changes: ClassChanges): Promise<ClassEdit> {
  const { start, place, addPlayerIds = [], removePlayerIds: removed = [], ...fields } = changes;
  const added = unique(addPlayerIds);
  await checkReferences(tx, coachId, added, fields.levelId);
  const newPlace = place !== undefined && { place: await resolvePlace(tx, coachId, place) };
  return { fields: { ...fields, ...newPlace }, start, added, removed };
}

async function editAllFuture(tx: Tx, seriesId: string, edited: Session, edit: ClassEdit): Promise<SessionChange[]> {
  const [stored, sessions] = await Promise.all([tx.need('series', seriesId), thisAndFuture(tx, edited)]);
  const series = editSeries(stored, edited, edit);
  if (series.extendAt !== null && series.playerIds.length > series.capacity) throw refusal(classRefusals, 'classFull');
  tx.set('series', series);
  return sessions.map((before) => ({ before, after: editFuture(before, edited, edit, series.zone) }));
}

/** Marks carry their session's title and start, and go with a player who is taken out of it. */
async function keepMarksInStep(tx: Tx, changes: SessionChange[], removed: string[]): Promise<void> {
  const touched = changes.filter(
    ({ before, after }) => before?.start !== after.start || before.title !== after.title || removed.length > 0,
  );
  const sessions = byId(touched.map(({ after }) => after));
  const marks = await Promise.all(chunked([...sessions.keys()], IN_LIMIT).map((ids) => tx.find(marksOfSessions(ids))));
  for (const mark of marks.flat()) {
    const { playerIds, start, title } = sessions.get(mark.sessionId) as Session;
    if (without(removed, playerIds).includes(mark.playerId)) tx.delete('marks', mark.id);
    else tx.update('marks', mark.id, { start, title });
  }
}

export const updateClass: Handler<typeof classesCalls.updateClass> = (input, { me, transact }) =>
  transact(async (tx) => {
    const session = await tx.needOwn('sessions', input.sessionId, me.id);
    if (session.status === 'canceled') throw refusal(classRefusals, 'isCanceled');
    const edit = await checkedEdit(tx, me.id, input.changes);
    const wanted =
      input.scope === 'future' && session.seriesId
        ? await editAllFuture(tx, session.seriesId, session, edit)
        : [{ before: session, after: editOne(session, edit) }];

    const crowded = wanted.map(({ after }) => after).filter((after) => freeSeats(after) < 0);
    if (crowded.length > 0) throw refuseDates('overCapacity', crowded, me);
    const changes = await withoutClashes(tx, wanted, me, input.skipClashes);
    await keepMarksInStep(tx, changes, edit.removed);
    await saveSessions(tx, changes);
    return { count: changes.length };
  });
