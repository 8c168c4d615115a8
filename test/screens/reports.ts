import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'month-glance', as: 'carla', path: '/month', shows: 'Month at a glance' },
  { name: 'export', as: 'carla', path: '/export', shows: 'Club Norte' },
  { name: 'calendar-feed', as: 'carla', path: '/calendar-feed', shows: 'Get my address' },
];
