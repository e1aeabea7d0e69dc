import { parseArgs } from 'node:util';

import fc from 'fast-check';

import { runSchedule } from './simulation/runSchedule';
import { scheduleArbitrary } from './simulation/schedule';

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '2' },
  },
});
const numRuns = Number(values.schedules);
const seed = Number(values.seed);

fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), { seed, numRuns }).then(
  () => console.log(`${numRuns} schedules passed with seed ${seed}.`),
  (error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  },
);
