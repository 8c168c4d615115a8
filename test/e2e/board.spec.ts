import { courtOn } from '../../dev/bench/court';
import { distance } from '../../domain/board/court';
import { openingStep, withNewItem } from '../../domain/board/items';
import { boardFromText, boardToText } from '../../domain/board/storage';
import { timesOf } from '../../domain/board/timeline';
import { exercisesOf } from '../../domain/queries/library';
import { sampleExercise } from '../support/boards';
import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { dragFinger } from '../support/fingers';
import { addCoach, db, freshId, put } from '../support/world';

const at = (x, y) => ({ x, y });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();

async function dragMouse(page, [first, ...rest]) {
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y);
  await page.mouse.up();
}

/** Checks where pieces are drawn, in metres. */
async function expectPlaces(page, places) {
  for (const [id, place] of Object.entries(places)) {
    const offBy = async () => {
      const court = await courtOn(page);
      const { x, y, width, height } = await court.picture.getByTestId(`piece-${id}`).boundingBox();
      return distance(court.metresAt(at(x + width / 2, y + height / 2)), place);
    };
    await expect.poll(offBy, `${id} is at ${place.x}, ${place.y}`).toBeLessThan(0.1);
  }
}

/** Plays to the end, and gives how long that took and when each piece first moved. */
async function watchPlay(page) {
  const film = await (
    await courtOn(page)
  ).picture.evaluateHandle((picture) => {
    const seen = { firstMoves: {}, frames: [] };
    const pieces = [...picture.querySelectorAll('[data-testid^=piece-]')];
    const starts = pieces.map(({ style }) => style.transform);
    requestAnimationFrame(function look(now) {
      if (document.querySelector('[aria-label=Pause]')) seen.frames.push(now);
      else if (seen.frames.length > 0) return void (seen.ended = true);
      pieces.forEach(({ style, dataset }, index) => {
        if (style.transform !== starts[index]) seen.firstMoves[dataset.testid.replace('piece-', '')] ??= now;
      });
      requestAnimationFrame(look);
    });
    return seen;
  });
  await press(page, 'Play');
  await page.waitForFunction((seen) => seen.ended, film);
  const { firstMoves, frames } = await film.jsonValue();
  return { firstMoves, took: frames.at(-1) - frames[0] };
}

for (const [hand, drag, device, speed] of [
  ['touch', dragFinger, { hasTouch: true }, 2],
  ['mouse', dragMouse, DESKTOP, 1],
]) {
  test(`a three-step drill is drawn by ${hand}, saved, reloaded and played at ${speed}×`, async ({ open }) => {
    const coach = await addCoach();
    const page = await open(coach, '/library', device);
    const trace = async (...points) => drag(page, (await courtOn(page)).pixelsThrough(points));

    await press(page, 'New exercise');
    await page.getByLabel('Name').fill('Lob and turn');
    await press(page, 'Edit diagram');

    await trace(at(7.5, 2), at(6.1, 4.9));
    await expectPlaces(page, { D: at(6, 5) });
    await page.getByLabel('Caption').fill('Both go back');
    await choose(page, 'Draw path');
    await trace(at(2.5, 2.75), at(4, 19.8), at(5.5, 17.5));
    await trace(at(2.5, 13), at(2.5, 18));
    await trace(at(7.5, 13), at(7.5, 18));
    await expect(text(page, 'Order 3')).toBeVisible();
    await press(page, 'Decrease Order');

    await press(page, 'Add step');
    await expectPlaces(page, { A: at(2.5, 18), B: at(7.5, 18), ball1: at(5.5, 17.5) });
    await trace(at(5.5, 17.5), at(6.3, 5.3));
    await page.getByRole('checkbox', { name: 'Lob' }).click();

    await press(page, 'Add step');
    await trace(at(2.5, 2), at(2.5, 7));
    await press(page, 'Deselect');
    await choose(page, 'Move');
    await trace(at(2.5, 5.5));
    await expect(text(page, 'Rival C, path 1')).toBeVisible();
    await trace(at(2.5, 4.5), at(1, 4.5));
    await trace(at(2.5, 7), at(4, 8.5));
    await press(page, 'Done');
    await press(page, 'Save');
    await expect(text(page, 'Both go back')).toBeVisible();

    const [stored] = await db.find(exercisesOf(coach.id));
    const board = boardFromText(stored.board);
    expect(board.steps.map(({ paths }) => paths)).toMatchObject([
      [
        { itemId: 'ball1', order: 1, points: [{ y: 20 }, at(5.5, 17.5)] },
        { itemId: 'A', order: 2, points: [at(2.5, 18)] },
        { itemId: 'B', order: 2, points: [at(7.5, 18)] },
      ],
      [{ itemId: 'ball1', lob: true, points: [at(6, 5.75)] }],
      [{ itemId: 'C', points: [{ x: expect.closeTo(1, 0) }, at(4, 8.5)] }],
    ]);

    await expect(page).toHaveURL(new RegExp(stored.id));
    await page.reload();
    await expectPlaces(page, { A: at(2.5, 13), C: at(2.5, 2), D: at(6, 5), ball1: at(2.5, 2.75) });
    await choose(page, `${speed}×`);
    const { firstMoves, took } = await watchPlay(page);
    const times = timesOf(board);
    expect(firstMoves.ball1).toBeLessThan(firstMoves.A);
    expect(firstMoves.A).toBe(firstMoves.B);
    expect(firstMoves.B).toBeLessThan(firstMoves.C);
    expect(firstMoves.D).toBeUndefined();
    expect(Math.abs(took / (times[2].end / speed) - 1)).toBeLessThan(0.3);
    await expectPlaces(page, { A: at(2.5, 18), B: at(7.5, 18), C: at(4, 8.5), ball1: at(6, 5.75) });

    await press(page, 'Previous step');
    await press(page, 'Previous step');
    await expectPlaces(page, { C: at(2.5, 2), ball1: at(5.5, 17.5) });
    await press(page, 'Next step');
    await expectPlaces(page, { ball1: at(6, 5.75) });
    const { x, y, width, height } = await page.getByRole('slider').boundingBox();
    await drag(
      page,
      [0.5, 0.25, 0].map((share) => at(x + width * share, y + height / 2)),
    );
    await expectPlaces(page, { A: at(2.5, 13), ball1: at(2.5, 2.75) });
  });
}

async function openBoard(open, given, device) {
  const coach = await addCoach();
  const { id } = await put('exercises', sampleExercise({ id: freshId(), coachId: coach.id, ...given }));
  const page = await open(coach, `/exercises/${id}/board`, device);
  return { page, stored: async () => boardFromText((await db.get('exercises', id)).board) };
}

test('a basket drill is made by keys and buttons, with undo, mirror, steps and a warning', async ({ open }) => {
  const { page, stored } = await openBoard(open, {});
  await press(page, 'Board options');
  await choose(page, 'Basket drill');
  await page.getByRole('button', { name: 'Player A: 7.5 m across, 13 m along' }).focus();
  for (const key of ['ArrowLeft', 'ArrowDown', 'Shift+ArrowDown']) await page.keyboard.press(key);
  await expectPlaces(page, { A: at(7, 13.6) });
  await page.keyboard.press('Control+z');
  await expectPlaces(page, { A: at(7, 13.5) });
  await page.keyboard.press('Tab');
  await page.keyboard.press('Delete');
  await expect(page.getByTestId('piece-B')).toHaveCount(0);
  await press(page, 'Feed ball');
  await press(page, 'Feed ball');
  await press(page, 'Order');
  await press(page, 'Increase Ball 1, path 1');
  await press(page, 'Decrease Ball 2, path 1');
  await press(page, 'Done');
  await press(page, 'Add player');
  await press(page, 'Orange team');
  await expect(text(page, 'Rival B')).toBeVisible();
  await press(page, 'Add cone');
  await press(page, 'Move left');
  await press(page, 'Deselect');
  await page.getByLabel('Caption').pressSequentially('Oops');
  await press(page, 'Undo');
  await expect(page.getByLabel('Caption')).toHaveValue('');

  await press(page, 'Board options');
  await press(page, 'Mirror left and right');
  await expectPlaces(page, { A: at(3, 13.5) });
  await press(page, 'Undo');
  await expectPlaces(page, { A: at(7, 13.5) });
  await press(page, 'Redo');

  await press(page, 'Add step');
  await page.getByLabel('Caption').fill('Rest');
  await press(page, 'Arrange steps');
  await press(page, 'Duplicate step 1');
  await press(page, 'Reorder Step 3');
  await press(page, 'Move up');
  await press(page, 'Delete step 1');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
  await expect
    .poll(async () => (await stored()).steps)
    .toMatchObject([
      { caption: 'Rest', paths: [] },
      {
        type: 'basket',
        paths: [2, 1].map((order, index) => ({ itemId: `ball${index + 1}`, order, points: [at(3, 12.75)] })),
      },
    ]);
  expect((await stored()).steps[1].items.at(-1)).toEqual({ id: 'cone1', kind: 'cone', x: 5.5, y: 15 });
});

test('a full board says which limit it has reached, and loops', async ({ open }) => {
  let step = {
    ...openingStep('game'),
    paths: Array.from({ length: 20 }, (_, index) => ({
      itemId: 'A',
      order: index + 1,
      points: [at(1, 11 + (index % 2))],
    })),
  };
  while (step.items.length < 40) step = withNewItem(step, 'cone');
  const steps = [step, ...Array(29).fill(openingStep('game'))];
  const { page } = await openBoard(open, { board: boardToText({ steps, magnetic: true }) }, DESKTOP);

  await press(page, 'Add step');
  await expect(text(page, 'A board holds 30 steps.')).toBeVisible();
  await press(page, 'Add ball');
  await expect(text(page, 'A step holds 40 items.')).toBeVisible();
  await choose(page, 'Draw path');
  await dragMouse(page, (await courtOn(page)).pixelsThrough([at(7.5, 13), at(9, 11)]));
  await expect(text(page, 'A step holds 20 paths.')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();

  await page.getByRole('slider').press('End');
  await expect(page.getByRole('img', { name: 'Court, step 30 of 30' })).toBeVisible();
  await page.getByRole('slider').press('ArrowLeft');
  await page.getByRole('switch', { name: 'Loop' }).click();
  await press(page, 'Play');
  await expect(page.getByRole('img', { name: 'Court, step 1 of 30' })).toBeVisible();
  await expect(button(page, 'Pause')).toBeVisible();
});
