import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'attendance', as: 'carla', path: '/classes/class-past/attendance', shows: 'Ana García' },
];
