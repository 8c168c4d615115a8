import type { Target } from '../domain/board/grips';
import { tagOf } from '../domain/board/items';
import { boardWords, itemNames } from '../i18n/board';
import type { Translate } from '../i18n/translate';
import type { Language } from '../types/basics';
import type { BoardStep, Point } from '../types/library';

/** "Player A", or "Ball 1, path 2". */
export function targetName(t: Translate, { items, paths }: BoardStep, { itemId, pathIndex }: Target): string {
  const item = items.find(({ id }) => id === itemId);
  const name = item ? `${t(itemNames[item.kind])} ${tagOf(item)}` : '';
  if (pathIndex === undefined) return name;
  const number = paths.slice(0, pathIndex + 1).filter((path) => path.itemId === itemId).length;
  return t(boardWords.pathOf, { name, number });
}

export const placeName = (t: Translate, language: Language, { x, y }: Point): string =>
  t(boardWords.place, { x: x.toLocaleString(language), y: y.toLocaleString(language) });
