import { ScheduleMenuRows } from '../../components/availability/ScheduleMenuRows';
import { hoursWords } from '../../i18n/availability';
import { requestWords } from '../../i18n/requests';
import { RequestsScreen } from '../coach/RequestsScreen';
import { WorkingHoursScreen } from '../coach/WorkingHoursScreen';
import { RequestClassScreen } from '../player/RequestClassScreen';
import type { Area } from './route';

export type AvailabilityParams = {
  WorkingHours: undefined;
  Requests: undefined;
  RequestClass: undefined;
};

export const availabilityArea: Area<AvailabilityParams> = {
  routes: {
    WorkingHours: { path: 'working-hours', title: hoursWords.title, role: 'coach', screen: () => WorkingHoursScreen },
    Requests: { path: 'requests', title: requestWords.title, role: 'coach', screen: () => RequestsScreen },
    RequestClass: {
      path: 'request-class',
      title: requestWords.requestClass,
      role: 'player',
      screen: () => RequestClassScreen,
    },
  },
  menu: [{ group: 'schedule', role: 'coach', row: () => ScheduleMenuRows }],
};
