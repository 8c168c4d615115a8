import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'invitation-restrictions', as: 'carla', path: '/invitation-restrictions', shows: 'Per player a day' },
  { name: 'fill-seat', as: 'carla', path: '/classes/class-next/fill', shows: 'Volley clinic' },
  { name: 'invitation', as: 'ines', path: '/invitations/invitation-open', shows: 'Volley clinic' },
  { name: 'waiting-list', as: 'ana', path: '/waiting-list', shows: 'Wait for a full class' },
];
