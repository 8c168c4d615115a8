import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { CrashBoundary } from '../../components/accounts/CrashBoundary';
import { sampleAccount } from '../../dev/sample/people';
import { plugIn } from '../../services/adapters';
import { call } from '../../services/call';
import { createCrashReporter } from '../../services/crashlytics';
import { mountApp } from './mountApp';
import { academy } from './sampleStore';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const shown = (words) => screen.findByText(words, {}, { timeout: 10_000 });
const tap = async (words) => fireEvent.press(await shown(words));

function mountAs(status, more = {}) {
  academy.add('users', sampleAccount({ id: status, name: 'Leo Rey', role: 'player', status, ...more }));
  return mountApp(status);
}

test.each([
  ['Forgot password', /choose a new password/],
  ['Forgot username', /send you your username/],
])('the sign-in screen leads to %s', async (link, words) => {
  await mountApp(null);
  await tap(link);
  expect(await shown(words)).toBeOnTheScreen();
});

test('signing up goes step by step, and asks a child for a guardian', async () => {
  await mountApp(null);
  await tap('Sign up');
  await tap('Player');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Leo Rey');
  fireEvent(screen.getByLabelText('Birth date'), 'change', `${new Date().getFullYear() - 12}-06-15`);
  await tap('Continue');
  await shown('Enter the address of a parent or guardian.');
  fireEvent.changeText(screen.getByLabelText('Guardian’s email'), 'mum@example.com');
  await tap('Continue');
  expect(await shown('Step 3 of 3')).toBeOnTheScreen();
});

test('a code from the phone’s autofill is checked without a tap', async () => {
  await mountAs('pending_verification');
  await shown('Check your email');
  const field = screen.getByLabelText('6-digit code');
  expect(field).toHaveProp('autoComplete', 'one-time-code');
  fireEvent.changeText(field, '482 913');
  await waitFor(() => expect(call).toHaveBeenCalledWith('verifyCode', { purpose: 'email', code: '482913' }));
});

test.each([
  ['pending_consent', 'Waiting for your guardian'],
  ['suspended', 'Your account is suspended'],
  ['closing', 'This account is being deleted'],
])('an account that is %s sees its own screen and no tabs', async (status, title) => {
  await mountAs(status, { guardianEmail: 'mum@example.com' });
  expect(await shown(title)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a login with no account is asked to finish signing up', async () => {
  await mountApp('nobody');
  expect(await shown('Finish signing up')).toBeOnTheScreen();
});

test('a crash goes to Crashlytics, and the screen offers support and another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Broken');
  let broken = true;
  function Fragile() {
    if (broken) throw error;
    return <Text>Mended</Text>;
  }
  plugIn({
    settings: { firebase: {}, supportUrl: 'mailto:help@example.com' },
    clock: Date,
    crashes: createCrashReporter(),
  });
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  logged.mockRestore();
  expect(recordError).toHaveBeenCalledWith('crashlytics', error);

  await tap('Support');
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
  broken = false;
  await tap('Try again');
  expect(await shown('Mended')).toBeOnTheScreen();
});
