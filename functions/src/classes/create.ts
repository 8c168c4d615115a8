import { unique } from '../../../domain/lists';
import { extendSeries, HORIZON_DAYS } from '../../../domain/recurrence';
import { newSession } from '../../../domain/sessions';
import { dateOf, timeOf } from '../../../domain/time';
import { classRefusals } from '../../../i18n/classRefusals';
import { DAY } from '../../../types/basics';
import { CLASS_LIMITS, type classesCalls, type Series, type Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import { resolvePlace } from '../clubs/places';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { newId } from '../core/store';
import { created, saveSessions, withoutClashes } from './booking';
import { outsideClosures } from './closures';
import { checkReferences } from './references';

type SeriesPlan = Omit<Series, 'shiftDays' | 'time' | 'nextDate' | 'extendAt'>;

function startSeries(tx: Tx, plan: SeriesPlan, start: number): Promise<Session[]> {
  if (start < tx.now - HORIZON_DAYS * DAY)
    throw refusal(classRefusals, 'tooLongAgo', { weeks: CLASS_LIMITS.horizonWeeks });
  const first = { shiftDays: 0, time: timeOf(start, plan.zone), nextDate: dateOf(start, plan.zone), extendAt: null };
  const { series, sessions } = extendSeries({ ...plan, ...first }, Math.max(start, tx.now));
  tx.set('series', series);
  return outsideClosures(tx, sessions);
}

export const createClass: Handler<typeof classesCalls.createClass> = (
  { start, repeat, skipClashes, ...input },
  { me, transact },
) =>
  transact(async (tx) => {
    const playerIds = unique(input.playerIds);
    const [place] = await Promise.all([
      resolvePlace(tx, me.id, input.place),
      checkReferences(tx, me.id, playerIds, input.levelId),
    ]);
    const content = { ...input, id: newId(), coachId: me.id, playerIds, place };

    const sessions = repeat
      ? await startSeries(tx, { ...content, ...repeat, zone: me.zone }, start)
      : [newSession({ ...content, start })];
    const changes = await withoutClashes(tx, sessions.map(created), me, skipClashes);
    if (!changes[0]) throw refusal(classRefusals, 'noDates');
    await saveSessions(tx, changes);
    return { sessionId: changes[0].after.id, count: changes.length };
  });
