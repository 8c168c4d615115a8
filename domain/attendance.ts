import type { Mark } from '../types/classes';
import { byId } from './lists';
import { came } from './sessions';

/** For each seat, the mark that was tapped last. */
export const latestMarks = (marks: Mark[]): Mark[] => [
  ...byId([...marks].sort((a, b) => a.markedAt - b.markedAt)).values(),
];

export const isMarked = (mark: Mark | undefined): mark is Mark & { status: Exclude<Mark['status'], 'unmarked'> } =>
  mark !== undefined && mark.status !== 'unmarked';

/** How often someone came, out of the classes in which they were marked. */
export function turnout(marks: Mark[]): { attended: number; count: number; percent: number } {
  const count = marks.filter(isMarked).length;
  const attended = marks.filter(({ status }) => came(status)).length;
  return { attended, count, percent: count && Math.round((100 * attended) / count) };
}
