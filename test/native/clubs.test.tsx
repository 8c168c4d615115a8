import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { bookingsSeenBy, tallyHours } from '../../domain/clubs';
import { coachSessions } from '../../domain/queries/classes';
import { monthFigures } from '../../domain/reports';
import { selectFrom } from '../../domain/select';
import { monthSpan } from '../../domain/time';
import { call } from '../../services/call';
import { mountApp } from './mountApp';
import { academy } from './sampleStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const PATIENTLY = { timeout: 10_000 };
const club = academy.get('clubs', 'club');
const sessions = academy.all('sessions');

const ANSWERS = {
  courtBookings: (span) => bookingsSeenBy('carla', club, sessions, span),
  clubHours: () => tallyHours(club, sessions, []),
  exportClubHours: () => ({ name: 'hours.xlsx', mimeType: 'application/zip', base64: 'UEs=' }),
  monthGlance: ({ month, zone }) => ({
    ...monthFigures(selectFrom(sessions, coachSessions('carla', monthSpan(month, zone))), academy.all('marks'), {
      month,
      zone,
      now: academy.now,
    }),
    money: { amount: 4550, currency: 'EUR', payments: 1 },
    lapsed: [{ playerId: 'player-0', name: 'Ana García', lastCame: academy.now }],
  }),
};

const shown = (text) => screen.findByText(text, {}, PATIENTLY);

describe('clubs', () => {
  beforeEach(() => call.mockImplementation(async (name, input) => ANSWERS[name]?.(input) ?? new Promise(() => {})));

  test('the grid names a colleague on their court, and opens the coach’s own class', async () => {
    await mountApp('carla', '/clubs/club/grid');
    await screen.findAllByLabelText(/^Nuno Faria, Court 4/, {}, PATIENTLY);
    expect(screen.queryByText('Group')).toBeNull();

    call.mockImplementationOnce(async (_, { start, end }) =>
      bookingsSeenBy('carla', club, [{ ...academy.get('sessions', 'class-next'), start, end }], { start, end }),
    );
    fireEvent.press(screen.getByLabelText('Next day'));
    fireEvent.press(await screen.findByLabelText(/^Volley clinic, Court 2/, {}, PATIENTLY));
    expect(await shown('João Muñoz')).toBeTruthy();
  });

  test('a club’s hours show by court, and their file goes to the share sheet', async () => {
    await mountApp('carla', '/clubs/club/hours');
    fireEvent.press(await shown('By court'));
    await shown('Court 4');
    fireEvent.press(screen.getByLabelText('Export'));
    await waitFor(
      () => expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining('hours.xlsx'), expect.anything()),
      PATIENTLY,
    );
  });

  test('a month at a glance shows its figures', async () => {
    await mountApp('carla', '/month');
    for (const text of ['Seats filled', '€45.50', 'Ana García']) expect(await shown(text)).toBeTruthy();
  });
});
