import { unique } from '../../../domain/lists';
import type { noticesCalls } from '../../../types/notices';
import type { Handler } from '../core/callable';
import { arrayUnion } from '../core/store';

export const seeCancellations: Handler<typeof noticesCalls.seeCancellations> = async (
  { noticeIds },
  { me, db, transactAlways },
) => {
  const notices = await db.getAll('notices', noticeIds);
  const mine = notices.filter(({ userId, topic }) => userId === me.id && topic === 'cancellation');
  await transactAlways(async (tx) => {
    for (const session of await tx.getAll('sessions', unique(mine.flatMap(({ sessionIds }) => sessionIds)))) {
      const playerId = session.playerIds.find((id) => me.playerIds.includes(id));
      if (playerId && session.status === 'canceled')
        tx.update('sessions', session.id, { cancelSeenBy: arrayUnion(playerId) });
    }
  });
};
