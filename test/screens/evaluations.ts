import type { Stop } from '../support/tour';

const LATEST = '/evaluations/player-0-evaluation-0';

export const stops: Stop[] = [
  { name: 'skills', as: 'carla', path: '/skills', shows: 'Bandeja' },
  { name: 'evaluate-class', as: 'carla', path: '/classes/class-next/evaluate', shows: 'Bandeja' },
  { name: 'evaluate-player', as: 'carla', path: '/players/player-0/evaluate', shows: 'Bandeja' },
  { name: 'edit-evaluation', as: 'carla', path: `${LATEST}/edit`, shows: 'Later edits stay private' },
  { name: 'share-evaluation', as: 'carla', path: `${LATEST}/share`, shows: 'Stop sharing' },
  { name: 'shared-evaluation', as: 'ana', path: LATEST, shows: 'Turn side-on earlier' },
];
