import { newItem } from '../../domain/board/items';
import { stepAfter } from '../../domain/board/steps';
import { boardToText } from '../../domain/board/storage';
import { onCourt } from '../../domain/board/court';
import { starterExercises } from '../../domain/drills';
import { splitByLevel } from '../../domain/exercises';
import { translator } from '../../i18n/translate';
import type { Board, BoardItem, BoardStep, ItemKind, Point } from '../../types/library';
import { cycled, type Academy } from './academy';

const CROWD = { steps: 20, items: 30, paths: 20, actions: 2 };
const MOVERS: ItemKind[] = ['home', 'away', 'ball'];

/** A board far busier than a real drill, for measuring frames. */
function crowdedBoard({ random }: Academy): Board {
  const anywhere = (): Point => onCourt({ x: 1 + random() * 8, y: 1 + random() * 18 });
  const near = ({ x, y }: Point): Point => onCourt({ x: x + random() * 5 - 2.5, y: y + random() * 5 - 2.5 });
  const items: BoardItem[] = [];
  while (items.length < CROWD.items)
    items.push(newItem(items, items.length < CROWD.paths ? cycled(MOVERS, items.length) : 'cone', anywhere()));

  const steps: BoardStep[] = [];
  while (steps.length < CROWD.steps) {
    const step = stepAfter(steps.at(-1) ?? { type: 'game', caption: '', items, paths: [] });
    const paths = step.items.slice(0, CROWD.paths).map((item, index) => ({
      itemId: item.id,
      points: [near(item), near(item)],
      order: 1 + (index % CROWD.actions),
    }));
    steps.push({ ...step, caption: `Rotation ${steps.length + 1}`, paths });
  }
  return { steps, magnetic: false };
}

/** Adds Carla's starter drills as `exercise-<key>`, and plans her classes. Academies for benchmarks also get `exercise-crowded`. */
export function addLibrary(academy: Academy): void {
  const coachId = academy.id('carla');
  const isCarlas = (record: { coachId: string }): boolean => record.coachId === coachId;
  const starters = starterExercises({
    coachId,
    ladder: academy
      .all('levels')
      .filter(isCarlas)
      .map(({ id }) => id),
    idFor: (key) => academy.id(`exercise-${key}`),
    say: translator('en'),
  });
  for (let index = 0; index < academy.size.exercises; index++) {
    const starter = cycled(starters, index);
    const round = Math.floor(index / starters.length) + 1;
    academy.add(
      'exercises',
      round > 1 ? { ...starter, id: `${starter.id}-${round}`, name: `${starter.name} ${round}` } : starter,
    );
  }
  if (academy.sizeName !== 'sample') {
    const board = boardToText(crowdedBoard(academy));
    academy.add('exercises', {
      ...cycled(starters, 0),
      id: academy.id('exercise-crowded'),
      name: 'Club open day',
      board,
    });
  }

  for (const planned of [...academy.all('series'), ...academy.all('sessions')].filter(isCarlas)) {
    const [suited] = splitByLevel(starters, planned.levelId);
    planned.exerciseIds = suited.slice(0, 2).map(({ id }) => id);
  }
  academy.get('sessions', 'class-next').exerciseIds = ['exercise-volleys', 'exercise-bandeja'].map((name) =>
    academy.id(name),
  );
}
