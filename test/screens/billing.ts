import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'payments', as: 'carla', path: '/payments', shows: 'Owed by' },
  { name: 'payment-settings', as: 'carla', path: '/payments/settings', shows: 'Days to use one' },
  { name: 'balance-coach', as: 'carla', path: '/balances/player-1', shows: 'Monthly fee' },
  { name: 'balance-player', as: 'ana', path: '/balances/player-0', shows: 'Pack of 8' },
];
