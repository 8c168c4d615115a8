import { newMembership, placeAt, staffOf } from '../../domain/clubs';
import { newSession } from '../../domain/sessions';
import { fold } from '../../domain/text';
import { addDays, datesFrom, instantAt, wallTimeAt } from '../../domain/time';
import type { Account } from '../../types/accounts';
import { DAY, HOUR } from '../../types/basics';
import type { Club } from '../../types/clubs';
import { cycled, type Academy } from './academy';
import { sampleAccount } from './people';

const COLLEAGUES = [
  'Nuno Faria',
  'Irene Sanz',
  'Teo Blanco',
  'Vera Dias',
  'Raúl Vega',
  'Clara Font',
  'Rui Melo',
  'Lola Cruz',
];
const BOOKED_HOURS = [9, 10.5, 16, 17.5, 19, 20.5];
/** Carla takes the first two courts, and Marcos the third. */
const COURTS_OF_CARLA = 2;

function addColleague(academy: Academy, name: string): Account {
  const id = academy.id(fold(name).replace(' ', ''));
  academy.add('usernames', { id, userId: id });
  return academy.add('users', sampleAccount({ id, name, role: 'coach', createdAt: academy.now - 400 * DAY }));
}

/** Keeps a colleague's court busy from a week ago to a week ahead. */
function addBookings(academy: Academy, club: Club, coach: Account, courtIndex: number): void {
  for (const [day, date] of datesFrom(addDays(academy.today, -7), 15).entries()) {
    for (const [slot, hour] of BOOKED_HOURS.entries()) {
      if ((day + slot + courtIndex) % 4 === 0) continue;
      const id = `${coach.id}-${day}-${slot}`;
      const start = instantAt(date, wallTimeAt(hour * 60 + (courtIndex % 2) * 30), academy.zone);
      const place = placeAt(club, club.courts[courtIndex]);
      const durationMin = cycled([60, 90], slot + courtIndex);
      academy.add('sessions', newSession({ id, coachId: coach.id, title: 'Group', start, durationMin, place }));
    }
  }
}

/** Adds `club`, which Carla owns. Marcos coaches there, Ana and João play there, and Elena has asked to join. */
export function addClubs(academy: Academy): void {
  const isLarge = academy.sizeName === 'large';
  const account = (username: string): Account => academy.get('users', username);
  const colleagues = COLLEAGUES.slice(0, isLarge ? 8 : 1).map((name) => addColleague(academy, name));
  const coaches = [account('carla'), account('marcos'), ...colleagues];
  const players = [account('ana'), account('joao')];
  const club = academy.add('clubs', {
    id: academy.id('club'),
    ownerId: academy.id('carla'),
    name: 'Club Norte',
    courts: Array.from({ length: isLarge ? 12 : 4 }, (_, index) => ({
      id: academy.id(`court-${index + 1}`),
      name: `Court ${index + 1}`,
      retired: false,
    })),
    ...staffOf(coaches),
    playerCount: players.length,
    requestCount: 1,
  });

  for (const member of [...coaches, ...players])
    academy.add('clubMembers', newMembership(club, member, { status: 'member', askedAt: member.createdAt }));
  academy.add(
    'clubMembers',
    newMembership(club, account('elena'), { status: 'requested', askedAt: academy.now - HOUR }),
  );

  const seriesIds = academy.all('series').map(({ id }) => id);
  const placeOf = (seriesId: string | null) =>
    placeAt(club, club.courts[seriesId ? seriesIds.indexOf(seriesId) % COURTS_OF_CARLA : 1]);
  for (const series of academy.all('series')) series.place = placeOf(series.id);
  for (const session of academy.all('sessions'))
    session.place =
      session.coachId === club.ownerId ? placeOf(session.seriesId) : placeAt(club, club.courts[COURTS_OF_CARLA]);
  colleagues.forEach((coach, index) => addBookings(academy, club, coach, COURTS_OF_CARLA + 1 + index));
}
