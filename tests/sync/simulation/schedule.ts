import fc from 'fast-check';

import { THREAD_TYPES } from '../../../src/domain/entities';

const DEVICE_COUNT = 3;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const threadIndex = fc.nat(3);

function defineStep<Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc.record(fields).map((values) => ({ ...(values as Fields), type }));
  return { weight, arbitrary };
}

const stepArbitrary = fc.oneof(
  defineStep(30, 'edit', { deviceIndex, threadIndex }),
  defineStep(14, 'wait', { durationMs: fc.constantFrom(1, 20, 80, 500, 7_000, 40_000) }),
  defineStep(1, 'createThread', { deviceIndex, threadType: fc.constantFrom(...THREAD_TYPES) }),
  defineStep(6, 'closeThreads', { deviceIndex }),
  defineStep(5, 'setOffline', { deviceIndex, isOffline: fc.boolean() }),
  defineStep(3, 'setFaultPercent', { deviceIndex, faultPercent: fc.constantFrom(0, 20, 50) }),
  defineStep(1, 'setTokenExpired', { deviceIndex, isTokenExpired: fc.boolean() }),
  defineStep(1, 'setClockOffset', { deviceIndex, hours: fc.integer({ min: -48, max: 48 }) }),
  defineStep(2, 'restart', { deviceIndex }),
  defineStep(3, 'crashAfterWrites', { deviceIndex, writeCount: fc.nat(8) }),
  defineStep(1, 'setFreeSpace', { deviceIndex, characterCount: fc.constantFrom(0, 400, Infinity) }),
  defineStep(2, 'delayNextCommit', { delayMs: fc.constantFrom(2_000, 20_000, 120_000) }),
  defineStep(2, 'changeAccess', {
    threadIndex,
    access: fc.constantFrom('editor', 'editor', 'commenter', 'removed', 'deleted'),
  }),
);

export const scheduleArbitrary = fc.record({
  seed: fc.noShrink(fc.integer()),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

export type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Schedule['steps'][number];
