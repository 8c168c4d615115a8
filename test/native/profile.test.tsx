import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { call } from '../../services/call';
import { requestNewEmail } from '../../services/ownAccount';
import { mountApp } from './mountApp';

jest.mock('../../services/ownAccount', () => ({
  ...jest.requireActual('../../services/ownAccount'),
  requestNewEmail: jest.fn(async () => {}),
}));

const SLOW = { timeout: 30_000 };

test('a new email address asks for the password, and then for its code', async () => {
  await mountApp('ana', '/profile');
  fireEvent.press(await screen.findByText('ana@example.com', {}, SLOW));
  fireEvent.changeText(await screen.findByLabelText('New email', {}, SLOW), ' Ana@Club.example ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'her password');
  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code', {}, SLOW), '123 456');
  expect(requestNewEmail).toHaveBeenCalledWith('her password', 'ana@club.example');
  await waitFor(() => expect(call).toHaveBeenCalledWith('verifyCode', { purpose: 'newEmail', code: '123456' }), SLOW);
});
