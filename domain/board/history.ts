export interface History<T> {
  past: T[];
  present: T;
  future: T[];
}

const REMEMBERED = 100;

export const recorded = <T>({ past, present }: History<T>, next: T): History<T> => ({
  past: [...past, present].slice(-REMEMBERED),
  present: next,
  future: [],
});

export function undone<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous ? { past: past.slice(0, -1), present: previous, future: [present, ...future] } : history;
}

export function redone<T>(history: History<T>): History<T> {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.present], present: next, future } : history;
}
