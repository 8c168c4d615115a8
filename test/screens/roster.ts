import type { Stop } from '../support/tour';

export const stops: Stop[] = [{ name: 'levels', as: 'carla', path: '/levels', shows: 'Competition' }];
