import fc from 'fast-check';

import { runSchedule } from './simulation/runSchedule';
import { scheduleArbitrary } from './simulation/schedule';

it('converges, repeats nothing and loses no text under random faults', async () => {
  await expect(
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), { seed: 1, numRuns: 150 }),
  ).resolves.toBeUndefined();
}, 180_000);
