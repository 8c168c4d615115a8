import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'sign-in', as: null, path: '/sign-in', shows: 'More padel.' },
  { name: 'sign-up', as: null, path: '/sign-up', shows: 'How will you use Canasto?' },
  { name: 'forgot-password', as: null, path: '/forgot-password', shows: 'choose a new password' },
  { name: 'forgot-username', as: null, path: '/forgot-username', shows: 'send you your username' },
  { name: 'my-profile', as: 'ana', path: '/profile', shows: '14 May 1990' },
  { name: 'settings', as: 'ana', path: '/settings', shows: 'Email notifications' },
  { name: 'change-password', as: 'ana', path: '/password', shows: 'Current password' },
];
