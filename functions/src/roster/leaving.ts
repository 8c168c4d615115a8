import { playerPath } from '../../../domain/appPaths';
import { byId, chunked } from '../../../domain/lists';
import { newPlayer } from '../../../domain/players';
import { coachLinksTo, entriesLeftBy } from '../../../domain/queries/roster';
import { refusals } from '../../../i18n/problems';
import { rosterNotices } from '../../../i18n/rosterNotices';
import { translator } from '../../../i18n/translate';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { Player, rosterCalls } from '../../../types/roster';
import type { Handler } from '../core/callable';
import type { Context, Tx } from '../core/context';
import { notify } from '../core/notify';
import { detach, unlink } from './attachment';

const LINKS_AT_ONCE = 200;

export const leaveCoach: Handler<typeof rosterCalls.leaveCoach> = ({ playerId }, { me, transact }) =>
  transact(async (tx) => {
    const [player, claim] = await Promise.all([tx.need('players', playerId), tx.get('entryClaims', playerId)]);
    if (claim?.userId === me.id) return tx.delete('entryClaims', playerId);
    if (player.userId !== me.id) throw refusal(refusals, 'notFound');

    detach(tx, me, player);
    tx.update('players', playerId, { archived: true, formerUserId: me.id });
    await tx.emit('playerLeft', { player });
    await notify(tx, {
      to: [{ userId: player.coachId }],
      topic: 'player',
      title: rosterNotices.leftTitle,
      body: rosterNotices.leftBody,
      values: { name: player.name },
      link: playerPath(playerId),
    });
  });

async function anonymise(tx: Tx, player: Player): Promise<void> {
  const { id, coachId, joinedAt, levelId, lastEvaluatedAt } = player;
  const coach = await tx.get('users', coachId);
  const name = translator(coach?.language ?? 'en')(rosterNotices.deletedPlayer);
  tx.set('players', newPlayer({ id, coachId, name, joinedAt, levelId, lastEvaluatedAt, archived: true }));
  tx.delete('coachLinks', id);
  await tx.emit('playerLeft', { player });
}

/** The account keeps its `playerIds`, by which the other subjects then find what to erase. */
async function anonymiseEntries(account: Account, { db, transactAlways }: Context): Promise<void> {
  const [held, left] = await Promise.all([db.getAll('players', account.playerIds), db.find(entriesLeftBy(account.id))]);
  for (const player of [...held.filter(({ userId }) => userId === account.id), ...left])
    await transactAlways((tx) => anonymise(tx, player));
}

async function releasePlayers(coach: Account, { db, transactAlways }: Context): Promise<void> {
  for (const links of chunked(await db.find(coachLinksTo(coach.id)), LINKS_AT_ONCE)) {
    const userIds = links.map(({ userId }) => userId);
    await transactAlways(async (tx) => {
      const accounts = byId(await tx.getAll('users', userIds));
      for (const link of links) if (accounts.has(link.userId)) unlink(tx, link);
    });
  }
}

export const leaveEveryRoster = (account: Account, context: Context): Promise<void> =>
  account.role === 'coach' ? releasePlayers(account, context) : anonymiseEntries(account, context);
