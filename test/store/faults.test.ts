import * as fc from 'fast-check';

import { ACTIONS } from './faults/actions';
import { Trial } from './faults/Trial';

const RUNS = Number(process.env.FAULT_RUNS ?? 1000);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const sometimes = (arbitrary) => fc.oneof(fc.constant(null), arbitrary);

const kind = fc.constantFrom('fail', 'landThenFail', 'vanish', 'kill');
const length = fc.constantFrom(1, 1, 1, 2, 8, 30, 1000);

/** Most steps are reads, so half of the faults are aimed at one of the next few writes. */
const faultWithin = (steps) =>
  fc.oneof(
    fc.record({ kind, length, after: fc.oneof(fc.nat(4), fc.nat(steps)) }),
    fc.record({
      kind,
      length,
      after: fc.constantFrom(0, 0, 1, 2, 3),
      onlyWrites: fc.constant(true),
    }),
  );

/** Keys that stay unreadable until Retry: one, a run of pages, every other page, or all. */
const unreadable = fc.oneof(
  fc.constantFrom(/settings/, /backup/, /catalog/, /draft/, /./),
  fc
    .tuple(
      fc.constantFrom('specimens', 'sessions', 'set-aside', ''),
      fc.constantFrom('0', '1', '[01]', '[0-3]', '[0-6]', '[0-7]', '[1-7]', '[1-9]', '\\d*[13579]'),
    )
    .map(([series, pages]) => new RegExp(`${series}:${pages}$`)),
);

const launch = fc.oneof(
  fc.constant({}),
  fc.record({ fault: sometimes(faultWithin(60)), unreadable: sometimes(unreadable) }),
  fc.record({ fault: faultWithin(60) }),
  fc.record({ unreadable }),
);

const step = fc.record({
  name: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'clear',
    'retry',
    'corrupt',
    'loseKey',
    'emptyStore',
    'rest',
    'rest',
    'relaunch',
    'relaunch',
  ),
  // Choice 0 is the newest record, which is the one that a fault has just touched.
  choice: fc.oneof(fc.constant(0), fc.nat(99), fc.nat(99)),
  fault: sometimes(faultWithin(25)),
  hurry: sometimes(fc.nat(60)),
  nextLaunch: launch,
});

const steps = fc.array(step, { minLength: 1, maxLength: 24, size: 'max' });

// The clock is part of the sequence, so that a seed always gives the same run.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

test(
  `nothing is lost in ${RUNS} random sequences of actions and faults`,
  () =>
    fc.assert(
      fc.asyncProperty(launch, steps, async (firstLaunch, sequence) => {
        const trial = new Trial();
        await trial.relaunch(firstLaunch);
        for (const [index, each] of sequence.entries()) {
          jest.setSystemTime(Date.UTC(2026, 0, 1, 0, index));
          await trial.take(each);
        }
        await trial.finish();
        jest.clearAllTimers();
        expect(trial.problems).toEqual([]);
      }),
      { numRuns: RUNS, seed: SEED, unbiased: true, includeErrorInReport: true },
    ),
  120_000 + RUNS * 500,
);
