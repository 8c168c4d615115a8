import { screen } from '@testing-library/react-native';
import { tours } from '../support/tour';
import { mountApp } from './mountApp';

describe.each(tours)('%s', (_, stops) => {
  for (const { name, as, path, shows } of stops.filter((stop) => stop.as)) {
    test(`${name} mounts from its link`, async () => {
      const record = jest.fn(console.error);
      await mountApp(as, path, { crashes: { record } });
      expect(await screen.findAllByText(shows, { exact: false }, { timeout: 10_000 })).not.toHaveLength(0);
      expect(record).not.toHaveBeenCalled();
    });
  }
});
