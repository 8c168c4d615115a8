import { newPlayer } from '../../domain/players';
import { fold } from '../../domain/text';
import type { Account } from '../../types/accounts';
import { DAY, type Role } from '../../types/basics';
import { LEVEL_COLOURS, type CoachLink, type Player } from '../../types/roster';
import { cycled, type Academy } from './academy';

export const DEV_PASSWORD = 'padel-1234';

/** Carla's academy is the one that every size describes. Marcos is her colleague, and also coaches Ana. */
export const LOGINS: { username: string; name: string; role: Role }[] = [
  { username: 'carla', name: 'Carla Ruiz', role: 'coach' },
  { username: 'marcos', name: 'Marcos Teixeira', role: 'coach' },
  { username: 'ana', name: 'Ana García', role: 'player' },
  { username: 'joao', name: 'João Muñoz', role: 'player' },
  { username: 'elena', name: 'Elena Vidal', role: 'player' },
  { username: 'ines', name: 'Inês Gonçalves', role: 'player' },
];

const FIRST_NAMES =
  'Álvaro Bruno Lucía Marta Hugo Sofia Tiago Nuria Pablo Beatriz Diego Leonor Iker Rita Sergio Paula Duarte'.split(' ');
const LAST_NAMES =
  'Peña Sá Soler Rey Marín Costa Ferreira Ibáñez Ortega Lopes Navarro Pinto Castro Romero Simões Gil Prieto Matos León'.split(
    ' ',
  );
const LEVEL_NAMES = ['Beginner', 'Intermediate', 'Advanced', 'Competition'];

/** An active account with nothing filled in but what is given. */
export const sampleAccount = (given: Pick<Account, 'id' | 'name' | 'role'> & Partial<Account>): Account => ({
  status: 'active',
  username: given.id,
  email: `${given.id}@example.com`,
  phone: '',
  birthDate: '1990-05-14',
  guardianEmail: null,
  consentAt: null,
  side: null,
  photoUrl: null,
  language: 'en',
  zone: 'Europe/Madrid',
  notifyEmail: true,
  notifyPush: true,
  playerIds: [],
  coachIds: [],
  createdAt: Date.now(),
  firstStepsHidden: true,
  ...given,
});

/** Attaches an account to a roster entry, changing both in place, and returns the player's link to the coach. */
export function attach(account: Account, player: Player, coach: Account): CoachLink {
  Object.assign(player, { userId: account.id, name: account.name, email: account.email, notifyEmail: true });
  account.playerIds.push(player.id);
  account.coachIds.push(coach.id);
  return { id: player.id, userId: account.id, coachId: coach.id, coachName: coach.name, joinedAt: player.joinedAt };
}

/** Adds `<prefix>level-<rank>` and `<prefix>player-<n>`. The first eight players are intermediate. */
function addRoster(academy: Academy, coach: Account, prefix: string, count: number): void {
  const levels = LEVEL_NAMES.map((name, rank) =>
    academy.add('levels', {
      id: academy.id(`${prefix}level-${rank}`),
      coachId: coach.id,
      name,
      rank,
      colour: cycled(LEVEL_COLOURS, rank),
    }),
  );
  for (let index = 0; index < count; index++) {
    const name = [
      cycled(FIRST_NAMES, index),
      academy.pick(LAST_NAMES),
      ...(index >= FIRST_NAMES.length ? [cycled(LAST_NAMES, index)] : []),
    ].join(' ');
    academy.add(
      'players',
      newPlayer({
        id: academy.id(`${prefix}player-${index}`),
        coachId: coach.id,
        name,
        email: `${fold(name).replaceAll(' ', '.')}@example.com`,
        phone: `+34600${111222 + index * 37}`,
        side: cycled(['left', 'right', 'left', 'right', 'both'] as const, index),
        levelId: cycled(levels, Math.max(1, Math.floor(index / 4))).id,
        joinedAt: academy.now - (academy.size.historyWeeks + 1) * 7 * DAY,
      }),
    );
  }
}

export function addPeople(academy: Academy): void {
  for (const { username, name, role } of LOGINS) {
    const { id } = academy.add(
      'users',
      sampleAccount({ id: academy.id(username), name, role, createdAt: academy.now - 800 * DAY }),
    );
    academy.add('usernames', { id, userId: id });
  }
  addRoster(academy, academy.get('users', 'carla'), '', academy.size.players);
  addRoster(academy, academy.get('users', 'marcos'), 'marcos-', 4);

  const attached = [
    ['ana', 'player-0', 'carla'],
    ['joao', 'player-1', 'carla'],
    ['elena', 'player-2', 'carla'],
    ['ines', 'player-5', 'carla'],
    ['ana', 'marcos-player-0', 'marcos'],
  ] as const;
  for (const [username, playerName, coachName] of attached) {
    const [account, player] = [academy.get('users', username), academy.get('players', playerName)];
    Object.assign(account, { phone: player.phone, side: player.side });
    academy.add('coachLinks', attach(account, player, academy.get('users', coachName)));
  }
  Object.assign(academy.get('players', 'player-0'), {
    strengths: 'Deep, patient lob. Reads the back glass early.',
    weaknesses: 'Rushes the bandeja and stays back afterwards.',
  });
}
