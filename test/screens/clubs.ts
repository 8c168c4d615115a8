import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'clubs', as: 'carla', path: '/clubs', shows: 'Owner' },
  { name: 'club', as: 'carla', path: '/clubs/club', shows: 'Elena Vidal' },
  { name: 'club-players', as: 'carla', path: '/clubs/club/players', shows: 'Club Norte' },
  { name: 'club-hours', as: 'carla', path: '/clubs/club/hours', shows: 'By court' },
  { name: 'club-grid', as: 'carla', path: '/clubs/club/grid', shows: 'Court 4' },
  { name: 'closures', as: 'carla', path: '/closed-dates', shows: 'No closed dates' },
  { name: 'closures-new', as: 'carla', path: '/closed-dates/new', shows: 'Everywhere' },
  { name: 'club-as-player', as: 'ana', path: '/clubs/club', shows: 'Marcos Teixeira' },
];
