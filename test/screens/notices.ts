import type { Stop } from '../support/tour';

export const stops: Stop[] = [{ name: 'notices', as: 'ana', path: '/notices', shows: 'Carla Ruiz canceled' }];
