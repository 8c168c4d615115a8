import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { projectionInto, toScreen } from '../../domain/board/projection';
import { boardFromText } from '../../domain/board/storage';
import { write } from '../../services/store';
import { LIBRARY_LIMITS } from '../../types/library';
import { mountApp } from './mountApp';
import { academy } from './sampleStore';

const PATIENTLY = { timeout: 10_000 };
const layout = { width: 300, height: 560 };
const find = (label) => screen.findByLabelText(label, {}, PATIENTLY);

/** The names of what a worklet captures and could not call on a phone's UI thread. */
const unreachableFrom = (worklet) =>
  Object.entries(worklet.__closure)
    .filter(([, value]) => value === undefined || (typeof value === 'function' && !value.__workletHash))
    .map(([name]) => `${worklet.name}: ${name}`);

describe('tactical board', () => {
  test('its worklets call only worklets', () => {
    const folder = join(__dirname, '../../domain/board');
    const isWorklet = (value) => value?.__workletHash;
    const worklets = new Set(
      readdirSync(folder).flatMap((file) => Object.values(jest.requireActual(join(folder, file))).filter(isWorklet)),
    );
    for (const { __closure } of worklets)
      Object.values(__closure)
        .filter(isWorklet)
        .forEach((inner) => worklets.add(inner));
    expect(worklets.size).toBeGreaterThan(20);
    expect([...worklets].flatMap(unreachableFrom)).toEqual([]);
  });

  test('a player is dragged, moved by a screen reader, and saved', async () => {
    await mountApp('carla', '/exercises/exercise-bandeja/board');
    fireEvent(await screen.findByTestId('court-frame', {}, PATIENTLY), 'layout', { nativeEvent: { layout } });
    await find('Player A: 2.8 m across, 12.6 m along');

    const [from, to] = [
      { x: 2.8, y: 12.6 },
      { x: 4.1, y: 14.4 },
    ].map((point) => toScreen(projectionInto(layout, false), point));
    fireGestureHandler(getByGestureTestId('court-pan'), [from, from, to, to]);
    fireEvent(await find('Player A: 4 m across, 14.5 m along'), 'accessibilityAction', {
      nativeEvent: { actionName: 'right' },
    });
    await find('Player A: 4.5 m across, 14.5 m along');

    fireEvent.press(screen.getByLabelText('Save'));
    await waitFor(
      () => expect(screen.queryAllByTestId('court-frame', { includeHiddenElements: true }).length).toBe(0),
      PATIENTLY,
    );
    const set = jest.fn();
    write.mock.lastCall[0]({ set });
    expect(boardFromText(set.mock.lastCall[1].board).steps[0].items[0]).toMatchObject({ id: 'A', x: 4.5, y: 14.5 });
  });

  test('an exercise plays from its class, step after step', async () => {
    await mountApp('carla', '/classes/class-next');
    fireEvent.press(await find('Play Bandeja after a lob'));
    fireEvent(await screen.findByTestId('court-frame'), 'layout', { nativeEvent: { layout } });
    expect(await find('Court, step 3 of 3')).toBeTruthy();
  });

  test('a full library refuses one more exercise', async () => {
    const exercises = academy.all('exercises');
    while (exercises.length < LIBRARY_LIMITS.exercises)
      exercises.push({ ...exercises[0], id: `more-${exercises.length}` });
    await mountApp('carla', '/exercises/exercise-bandeja');
    fireEvent.press(await find('Duplicate'));
    expect(await screen.findByText(/A library holds 500 exercises/, {}, PATIENTLY)).toBeTruthy();
  });
});
