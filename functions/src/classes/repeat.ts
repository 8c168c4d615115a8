import { seriesSessionsFrom } from '../../../domain/queries/classes';
import { isOutOfSeries, originalDateOf, repeatDraftOf, seriesOfOne, withRepeat } from '../../../domain/repeats';
import { classRefusals } from '../../../i18n/classRefusals';
import type { Zone } from '../../../types/basics';
import type { classesCalls, Series, Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import { resolvePlace, standingChoice } from '../clubs/places';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { saveSessions, withoutClashes } from './booking';
import { outsideClosures } from './closures';
import { seatable } from './references';

/** The class's series, and its sessions from that class on. A single class becomes the first of a series. */
async function seriesFrom(tx: Tx, session: Session, zone: Zone): Promise<[Series, Session[]]> {
  const seriesDate = originalDateOf(session, { zone });
  if (session.seriesId)
    return Promise.all([
      tx.need('series', session.seriesId),
      tx.find(seriesSessionsFrom(session.seriesId, seriesDate)),
    ]);
  const joined = { seriesId: session.id, seriesDate, updatedAt: tx.now };
  tx.update('sessions', session.id, joined);
  // A past class still names players, a court or a club that its coach no longer has.
  const { coachId } = session;
  const playerIds = await seatable(tx, coachId, session.playerIds);
  const place = await resolvePlace(tx, coachId, await standingChoice(tx, coachId, session.place));
  return [seriesOfOne({ ...session, playerIds, place }, zone), [{ ...session, ...joined }]];
}

/** The dates that ending the series canceled must not come to look called off, and earn credits, when its end moves. */
async function markDatesPastEnd(tx: Tx, series: Series): Promise<void> {
  const pastEnd = series.endsBefore ? await tx.find(seriesSessionsFrom(series.id, series.endsBefore)) : [];
  for (const { id } of pastEnd.filter((session) => !session.outOfSeries && isOutOfSeries(session, series)))
    tx.update('sessions', id, { outOfSeries: true });
}

export const changeRepeat: Handler<typeof classesCalls.changeRepeat> = (input, { me, transact }) =>
  transact(async (tx) => {
    const session = await tx.needOwn('sessions', input.sessionId, me.id);
    if (session.status === 'canceled') throw refusal(classRefusals, 'isCanceled');
    const [stored, sessions] = await seriesFrom(tx, session, me.zone);
    const { endsBefore } = input.repeat;
    if (endsBefore && endsBefore <= repeatDraftOf(session, stored, tx.now).date)
      throw refusal(classRefusals, 'noDates');
    await markDatesPastEnd(tx, stored);

    const { series, gained, lost } = withRepeat(stored, sessions, input.repeat, tx.now);
    const open = await outsideClosures(
      tx,
      gained.map(({ after }) => after),
    );
    const wanted = [...lost, ...gained.filter(({ after }) => open.includes(after))];
    const changes = await withoutClashes(tx, wanted, me, input.skipClashes);
    tx.set('series', series);
    await saveSessions(tx, changes);
    return { added: changes.length - lost.length, canceled: lost.length };
  });
