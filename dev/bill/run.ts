import { join } from 'node:path';
import { ports, setStage, shift } from '../bench/stage';
import { buildAcademy } from '../sample';
import type { Academy } from '../sample/academy';
import { attach, sampleAccount } from '../sample/people';
import { storeAcademy } from '../stack/admin';
import { backendAnswers, runFolder, runJobs } from '../stack/backend';
import { runCommand, SetupProblem } from '../stack/processes';
import { HABITS } from './habits';
import { Meter, type Usage } from './usage';

const DAYS = 30;
const FREE_A_DAY: Usage = { reads: 50_000, writes: 20_000 };
const DOLLARS_EACH: Usage = { reads: 0.03 / 100_000, writes: 0.09 / 100_000 };
const KINDS = ['reads', 'writes'] as const;

/** The dearest case: every player has an account, and is told everything by email and by push. */
function withEveryoneOnTheApp(academy: Academy): Academy {
  const coach = academy.get('users', 'carla');
  for (const player of academy.all('players').filter(({ coachId, userId }) => coachId === coach.id && !userId)) {
    const account = academy.add('users', sampleAccount({ id: `${player.id}-user`, name: player.name, role: 'player' }));
    academy.add('coachLinks', attach(account, player, coach));
    academy.add('pushDevices', { id: account.id, userId: account.id, token: account.id, registeredAt: academy.now });
  }
  return academy;
}

runCommand(async () => {
  if (await backendAnswers(ports))
    throw new SetupProblem('Stop the emulators on these ports: the count needs its own.');
  const meter = new Meter(join(runFolder(shift), 'meter'));
  const stage = await setStage();
  const academy = withEveryoneOnTheApp(buildAcademy({ size: 'typical' }));
  await storeAcademy(academy, ports);
  const { open } = stage.benchOn(academy);

  const rows = [];
  for (const { name, timesAMonth, prepare } of HABITS) {
    const act = await prepare({ academy, open: async (...where) => meter.watch(await open(...where)) });
    rows.push({ name, timesAMonth, ...(await meter.usageOf(act)) });
    await stage.closePages();
  }
  const idleMinute = await meter.usageOf(() => runJobs(ports, 'minute'));
  await stage.close();
  console.table([...rows, { name: 'A minute with nothing due, for all coaches', ...idleMinute }]);

  const month = { reads: 0, writes: 0 };
  for (const row of rows) for (const kind of KINDS) month[kind] += Math.round(row[kind] * row.timesAMonth);
  const bills = [1, 10_000].map((coaches) => {
    const used = (kind: keyof Usage): number => coaches * month[kind] + DAYS * 24 * 60 * idleMinute[kind];
    const cost = (kind: keyof Usage): number => Math.max(0, used(kind) - DAYS * FREE_A_DAY[kind]) * DOLLARS_EACH[kind];
    return {
      coaches,
      reads: used('reads'),
      writes: used('writes'),
      dollars: Math.round(cost('reads') + cost('writes')),
    };
  });
  console.table(bills);
  return 0;
});
