import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Appearance, AppState, Platform } from 'react-native';
import { Surface } from '../../components/shell/Surface';
import { Sheet } from '../../components/ui/Sheet';
import { WhenBox } from '../../components/ui/WhenBox';
import { askFirst } from '../../context/feedback';
import { plugIn } from '../../services/adapters';
import { connectionStore, isOnline, watchNetwork } from '../../services/connection';
import { savePreferences } from '../../services/preferences';

const isIos = Platform.OS === 'ios';
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeAll(() => plugIn({ settings: {}, clock: { now: () => Date.parse('2027-02-10T12:00') } }));

describe('modals, which take turns on iOS alone', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    screen.unmount();
    await pass(1000);
    jest.useRealTimers();
  });

  test('an answer comes once its question has gone, since it may close the sheet underneath', async () => {
    render(<Surface />);
    const answered = jest.fn();
    act(() => void askFirst({ title: 'Discard changes?', action: 'Discard' }).then(answered));
    await pass(0);
    fireEvent.press(screen.getByLabelText('Discard'));
    await pass(0);
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(answered).toHaveBeenCalledTimes(isIos ? 0 : 1);
    await pass(1000);
    expect(answered).toHaveBeenCalledWith(true);
  });

  test('a sheet that replaces another waits for it to go', async () => {
    render(<Sheet key="first" title="First" />, { wrapper: Surface });
    await pass(0);
    screen.rerender(<Sheet key="second" title="Second" />);
    await pass(0);
    expect(screen.queryAllByText('Second')).toHaveLength(isIos ? 0 : 1);
    await pass(1000);
    expect(screen.getByText('Second')).toBeTruthy();
  });
});

describe('the date picker', () => {
  async function openPicker(limits) {
    render(<WhenBox mode="date" label="Date" value="" {...limits} />);
    fireEvent.press(screen.getByLabelText('Date'));
    if (!isIos) return DateTimePickerAndroid.open.mock.lastCall[0];
    return (await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'), { timeout: 10_000 })).props;
  }

  test('opens on the first day allowed when today is too early', async () => {
    expect((await openPicker({ min: '2027-03-01' })).value).toEqual(new Date(2027, 2, 1));
  });

  test('reaches a birth date before 1970', async () => {
    expect((await openPicker({ max: '2027-02-10' })).minimumDate.getFullYear()).toBe(1900);
  });
});

test("the system's own controls follow the chosen theme", () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  savePreferences({ appearance: 'daylight' });
  savePreferences({ appearance: 'system' });
  expect(setScheme.mock.calls).toEqual([['light'], ['unspecified']]);
});

test('a network that came back while the app slept is noticed on waking', async () => {
  const stop = watchNetwork();
  await Promise.resolve();
  connectionStore.setState({ hasNetwork: false });
  AppState.addEventListener.mock.lastCall[1]('active');
  await waitFor(() => expect(isOnline()).toBe(true));
  stop();
});
