import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'calendar-week', as: 'carla', path: '/calendar?sessionId=class-next', shows: 'classes this week' },
  { name: 'calendar-day', as: 'carla', path: '/calendar?view=day', shows: 'Take attendance' },
  { name: 'calendar-month', as: 'carla', path: '/calendar?view=month', shows: 'classes this month' },
  { name: 'class-new', as: 'carla', path: '/classes/new?playerId=player-0', shows: 'Suggested for Intermediate' },
  { name: 'class-edit', as: 'carla', path: '/classes/class-next/edit', shows: 'Ana García' },
  { name: 'class-coach', as: 'carla', path: '/classes/class-next', shows: 'Ana García' },
  { name: 'class-canceled', as: 'carla', path: '/classes/class-canceled', shows: 'Restore class' },
  { name: 'home', as: 'ana', path: '/home', shows: 'Coming up' },
  { name: 'calendar-player', as: 'ana', path: '/calendar', shows: 'classes this month' },
  { name: 'class-player', as: 'ana', path: '/classes/class-next', shows: '3 of 4 seats' },
];
