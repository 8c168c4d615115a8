import { byId, unique } from '../../../domain/lists';
import type { Account } from '../../../types/accounts';
import type { Recipient } from '../../../types/notices';
import type { Player } from '../../../types/roster';
import type { Reader } from '../core/store';

/** A person, and the ways in which they may be told. */
export interface Addressee extends Pick<Account, 'id' | 'language' | 'zone' | 'email'> {
  userId: string | null;
  /** For a player with no account: their coach. */
  guestOf: string | null;
  byEmail: boolean;
  byPush: boolean;
}

const ALL_ON = { notifyEmail: true, notifyPush: true };

function accountHolder(account: Account | undefined, coachSwitches = ALL_ON): Addressee[] {
  if (account?.status !== 'active') return [];
  const { id, language, zone, email } = account;
  const byEmail = account.notifyEmail && coachSwitches.notifyEmail;
  const byPush = account.notifyPush && coachSwitches.notifyPush;
  return [{ id, language, zone, email, userId: id, guestOf: null, byEmail, byPush }];
}

/** Someone with no account is written to in their coach's language and zone. */
function guest({ id, email, notifyEmail }: Player, coach: Account | undefined): Addressee[] {
  if (!coach || coach.status === 'suspended' || !email) return [];
  const { language, zone } = coach;
  return [{ id, language, zone, email, userId: null, guestOf: coach.id, byEmail: notifyEmail, byPush: false }];
}

/** Each person once. Those who have gone, or whose account is not active, are left out. */
export async function addresseesOf(db: Reader, recipients: Recipient[]): Promise<Addressee[]> {
  const userIds = recipients.flatMap((recipient) => ('userId' in recipient ? recipient.userId : []));
  const playerIds = recipients.flatMap((recipient) => ('playerId' in recipient ? recipient.playerId : []));
  const players = await db.getAll('players', unique(playerIds));
  const accounts = byId(
    await db.getAll('users', unique([...userIds, ...players.map(({ userId, coachId }) => userId ?? coachId)])),
  );
  const everyone = [
    ...userIds.flatMap((id) => accountHolder(accounts.get(id))),
    ...players.flatMap((player) =>
      player.userId ? accountHolder(accounts.get(player.userId), player) : guest(player, accounts.get(player.coachId)),
    ),
  ];
  return [...byId(everyone).values()];
}
