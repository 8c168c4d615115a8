import { getStateFromPath } from '@react-navigation/native';
import type { Addresses } from '../../components/shell/NavigationRoot';
import { leadsSomewhere } from '../../domain/appPaths';
import type { Role } from '../../types/basics';
import { routesFor } from '.';
import { TABS } from './tabs';

/** Gives every screen of a role its address, with the tabs always underneath. */
export const linkingFor = (role: Role): Addresses => ({
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS[role].map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(routesFor(role).map(([name, { path }]) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    const state = leadsSomewhere(path) ? getStateFromPath(path, config) : undefined;
    const tab = TABS[role].find(({ holds }) => holds && path.startsWith(holds));
    const [, ...above] = state?.routes ?? [];
    return tab && above.length > 0 ? { routes: [{ name: 'Tabs', params: { screen: tab.name } }, ...above] } : state;
  },
});
