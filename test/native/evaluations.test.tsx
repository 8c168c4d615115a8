import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { write } from '../../services/store';
import { mountApp } from './mountApp';

const SLOW = { timeout: 60_000 };

test('evaluations: the chart draws a point for each rating', async () => {
  await mountApp('ana', '/evaluations/player-0-evaluation-0');
  const chart = await screen.findByLabelText(/^Forehand\. .+ stars/, {}, SLOW);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const points = () =>
    within(chart)
      .UNSAFE_getAllByType(Path)
      .filter(({ props }) => props.d.includes('a '));
  await waitFor(() => expect(points()).toHaveLength(4), SLOW);
});

test('evaluations: saving one player of a class stores their stars and steps to the next', async () => {
  const batch = { set: jest.fn(), update: jest.fn() };
  write.mockImplementationOnce(async (changes) => changes(batch));
  await mountApp('carla', '/classes/class-next/evaluate');
  fireEvent.press(within(await screen.findByLabelText('Serve', {}, SLOW)).getByLabelText('1 star'));
  fireEvent.press(await screen.findByLabelText('Save and next', {}, SLOW));
  await screen.findByText('Elena Vidal', {}, SLOW);
  expect(batch.set).toHaveBeenCalledWith(
    'evaluations',
    expect.objectContaining({ id: 'class-next_player-0', stars: { 'carla-skill-serve': 1 } }),
  );
});
