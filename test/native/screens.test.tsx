import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { routesFor } from '../../app/routes';
import { linkingFor } from '../../app/routes/linking';
import { TABS } from '../../app/routes/tabs';
import { LOGINS } from '../../dev/sample/people';
import { without } from '../../domain/lists';
import { ROLES } from '../../types/basics';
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

test('every screen has a stop', () => {
  const stops = tours.flatMap(([, own]) => own);
  const visited = LOGINS.flatMap(({ username, role }) =>
    stops
      .filter(({ as }) => as === username)
      .map(({ path }) => findFocusedRoute(getStateFromPath(path, linkingFor(role).config)).name),
  );
  const screens = ROLES.flatMap((role) => [
    ...routesFor(role).map(([name]) => name),
    ...TABS[role].map(({ name }) => name),
  ]);
  expect(without(screens, visited)).toEqual([]);
});
