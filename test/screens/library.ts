import type { Stop } from '../support/tour';

export const stops: Stop[] = [
  { name: 'library', as: 'carla', path: '/library?exerciseId=exercise-bandeja', shows: '12 exercises' },
  { name: 'exercise', as: 'carla', path: '/exercises/exercise-volleys', shows: 'Basket volleys' },
  { name: 'exercise-new', as: 'carla', path: '/exercises/new', shows: 'Basket drill' },
  { name: 'exercise-edit', as: 'carla', path: '/exercises/exercise-chiquita/edit', shows: '3 steps' },
  { name: 'board', as: 'carla', path: '/exercises/exercise-bandeja/board', shows: 'Step 2' },
  { name: 'library-empty', as: 'marcos', path: '/library', shows: 'Add 12 starter exercises' },
];
