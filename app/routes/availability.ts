import { common } from '../../i18n/common';
import { WorkingHoursScreen } from '../coach/WorkingHoursScreen';
import { RequestsScreen } from '../coach/RequestsScreen';
import type { Area } from './route';

export type AvailabilityParams = {
  WorkingHours: undefined;
  Requests: undefined;
};

export const availabilityArea: Area<AvailabilityParams> = {
  routes: {
    WorkingHours: { path: 'working-hours', title: common.loading, role: 'coach', screen: () => WorkingHoursScreen },
    Requests: { path: 'requests', title: common.loading, role: 'coach', screen: () => RequestsScreen },
  },
};
