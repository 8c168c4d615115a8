import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { mountApp } from './mountApp';
import { write } from './sampleStore';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const SLOW = { timeout: 10_000 };
const PUSH = {
  id: 'push',
  title: 'Ana García',
  body: 'About the lob',
  link: '/messages/ana_carla?messageId=message-5',
  threadId: 'ana_carla',
  messageId: 'message-5',
};

let receive;
const push = {
  register: async () => 'token',
  onReceive(listener) {
    receive = listener;
    return () => {};
  },
  onOpen: () => () => {},
};

const highlighted = async () =>
  (await screen.findAllByLabelText('Ana García', {}, SLOW)).filter(({ props }) => props['aria-current']);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a device notification that launched the app opens its message when the screens are ready', async () => {
  const response = { notification: { request: { content: { data: { push: PUSH } } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  await mountApp('carla', '/', { push });
  expect((await highlighted())[0]).toHaveTextContent(/I keep staying back/);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the app asks and registers, then shows a push on the device in the background and as a banner in use', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await mountApp('carla', '/', { push });
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1), SLOW);
  await waitFor(() => expect(write).toHaveBeenCalled(), SLOW);
  const set = jest.fn();
  write.mock.calls[0][0]({ set });
  expect(set).toHaveBeenCalledWith('pushDevices', expect.objectContaining({ userId: 'carla', token: 'token' }));

  AppState.currentState = 'background';
  receive(PUSH);
  AppState.currentState = 'active';
  receive({ ...PUSH, id: 'second', body: 'About the wall' });
  fireEvent.press(await screen.findByText('About the wall', {}, SLOW));
  expect(await highlighted()).toHaveLength(1);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ content: { body: 'About the lob' } }]]);
});

test('a denied permission shows a hint that opens the phone’s settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await mountApp('ana', '/more', { push });
  fireEvent.press(await screen.findByText('Alerts are blocked', {}, SLOW));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});
