import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { call } from '../../services/call';
import { mountApp } from './mountApp';
import { academy } from './sampleStore';

const PATIENT = { timeout: 10_000 };
const tap = async (words) => void fireEvent.press(await screen.findByText(words, {}, PATIENT));
const answering = (answers) =>
  call.mockImplementation((name) => (name in answers ? Promise.resolve(answers[name]) : new Promise(() => {})));
const called = (name, input) =>
  waitFor(() => expect(call).toHaveBeenCalledWith(name, expect.objectContaining(input)), PATIENT);

test('a player is told that a late drop-out counts as absent before confirming it', async () => {
  answering({ previewDropOut: { late: [{ start: academy.get('sessions', 'class-next').start, cutOffHours: 48 }] } });
  await mountApp('ana', '/classes/class-next');
  await tap('I can’t come');
  await screen.findByText(/less than 48 h away, so it counts as absent/, {}, PATIENT);
  await tap('Free the seat');
  await called('dropOut', { sessionIds: ['class-next'], lateCount: 1 });
});

test('a coach adds a player to the suggested batch', async () => {
  const candidates = [
    { playerId: 'first', name: 'Nuria Waits', reasons: ['waiting', 'free'] },
    { playerId: 'second', name: 'Pablo Spare', reasons: ['otherLevel'] },
  ];
  answering({ planInvitations: { room: 2, arrivesAt: academy.now, expiresAt: academy.now, candidates, skipped: [] } });
  await mountApp('carla', '/classes/class-next/fill');
  await screen.findByText('Waiting · Free then', {}, PATIENT);
  await tap('Pablo Spare');
  await tap('Invite 2 players');
  await called('sendInvitations', { playerIds: ['first', 'second'] });
});

test('a price typed with a comma reaches the server as cents', async () => {
  await mountApp('carla', '/balances/player-0');
  await tap('Sell a pack');
  fireEvent.changeText(await screen.findByLabelText('Price'), '145,50');
  await tap('Save');
  await called('sellPack', { playerId: 'player-0', amount: 14_550, classes: 10, lastDay: null, paid: true });
});
