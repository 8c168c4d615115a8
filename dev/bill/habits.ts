import type { Page } from '@playwright/test';
import { DAY, HOUR } from '../../types/basics';
import type { Bench } from '../bench/row';
import { ports } from '../bench/stage';
import { setClock } from '../stack/admin';
import { runJobs } from '../stack/backend';

export interface Habit {
  name: string;
  /** An assumption, for one coach and their players. */
  timesAMonth: number;
  /** Brings pages to where the habit starts, and returns what is counted. */
  prepare(bench: Bench): Promise<() => Promise<unknown>>;
}

async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

/** A habit that is some steps on one page. `$` in the path stands for the academy's prefix of ids. */
const onPage =
  (username: string, path: string, act: (page: Page) => Promise<unknown>): Habit['prepare'] =>
  async ({ academy, open }) => {
    const page = await open(username, path.replace('$', academy.id('')));
    return () => act(page);
  };

export const HABITS: Habit[] = [
  { name: 'The coach opens the app', timesAMonth: 210, prepare: onPage('carla', '/', (page) => page.reload()) },
  { name: 'A player opens the app', timesAMonth: 1080, prepare: onPage('joao', '/', (page) => page.reload()) },
  {
    name: 'Attendance is taken',
    timesAMonth: 87,
    prepare: onPage('carla', '/', (page) => press(page, 'Take attendance', 'Mark the rest present')),
  },
  {
    name: 'A message is sent and read',
    timesAMonth: 600,
    async prepare({ open }) {
      const [sender, reader] = await Promise.all([open('carla', '/messages'), open('ana', '/messages')]);
      return async () => {
        await press(sender, /Ana García/);
        await sender.getByRole('textbox', { name: 'Write a message' }).fill('See you at six');
        await press(sender, 'Send');
        await press(reader, /See you at six/);
      };
    },
  },
  {
    name: 'A profile is opened, evaluated and shared',
    timesAMonth: 45,
    prepare: onPage('carla', '/players', async (page) => {
      await press(page, /^Ana García/, 'Evaluate');
      await page.getByRole('radio', { name: '4 star' }).first().click();
      await press(page, 'Save', 'Share', 'Send');
    }),
  },
  {
    name: 'A pack is sold',
    timesAMonth: 90,
    prepare: onPage('carla', '/balances/$player-0', async (page) => {
      await press(page, /^Sell a pack/);
      await page.getByLabel('Price', { exact: true }).fill('144');
      await press(page, 'Save');
    }),
  },
  {
    name: 'A player drops out',
    timesAMonth: 35,
    prepare: onPage('joao', '/classes/$class-next', (page) => press(page, 'I can’t come', 'Free the seat')),
  },
  {
    name: 'A class is canceled',
    timesAMonth: 8,
    prepare: onPage('carla', '/classes/$class-next', (page) => press(page, 'Cancel class', 'Cancel class')),
  },
  {
    name: 'A weekly class is created',
    timesAMonth: 4,
    prepare: onPage('carla', '/classes/new?playerId=$player-0', async (page) => {
      await page.getByLabel('Title').fill('Early birds');
      await page.getByLabel('Start time').fill('06:00');
      await page.getByRole('radio', { name: 'Weekly' }).click();
      await press(page, 'Save');
    }),
  },
  {
    name: 'A calendar app fetches the coach’s feed',
    timesAMonth: 120,
    async prepare({ open }) {
      const page = await open('carla', '/more');
      await press(page, /^Calendar feed/, 'Get my address');
      const address = await page.getByText(/\.ics$/).innerText();
      return () => fetch(address);
    },
  },
  {
    name: 'A week of reminders and nightly jobs',
    timesAMonth: 4.35,
    prepare:
      async ({ academy }) =>
      async () => {
        for (let elapsed = 0; elapsed < 7 * DAY; elapsed += 12 * HOUR) {
          await setClock(academy.now + elapsed);
          await runJobs(ports, 'minute').then(() => runJobs(ports, 'night'));
        }
      },
  },
];
