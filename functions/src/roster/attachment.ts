import { unique, without } from '../../../domain/lists';
import { coachLinksOf, coachLinksTo, joinLinksFor } from '../../../domain/queries/roster';
import { rosterRefusals } from '../../../i18n/rosterRefusals';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import { ROSTER_LIMITS, type CoachLink, type Player } from '../../../types/roster';
import type { Listeners, Tx } from '../core/context';
import { arrayRemove, type Reader } from '../core/store';

type Copied = NonNullable<CoachLink['copied']>;

const copiedFrom = ({ phone, side }: Account): Copied => ({ phone, side });

const detailsOf = (account: Account, last: Copied = { phone: '', side: null }): Partial<Player> => ({
  name: account.name,
  email: account.email,
  birthDate: account.birthDate,
  photoUrl: account.photoUrl,
  ...(account.phone !== last.phone && { phone: account.phone }),
  ...(account.side !== last.side && { side: account.side }),
});

/** An account has at most one roster entry with each coach. */
export const entryWith = async (db: Reader, account: Account, coachId: string): Promise<Player | undefined> =>
  (await db.getAll('players', account.playerIds)).find((player) => player.coachId === coachId);

/** Withdraws an entry's personal link, and any claim that came of one. */
export async function closeToClaims(tx: Tx, { id, coachId }: Player): Promise<void> {
  for (const link of await tx.find(joinLinksFor(coachId, null, id))) tx.delete('joinLinks', link.id);
  tx.delete('entryClaims', id);
}

/** Opens an entry and its history to an account. `replaced` is the entry that it had with this coach, now deleted. */
export async function attach(tx: Tx, given: Account, entry: Player, coach: Account, replaced?: Player): Promise<void> {
  const playerIds = unique([...without(given.playerIds, replaced ? [replaced.id] : []), entry.id]);
  const coachIds = unique([...given.coachIds, coach.id]);
  const limit = ROSTER_LIMITS.coachesAPlayer;
  if (playerIds.length > limit) throw refusal(rosterRefusals, 'tooManyCoaches', { limit });

  const account = { ...given, playerIds, coachIds };
  const player: Player = {
    ...entry,
    ...detailsOf(account),
    userId: account.id,
    formerUserId: null,
    notifyEmail: true,
    archived: false,
  };
  if (replaced) {
    tx.delete('players', replaced.id);
    tx.delete('coachLinks', replaced.id);
  }
  tx.set('players', player);
  tx.update('users', account.id, { playerIds, coachIds });
  tx.set('coachLinks', {
    id: player.id,
    userId: account.id,
    coachId: coach.id,
    coachName: coach.name,
    joinedAt: tx.now,
    copied: copiedFrom(account),
  });
  await closeToClaims(tx, player);
  await tx.emit('playerJoined', { player, account });
}

/** Takes a coach, and the entry that they keep, off an account. */
export function unlink(tx: Tx, { id, userId, coachId }: Pick<CoachLink, 'id' | 'userId' | 'coachId'>): void {
  tx.update('users', userId, { playerIds: arrayRemove(id), coachIds: arrayRemove(coachId) });
  tx.delete('coachLinks', id);
}

/** The entry keeps its name and history, and loses the contact details that were the account's. */
export function detach(tx: Tx, account: Account, player: Player): void {
  unlink(tx, { ...player, userId: account.id });
  tx.update('players', player.id, {
    userId: null,
    email: '',
    phone: account.phone ? '' : player.phone,
    birthDate: null,
    photoUrl: null,
    notifyEmail: false,
  });
}

export const copyAccountDetails: Listeners['accountEdited'] = async ({ account }, tx) => {
  if (account.role === 'coach') {
    const outdated = (await tx.find(coachLinksTo(account.id))).filter(({ coachName }) => coachName !== account.name);
    for (const { id } of outdated) tx.update('coachLinks', id, { coachName: account.name });
    return;
  }
  for (const { id, copied } of await tx.find(coachLinksOf(account.id))) {
    tx.update('players', id, detailsOf(account, copied));
    tx.update('coachLinks', id, { copied: copiedFrom(account) });
  }
};
