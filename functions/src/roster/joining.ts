import { playerPath } from '../../../domain/appPaths';
import { newPlayer } from '../../../domain/players';
import { entriesLeftBy } from '../../../domain/queries/roster';
import { refusals } from '../../../i18n/problems';
import { rosterNotices } from '../../../i18n/rosterNotices';
import { rosterRefusals } from '../../../i18n/rosterRefusals';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { rosterCalls } from '../../../types/roster';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { notify } from '../core/notify';
import { newId } from '../core/store';
import { attach, entryWith } from './attachment';
import { attachToExisting } from './entries';
import { countTry, liveLink, resolveJoinLink } from './joinLinks';

export const readJoinLink: Handler<typeof rosterCalls.readJoinLink> = async ({ token }, call) => {
  const link = await resolveJoinLink(token, call);
  if (link.clubId) return { kind: 'club' };
  if (call.me.role !== 'player') throw refusal(rosterRefusals, 'playersOnly');
  const { coach } = link;
  const entry = await entryWith(call.db, call.me, coach.id);
  const openKind = entry && !entry.archived ? 'joined' : 'coach';
  return {
    kind: link.playerId ? 'personal' : openKind,
    coachName: coach.name,
    username: coach.username,
    photoUrl: coach.photoUrl,
  };
};

async function joinRoster(tx: Tx, account: Account, coach: Account): Promise<void> {
  const current = await entryWith(tx, account, coach.id);
  if (current && !current.archived) return;
  const entry =
    current ??
    (await tx.find(entriesLeftBy(account.id))).find(({ coachId }) => coachId === coach.id) ??
    newPlayer({ id: newId(), coachId: coach.id, name: account.name, joinedAt: tx.now });
  await attach(tx, account, entry, coach);
  await notify(tx, {
    to: [{ userId: coach.id }],
    topic: 'player',
    title: rosterNotices.joinedTitle,
    body: rosterNotices.joinedBody,
    values: { name: account.name },
    link: playerPath(entry.id),
  });
}

async function claimEntry(tx: Tx, account: Account, coach: Account, playerId: string): Promise<void> {
  const { id: userId, name, username, email } = account;
  const entry = await tx.need('players', playerId);
  tx.set('entryClaims', { id: playerId, coachId: coach.id, coachName: coach.name, userId, name, username, email });
  await notify(tx, {
    to: [{ userId: coach.id }],
    topic: 'player',
    title: rosterNotices.claimTitle,
    body: rosterNotices.claimBody,
    values: { name, entry: entry.name },
    link: playerPath(playerId),
  });
}

export const joinCoach: Handler<typeof rosterCalls.joinCoach> = async ({ token }, call) => {
  await countTry(call);
  return call.transact(async (tx) => {
    const { coach, ...link } = await liveLink(tx, token, tx.now);
    if (link.clubId) throw refusal(rosterRefusals, 'deadLink');
    const account = await tx.need('users', call.me.id);
    if (link.playerId) {
      tx.delete('joinLinks', link.id);
      await claimEntry(tx, account, coach, link.playerId);
    } else {
      await joinRoster(tx, account, coach);
    }
    return { waiting: link.playerId !== null };
  });
};

export const answerClaim: Handler<typeof rosterCalls.answerClaim> = ({ playerId, userId, confirm }, call) =>
  call.transact(async (tx) => {
    const claim = await tx.needOwn('entryClaims', playerId, call.me.id);
    if (claim.userId !== userId) throw refusal(refusals, 'notFound');
    if (confirm) await attachToExisting(tx, await tx.need('users', userId), await tx.need('players', playerId), call);
    else tx.delete('entryClaims', playerId);
    await notify(tx, {
      to: [{ userId }],
      topic: 'player',
      title: confirm ? rosterNotices.confirmedTitle : rosterNotices.declinedTitle,
      body: confirm ? rosterNotices.confirmedBody : rosterNotices.declinedBody,
      values: { name: call.me.name },
      link: confirm ? '/calendar' : '/coaches',
    });
  });
