import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { call } from '../../services/call';
import { write } from '../../services/store';
import { DAY, HOUR } from '../../types/basics';
import { mountApp } from './mountApp';

const SLOW = { timeout: 30_000 };

test('availability: tapping a cell saves the week with that hour', async () => {
  const batch = { set: jest.fn() };
  write.mockImplementationOnce(async (changes) => changes(batch));
  await mountApp('elena', '/availability');
  fireEvent.press(await screen.findByLabelText(/^Friday (18:00|6:00 PM)$/, {}, SLOW));
  await waitFor(() =>
    expect(batch.set).toHaveBeenCalledWith('availability', {
      id: 'elena',
      zone: 'Europe/Madrid',
      ranges: ['5 18:00-19:00'],
    }),
  );
});

test('availability: picking a free slot sends a request for it', async () => {
  const start = Math.ceil(Date.now() / DAY) * DAY + 12 * HOUR;
  const openings = { free: [{ start, end: start + HOUR }], classes: [] };
  call.mockImplementation((name) => new Promise((resolve) => name === 'classOpenings' && resolve(openings)));
  await mountApp('joao', '/request-class');
  fireEvent.press(await screen.findByRole('radio', { name: /^\d+:\d\d/ }, SLOW));
  fireEvent.press(await screen.findByLabelText('Send request', {}, SLOW));
  await waitFor(() =>
    expect(call).toHaveBeenCalledWith('requestClass', { playerId: 'player-1', note: '', start, durationMin: 60 }),
  );
});

test('availability: accepting a new class starts at the club of the coach’s next class', async () => {
  await mountApp('carla', '/calendar');
  await screen.findByText('Take attendance', {}, SLOW);
  fireEvent.press(screen.getByLabelText(/^Requests/));
  for (const card of await screen.findAllByText('Accept', {}, SLOW)) fireEvent.press(card);
  expect(await screen.findByRole('radio', { name: 'Club Norte' }, SLOW)).toBeChecked();
});
