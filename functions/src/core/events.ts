import type { Account } from '../../../types/accounts';
import type { Session } from '../../../types/classes';
import type { Player } from '../../../types/roster';

export interface SessionChange {
  before: Session | null;
  after: Session;
}

/** What one subject tells the others. Listeners run in the emitter's transaction, so all of it happens or none. */
export interface Events {
  /** An account has become active for the first time. */
  accountActivated: { account: Account };
  /** Its owner changed their name, email, phone, side, photo or zone. */
  accountEdited: { account: Account };
  /** An account has been attached to a roster entry. */
  playerJoined: { player: Player; account: Account };
  /** A roster entry takes no more classes: it was archived, or its account left or was deleted. */
  playerLeft: { player: Player };
  levelDeleted: { coachId: string; levelId: string; replacementId: string | null };
  /** One action's changes. With `announce` off, the emitter tells the players itself, or nobody needs telling. */
  sessionsChanged: { changes: SessionChange[]; announce: boolean };
}
