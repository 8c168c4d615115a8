import { courtIn, placeAt } from '../../../domain/clubs';
import { unique, without } from '../../../domain/lists';
import { courtSessionsFrom, seriesOnCourt } from '../../../domain/queries/clubs';
import { isUpcoming } from '../../../domain/sessions';
import { fold } from '../../../domain/text';
import { clubRefusals } from '../../../i18n/clubNotices';
import { refusals } from '../../../i18n/problems';
import { CLUB_LIMITS, type Club, type clubsCalls, type Court } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { newId } from '../core/store';
import { needOwnedClub } from './access';
import { tell } from './tell';

export const newCourt = (name: string): Court => ({ id: newId(), name, retired: false });

function needCourt(club: Club, courtId: string): Court {
  const court = courtIn(club, courtId);
  if (!court) throw refusal(refusals, 'notFound');
  return court;
}

function changeCourt(tx: Tx, club: Club, courtId: string, changes: Partial<Court>): void {
  const changed = { ...needCourt(club, courtId), ...changes };
  tx.update('clubs', club.id, { courts: club.courts.map((court) => (court.id === courtId ? changed : court)) });
}

export const saveCourt: Handler<typeof clubsCalls.saveCourt> = ({ clubId, courtId, name }, { me, transact }) =>
  transact(async (tx) => {
    const club = await needOwnedClub(tx, clubId, me.id);
    const namesake = club.courts.find((court) => court.id !== courtId && fold(court.name) === fold(name));
    if (namesake) throw refusal(clubRefusals, 'courtNameTaken', { name: namesake.name });
    if (courtId) return changeCourt(tx, club, courtId, { name });

    const limit = CLUB_LIMITS.courts;
    if (club.courts.length >= limit) throw refusal(clubRefusals, 'tooManyCourts', { limit });
    tx.update('clubs', clubId, { courts: [...club.courts, newCourt(name)] });
  });

/** Booked classes stay for their coaches to move. Series add their later dates at the club, with no court. */
async function retire(tx: Tx, club: Club, court: Court): Promise<void> {
  changeCourt(tx, club, court.id, { retired: true });
  const upcoming = (await tx.find(courtSessionsFrom(court.id, tx.now))).filter((one) => isUpcoming(one, tx.now));
  await tell(tx, unique(upcoming.map(({ coachId }) => coachId)), 'courtRetired', club, court.name);
}

export const removeCourt: Handler<typeof clubsCalls.removeCourt> = ({ clubId, courtId }, { me, transact }) =>
  transact(async (tx) => {
    const club = await needOwnedClub(tx, clubId, me.id);
    const court = needCourt(club, courtId);
    const [[anyClass], series] = await Promise.all([
      tx.find(courtSessionsFrom(courtId, 0, 1)),
      tx.find(seriesOnCourt(courtId)),
    ]);
    for (const { id } of series) tx.update('series', id, { place: placeAt(club) });
    if (anyClass) await retire(tx, club, court);
    else tx.update('clubs', clubId, { courts: without(club.courts, [court]) });
  });

export const reopenCourt: Handler<typeof clubsCalls.reopenCourt> = ({ clubId, courtId }, { me, transact }) =>
  transact(async (tx) => changeCourt(tx, await needOwnedClub(tx, clubId, me.id), courtId, { retired: false }));
