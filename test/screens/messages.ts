import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'messages', as: 'carla', path: '/messages', shows: 'My elbow is fine again' },
  { name: 'thread', as: 'carla', path: '/messages/ana_carla?messageId=message-6', shows: 'Hit, then two steps in' },
  { name: 'new-message', as: 'carla', path: '/messages/new', shows: 'Elena Vidal' },
  { name: 'blocked-people', as: 'carla', path: '/blocked', shows: 'You have blocked nobody' },
  { name: 'thread-from-stranger', as: 'elena', path: '/messages/elena_marcos', shows: 'I run a weekend clinic' },
];
