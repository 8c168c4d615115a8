import fc from 'fast-check';
import { distance, wallGap } from '../../domain/board/court';
import { recorded, redone, undone } from '../../domain/board/history';
import { newItem } from '../../domain/board/items';
import { snapped } from '../../domain/board/magnet';
import { limitPassed, mirrored, newBoard, stepAfter, withStepAfter } from '../../domain/board/steps';
import { boardFromText, boardToText } from '../../domain/board/storage';
import { timesOf } from '../../domain/board/timeline';
import { grouped } from '../../domain/lists';
import { BOARD_LIMITS } from '../../types/library';
import { anyBoard, anyEdits, anyPoint, edited, sceneAt } from '../support/boards';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 60 });

test('undo walks back through every edit, and redo forward again', () =>
  holds(anyEdits, (edits) => {
    let history = { past: [], present: newBoard('game'), future: [] };
    const texts = [boardToText(history.present)];
    for (const edit of edits) {
      history = recorded(history, edited(history.present, edit));
      texts.push(boardToText(history.present));
    }
    for (const text of texts.toReversed()) {
      expect(boardToText(history.present)).toBe(text);
      history = undone(history);
    }
    for (const text of texts) {
      expect(boardToText(history.present)).toBe(text);
      history = redone(history);
    }
    expect(recorded(undone(history), newBoard('basket')).future).toEqual([]);
  }));

test('mirroring twice gives the same board, and once puts everything on the other side', () =>
  holds(anyBoard, (board) => {
    const image = mirrored(board);
    expect(mirrored(image)).toEqual(board);
    timesOf(board).forEach(({ settled }, index) => {
      const reflections = sceneAt(image, timesOf(image)[index].settled);
      for (const [id, { x, y }] of Object.entries(sceneAt(board, settled)))
        expect(distance(reflections[id], { x: 10 - x, y })).toBeLessThan(0.001);
    });
  }));

test('a board is the same after it is saved and loaded', () =>
  holds(anyBoard, (board) => void expect(boardFromText(boardToText(board))).toEqual(board)));

test('ids stay unique, points stay few, and no item has two paths at once', () =>
  holds(anyBoard, ({ steps }) => {
    for (const { items, paths } of steps) {
      expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
      for (const own of grouped(paths, ({ itemId }) => itemId).values()) {
        own.forEach(({ order, points }, index) => {
          expect(order).toBeGreaterThan(own[index - 1]?.order ?? 0);
          expect(points.length).toBeLessThanOrEqual(BOARD_LIMITS.points);
        });
      }
    }
  }));

test('nothing leaves the court at any time', () =>
  holds(anyBoard, fc.nat(1000), (board, permille) => {
    const scene = sceneAt(board, (timesOf(board).at(-1).end * permille) / 1000);
    for (const pose of Object.values(scene)) expect(wallGap(pose)).toBeGreaterThan(-0.001);
  }));

test('a new step starts where the last one ended', () =>
  holds(anyBoard, (board) => {
    const longer = withStepAfter(board, board.steps.length - 1, stepAfter(board.steps.at(-1)));
    const [before, added] = timesOf(longer).slice(-2);
    expect(sceneAt(longer, added.start)).toEqual(sceneAt(board, before.settled));
  }));

test('the magnet moves a point by less than half a metre, and then leaves it', () =>
  holds(
    anyPoint.filter((point) => wallGap(point) >= 0),
    (point) => {
      expect(distance(point, snapped(point))).toBeLessThan(0.5);
      expect(snapped(snapped(point))).toEqual(snapped(point));
    },
  ));

test('the fullest board fits its limit, and one more of anything is over', () => {
  const place = { x: 8.88, y: 18.88 };
  const items = [];
  while (items.length < BOARD_LIMITS.items) items.push(newItem(items, 'basket', place));
  const path = { itemId: items.at(-1).id, points: Array(BOARD_LIMITS.points).fill(place), order: 99, lob: true };
  const step = {
    type: 'basket',
    caption: '\u0001'.repeat(BOARD_LIMITS.caption),
    items,
    paths: Array(BOARD_LIMITS.paths).fill(path),
  };
  const board = { magnetic: false, steps: Array(BOARD_LIMITS.steps).fill(step) };

  expect(boardFromText(boardToText(board))).toEqual(board);
  expect(Buffer.byteLength(boardToText(board))).toBeLessThan(BOARD_LIMITS.characters);
  expect(limitPassed({ ...board, steps: [...board.steps, step] })).toBe('steps');
  expect(limitPassed({ ...board, steps: [{ ...step, items: [...items, items[0]] }] })).toBe('items');
  expect(limitPassed({ ...board, steps: [{ ...step, paths: [...step.paths, path] }] })).toBe('paths');
});

test.each([
  '',
  'null',
  '{"steps":[]}',
  '{"steps":[{}]}',
  '{"steps":[{"type":"game","caption":"","items":[{"id":"A","kind":"dog","x":1,"y":1}],"paths":[]}]}',
  '{"steps":[{"type":"game","caption":"","items":[{"id":"A","kind":"home","x":null,"y":1}],"paths":[]}]}',
  '{"steps":[{"type":"game","caption":"","items":[],"paths":[{"itemId":"A","points":[[1,1]],"order":1}]}]}',
])('%s is not read as a board', (text) => expect(boardFromText(text)).toBeNull());
