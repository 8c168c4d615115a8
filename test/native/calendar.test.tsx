import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_HEIGHT } from '../../components/calendar/gridModel';
import { call } from '../../services/call';
import { deviceConventions } from '../../services/conventions';
import { dateOf, weekdayOf } from '../../domain/time';
import { HOUR } from '../../types/basics';
import { mountApp } from './mountApp';
import { academy } from './sampleStore';

const PATIENTLY = { timeout: 10_000 };
const touchAt = (pageY) => ({ nativeEvent: { pageX: 100, pageY } });
const expectCall = (name, input) =>
  waitFor(() => expect(call).toHaveBeenCalledWith(name, expect.objectContaining(input)), PATIENTLY);

describe('calendar', () => {
  test('a class that is held and dragged down an hour starts an hour later', async () => {
    const { id, start } = academy.get('sessions', 'class-next');
    await mountApp('carla', `/calendar?view=day&date=${dateOf(start, deviceConventions().zone)}`);
    const block = await screen.findByLabelText(/^Volley clinic ·/, {}, PATIENTLY);
    let canvas = block;
    while (!canvas.props.onMoveShouldSetResponderCapture) canvas = canvas.parent;

    expect(canvas.props.onMoveShouldSetResponderCapture(touchAt(320))).toBe(false);
    fireEvent(block, 'longPress', touchAt(300));
    expect(canvas.props.onMoveShouldSetResponderCapture(touchAt(320))).toBe(true);
    canvas.props.onResponderRelease(touchAt(300 + HOUR_HEIGHT));
    await expectCall('updateClass', { sessionId: id, scope: 'one', changes: { start: start + HOUR } });
  });

  test('the editor saves a weekly class for the player that it was opened for', async () => {
    const start = Date.parse('2027-02-03T12:00Z');
    await mountApp('carla', `/classes/new?start=${start}&playerId=player-0`);
    fireEvent.changeText(await screen.findByLabelText('Title', {}, PATIENTLY), ' Lobs ');
    fireEvent.press(screen.getByText('Weekly'));
    await screen.findByText('Ends before');
    fireEvent.press(screen.getByText('Save'));
    const repeat = { weekdays: [3], endsBefore: null };
    await expectCall('createClass', { title: 'Lobs', start, playerIds: ['player-0'], repeat });
  });

  test('a single class is made to repeat on one more weekday', async () => {
    const { id, start } = academy.get('sessions', 'class-next');
    await mountApp('carla', `/classes/${id}`);
    fireEvent.press(await screen.findByText('Once', {}, PATIENTLY));
    fireEvent.press((await screen.findAllByRole('checkbox', { checked: false }, PATIENTLY))[0]);
    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
    fireEvent.press(screen.getByText('Save'));
    const weekdays = [weekdayOf(dateOf(start, academy.zone)), expect.any(Number)];
    await expectCall('changeRepeat', { sessionId: id, repeat: { weekdays, endsBefore: null } });
  });
});
