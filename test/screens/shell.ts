import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'more-coach', as: 'carla', path: '/more', shows: '@carla' },
  { name: 'not-found', as: 'carla', path: '/no/such/page', shows: 'Nothing here' },
  { name: 'more-player', as: 'ana', path: '/more', shows: '@ana' },
];
