import { onRequest } from 'firebase-functions/https';
import { createContext } from '../../functions/src/core/context';
import { createFunctions, jobs } from '../../functions/src/createFunctions';
import { subjects } from '../../functions/src/subjects';
import { FUNCTIONS_REGION } from '../../types/endpoints';
import { LOOPBACK, shiftedPorts } from '../addresses';
import { devAdapters } from './adapters';
import { meterInto } from './meter';

if (process.env.CANASTO_METER) meterInto(process.env.CANASTO_METER);

const adapters = devAdapters(
  process.env.CANASTO_HOST ?? LOOPBACK,
  shiftedPorts(Number(process.env.CANASTO_PORT_SHIFT ?? 0)),
);

/** The emulator fires no schedule. `?run=` takes `minute`, `night` or a job's name. */
const runJobs = onRequest({ region: FUNCTIONS_REGION }, async ({ query }, response) => {
  for (const [name, job] of jobs) {
    if (query.run === name || query.run === job.every) await job.run(await createContext(adapters, subjects));
  }
  response.sendStatus(200);
});

module.exports = { ...createFunctions({ secrets: [], adapters: () => adapters }), runJobs };
