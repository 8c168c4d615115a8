import type { ComponentType } from 'react';
import type { menuGroups } from '../../i18n/common';
import type { Phrase, Role } from '../../types/basics';

export interface Route {
  /** Its address. `:name` is a parameter, and other parameters go in the query. */
  path: string;
  /** The browser's page title. */
  title: Phrase;
  /** Both roles have it, unless one is named. */
  role?: Role;
  /** A function, so that a screen's code runs only when it is first opened. */
  screen(): ComponentType;
}

/** A row of the More tab. */
export interface MenuEntry {
  group: keyof typeof menuGroups;
  role?: Role;
  /** A component that renders one or more `Row`s. */
  row(): ComponentType;
}

/** All that one subject adds to the app's navigation. */
export interface Area<Params> {
  routes: Record<keyof Params, Route>;
  menu?: MenuEntry[];
}
