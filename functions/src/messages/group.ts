import { blockId, inThread, nextSentAt, threadIdOf } from '../../../domain/threads';
import type { messagesCalls } from '../../../types/messages';
import type { Handler } from '../core/callable';
import { newId } from '../core/store';
import { tieBetween } from './reach';
import { saveThread } from './threads';

export const messageGroup: Handler<typeof messagesCalls.messageGroup> = async (
  { sessionId, text },
  { me, db, now, transact },
) => {
  const session = await db.needOwn('sessions', sessionId, me.id);
  const players = await db.getAll('players', session.playerIds);
  const accounts = await db.getAll(
    'users',
    players.flatMap(({ userId }) => userId ?? []),
  );
  const candidates = accounts.map(async (account) => {
    const [tie, block] = await Promise.all([
      tieBetween(db, me, account, now),
      db.get('blocks', blockId(me.id, account.id)),
    ]);
    return block || typeof tie === 'string' ? [] : [{ account, tie }];
  });
  const reachable = (await Promise.all(candidates)).flat();

  return transact(async (tx) => {
    const sendings = reachable.map(async ({ account, tie }) => {
      const thread = saveThread(tx, await tx.get('threads', threadIdOf(me.id, account.id)), [me, account], tie);
      const sentAt = nextSentAt(tx.now, thread.last ? [thread.last] : []);
      const message = { id: newId(), authorId: me.id, text, sentAt, classTitle: session.title };
      tx.set('messages', message, inThread(thread.id));
    });
    await Promise.all(sendings);
    const missedIds = session.playerIds.filter(
      (id) => !reachable.some(({ account }) => account.playerIds.includes(id)),
    );
    return { count: reachable.length, missedIds };
  });
};
