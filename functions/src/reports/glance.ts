import { byId } from '../../../domain/lists';
import { paymentsIn } from '../../../domain/queries/billing';
import { coachMarks, coachSessions } from '../../../domain/queries/classes';
import { lapses, monthFigures } from '../../../domain/reports';
import { monthSpan } from '../../../domain/time';
import type { Account } from '../../../types/accounts';
import { DAY, type PlainDate } from '../../../types/basics';
import type { Mark } from '../../../types/classes';
import { REPORT_LIMITS, type MonthGlance, type reportsCalls } from '../../../types/reports';
import { billingSettingsOf } from '../billing/settings';
import type { Handler } from '../core/callable';
import type { Reader } from '../core/store';

async function moneyRecorded(db: Reader, coach: Account, month: PlainDate): Promise<MonthGlance['money']> {
  const { enabled, currency } = await billingSettingsOf(db, coach.id);
  if (!enabled) return null;
  const payments = await db.find(paymentsIn(coach.id, monthSpan(month, coach.zone)));
  return { currency, payments: payments.length, amount: payments.reduce((sum, { amount }) => sum + amount, 0) };
}

/** The coach already knows about those whom they archived. */
async function lapsedPlayers(db: Reader, marks: Mark[]): Promise<MonthGlance['lapsed']> {
  const found = lapses(marks);
  const players = byId(
    await db.getAll(
      'players',
      found.map(({ playerId }) => playerId),
    ),
  );
  return found.flatMap((lapse) => {
    const player = players.get(lapse.playerId);
    return player && !player.archived ? { ...lapse, name: player.name } : [];
  });
}

export const monthGlance: Handler<typeof reportsCalls.monthGlance> = async ({ month, zone }, { me, db, now }) => {
  const span = monthSpan(month, zone);
  const marksEnd = Math.min(span.end, now);
  const [sessions, marks, money] = await Promise.all([
    db.find(coachSessions(me.id, span)),
    span.start < now
      ? db.find(coachMarks(me.id, { start: marksEnd - REPORT_LIMITS.lapsedLookBackDays * DAY, end: marksEnd }))
      : [],
    moneyRecorded(db, me, month),
  ]);
  return { ...monthFigures(sessions, marks, { month, zone, now }), money, lapsed: await lapsedPlayers(db, marks) };
};
