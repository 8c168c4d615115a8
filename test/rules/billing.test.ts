import { balancesOf, balancesOfEntries, ledgerOf, paymentsIn } from '../../domain/queries/billing';
import { USUAL_BILLING } from '../../types/billing';
import { get, given, list, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const ABOUT_ANA = { coachId: 'coach', playerId: 'entry' };

test('neither the player nor the coach can write a balance', async () => {
  const balance = { ...ABOUT_ANA, owed: 6000 };
  expect(await whoMay(get('balances/entry'))).toEqual(['coach', 'player', 'otherCoach', 'stranger']);
  await given({ 'balances/entry': balance });
  expect(await whoMay(get('balances/entry'))).toEqual(['coach', 'player']);
  expect(await whoMay(list(balancesOf('coach')))).toEqual(['coach']);
  expect(await whoMay(list(balancesOfEntries(['entry'])))).toEqual(['player']);
  expect(await whoMay(list(balancesOfEntries(['entry', 'another'])))).toEqual([]);
  expect(await whoMay(update('balances/entry', { owed: 0 }))).toEqual([]);
  expect(await whoMayWrite('balances/entry', balance)).toEqual([]);
});

test('a ledger is read by the coach and that player, and written by nobody', async () => {
  const payment = { ...ABOUT_ANA, kind: 'payment', amount: 6000, at: 5 };
  await given({ 'ledger/one': payment });
  expect(await whoMay(get('ledger/one'))).toEqual(['coach', 'player']);
  expect(await whoMay(list(ledgerOf('coach', 'entry', 0, 20)))).toEqual(['coach', 'player']);
  expect(await whoMay(list(ledgerOf('coach', 'another', 0, 20)))).toEqual(['coach']);
  expect(await whoMay(list(paymentsIn('coach', { start: 0, end: 9 })))).toEqual(['coach']);
  expect(await whoMayWrite('ledger/one', payment)).toEqual([]);
});

test('the settings are read by the coach and their players, and written by nobody', async () => {
  expect(await whoMay(get('billingSettings/coach'))).toEqual(['coach', 'player']);
  await given({ 'billingSettings/coach': USUAL_BILLING });
  expect(await whoMay(list({ collection: 'billingSettings' }))).toEqual([]);
  expect(await whoMayWrite('billingSettings/coach', { ...USUAL_BILLING, enabled: true })).toEqual([]);
});

test("recounts are the server's alone", async () => {
  await given({ 'recounts/one': ABOUT_ANA });
  expect(await whoMay(get('recounts/one'))).toEqual([]);
  expect(await whoMayWrite('recounts/one', ABOUT_ANA)).toEqual([]);
});
