import { balancePath } from '../../../domain/billing/entries';
import { needsReminder } from '../../../domain/billing/standing';
import { releaseTime } from '../../../domain/quietHours';
import { isReachable } from '../../../domain/seats/rules';
import { billingRefusals } from '../../../i18n/billingNotices';
import { DAY } from '../../../types/basics';
import type { billingCalls } from '../../../types/billing';
import { refusal } from '../../../types/contract';
import { balanceReminder } from '../../../utils/balanceReminder';
import type { Handler } from '../core/callable';
import { notify } from '../core/notify';
import { spend } from '../core/throttle';
import { quietHoursOf } from '../seats/quietHours';
import { needBilling } from './settings';

export const remindOfBalance: Handler<typeof billingCalls.remindOfBalance> = ({ playerId, topic }, { me, transact }) =>
  transact(async (tx) => {
    const player = await tx.needOwn('players', playerId, me.id);
    const [{ currency }, balance, quietHours] = await Promise.all([
      needBilling(tx, me.id),
      tx.get('balances', playerId),
      quietHoursOf(tx, me.id),
    ]);
    if (!balance || !needsReminder(balance, topic, tx.now)) throw refusal(billingRefusals, 'nothingToRemind');
    if (!isReachable(player)) throw refusal(billingRefusals, 'unreachable');
    if ((await spend(tx, `balance/${playerId}/${topic}`, { most: 1, per: DAY })) > 0)
      throw refusal(billingRefusals, 'remindedLately', { name: player.name });

    const notBefore = releaseTime(tx.now, quietHours, me.zone);
    await notify(tx, {
      ...balanceReminder(topic, balance, { currency, zone: me.zone, now: tx.now }),
      to: [{ playerId }],
      topic: 'payment',
      values: { coachName: me.name },
      link: balancePath(playerId),
      notBefore,
      // A held reminder is not sent to someone who has paid in the meantime.
      onlyIf: { collection: 'balances', id: playerId, field: 'owed', equals: balance.owed },
    });
    return { heldUntil: notBefore > tx.now ? notBefore : null };
  });
