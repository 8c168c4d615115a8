import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'working-hours', as: 'carla', path: '/working-hours', shows: 'Monday' },
  { name: 'requests', as: 'carla', path: '/requests', shows: 'Suggest time' },
  { name: 'availability', as: 'ana', path: '/availability', shows: 'Add unavailable dates' },
  { name: 'request-class', as: 'ana', path: '/request-class', shows: 'Join a class' },
];
