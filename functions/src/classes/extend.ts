import { without } from '../../../domain/lists';
import { seriesToExtend } from '../../../domain/queries/classes';
import { extendSeries } from '../../../domain/recurrence';
import { dateOf } from '../../../domain/time';
import { skippedClassNotice } from '../../../i18n/classRefusals';
import type { Context, Tx } from '../core/context';
import { drain } from '../core/drain';
import { notify } from '../core/notify';
import { created, findClashes, saveSessions } from './booking';
import { outsideClosures } from './closures';

async function extendOne(tx: Tx, seriesId: string): Promise<void> {
  const { series, sessions } = extendSeries(await tx.need('series', seriesId), tx.now);
  const wanted = (await outsideClosures(tx, sessions)).map(created);
  const clashing = await findClashes(tx, wanted);
  tx.set('series', series);
  await saveSessions(tx, without(wanted, clashing), { announce: false });
  for (const { after } of clashing) {
    await notify(tx, {
      ...skippedClassNotice,
      to: [{ userId: series.coachId }],
      topic: 'class',
      values: { title: after.title, when: { dayTime: after.start } },
      link: `/calendar?date=${dateOf(after.start, series.zone)}`,
    });
  }
}

export const extendDueSeries = ({ db, now, transact }: Context): Promise<void> =>
  drain(
    (limit) => db.find(seriesToExtend(now, limit)),
    ({ id }) => transact((tx) => extendOne(tx, id)),
  );
