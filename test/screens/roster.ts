import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'levels', as: 'carla', path: '/levels', shows: 'Competition' },
  { name: 'players', as: 'carla', path: '/players?playerId=player-0', shows: 'Ana García' },
  { name: 'player-profile', as: 'carla', path: '/players/player-0', shows: 'Deep, patient lob' },
  { name: 'player-new', as: 'carla', path: '/players/new', shows: 'Competition' },
  { name: 'player-edit', as: 'carla', path: '/players/player-0/edit', shows: 'own account' },
  { name: 'join', as: 'ana', path: '/join', shows: 'Scan a QR code' },
  { name: 'my-coaches', as: 'ana', path: '/coaches', shows: 'Marcos Teixeira' },
];
