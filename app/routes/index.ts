import type { NavigatorScreenParams } from '@react-navigation/native';
import { common } from '../../i18n/common';
import type { Role } from '../../types/basics';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { accountsArea, type AccountsParams } from './accounts';
import { attendanceArea, type AttendanceParams } from './attendance';
import { availabilityArea, type AvailabilityParams } from './availability';
import { billingArea, type BillingParams } from './billing';
import { calendarArea, type CalendarParams } from './calendar';
import { clubsArea, type ClubsParams } from './clubs';
import { evaluationsArea, type EvaluationsParams } from './evaluations';
import { libraryArea, type LibraryParams } from './library';
import { messagesArea, type MessagesParams } from './messages';
import { noticesArea, type NoticesParams } from './notices';
import { reportsArea, type ReportsParams } from './reports';
import { rosterArea, type RosterParams } from './roster';
import { seatsArea, type SeatsParams } from './seats';
import { transferArea, type TransferParams } from './transfer';
import type { MenuEntry, Route } from './route';
import type { TabParams } from './tabs';

/** In the order of their rows on the More tab. */
const AREAS = [
  rosterArea,
  evaluationsArea,
  calendarArea,
  attendanceArea,
  availabilityArea,
  seatsArea,
  clubsArea,
  billingArea,
  reportsArea,
  transferArea,
  libraryArea,
  accountsArea,
  noticesArea,
  messagesArea,
];

type AreaParams = RosterParams &
  EvaluationsParams &
  CalendarParams &
  AttendanceParams &
  AvailabilityParams &
  SeatsParams &
  ClubsParams &
  BillingParams &
  ReportsParams &
  TransferParams &
  LibraryParams &
  AccountsParams &
  NoticesParams &
  MessagesParams;

declare global {
  namespace ReactNavigation {
    type TabParamList = TabParams;
    interface RootParamList extends AreaParams {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
      NotFound: undefined;
    }
  }
}

const NOT_FOUND: Route = { path: '*', title: common.missingTitle, screen: () => NotFoundScreen };

export const routesFor = (role: Role): [string, Route][] => [
  ...AREAS.flatMap(({ routes }) => Object.entries<Route>(routes)).filter(([, route]) => (route.role ?? role) === role),
  ['NotFound', NOT_FOUND],
];

export const menuFor = (role: Role): MenuEntry[] =>
  AREAS.flatMap(({ menu = [] }) => menu).filter((entry) => (entry.role ?? role) === role);
