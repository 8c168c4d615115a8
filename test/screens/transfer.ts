import type { Stop } from '../support/tour';

export const stops: Stop[] = [{ name: 'import', as: 'carla', path: '/import', shows: 'Choose a file' }];
