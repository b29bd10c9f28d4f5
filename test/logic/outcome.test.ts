import { planOutcome } from '@/utils/collection/outcome';
import { judgeRun } from '@/utils/sessions/judgeRun';

import { libraryRow, range, readings, specimen } from './builders';

const FIRM = { ri: range(1.762, 1.77), sg: 4, color: 'red' };
const LIKELY = { ri: 1.762, sg: 4 };
const OPEN = { ri: 1.762 };
const NONE = { ri: range(1.762, 1.77), birefringence: 0.008, sg: 2 };

const known = (mineralId, status, variety = null) =>
  specimen({ mineralId, mineralName: libraryRow(mineralId).name, status, variety });

function outcomeOf(given, before, chosenId = null) {
  const { mineralId, variety, status } = planOutcome(
    judgeRun({ readings: readings(given), chosenId }),
    before,
  ).stone;
  return [mineralId, variety, status];
}

test.each([
  [FIRM, ['corundum', 'Ruby', 'identified']],
  [LIKELY, ['corundum', null, 'needs_testing']],
  [OPEN, [null, null, 'needs_testing']],
  [NONE, [null, null, 'needs_testing']],
  [{ ri: range(1.577, 1.583), sg: 2.72, color: 'green' }, ['beryl', null, 'identified']],
])('%j gives a new specimen and a linked one %j', (given, expected) => {
  expect(outcomeOf(given)).toEqual(expected);
  expect(outcomeOf(given, specimen({ status: 'needs_testing' }))).toEqual(expected);
});

test('the user’s own choice is Identified, whatever the verdict', () => {
  expect(outcomeOf(OPEN, known('corundum', 'identified'), 'rhodolite')).toEqual([
    'rhodolite',
    null,
    'identified',
  ]);
});

test.each([
  [
    'while the verdict is open',
    OPEN,
    ['rhodolite', 'identified'],
    ['rhodolite', null, 'identified'],
  ],
  [
    'while another is likelier',
    LIKELY,
    ['pyrope-spessartine', 'identified'],
    ['pyrope-spessartine', null, 'identified'],
  ],
  [
    'with its variety',
    FIRM,
    ['corundum', 'identified', 'Star ruby'],
    ['corundum', 'Star ruby', 'identified'],
  ],
  [
    'as a synthetic, and a firm verdict completes it',
    FIRM,
    ['synthetic-corundum', 'needs_testing'],
    ['synthetic-corundum', null, 'identified'],
  ],
  ['when it fails an open verdict', OPEN, ['quartz', 'identified'], ['quartz', null, 'identified']],
])('a known mineral stays %s', (_, given, before, expected) => {
  expect(outcomeOf(given, known(...before))).toEqual(expected);
});

test('a known natural gives way to its synthetic on the signs of one', () => {
  const [mineralId] = outcomeOf(
    { ...FIRM, loupe: ['curved_lines'] },
    known('corundum', 'identified'),
  );
  expect(mineralId).toBe('synthetic-corundum');
});

test('a firm verdict never completes a specimen of the other origin', () => {
  const flux = { ri: range(1.561, 1.564), sg: 2.65, color: 'green' };
  expect(outcomeOf(flux, known('beryl', 'needs_testing'))[0]).toBe('synthetic-emerald-flux');

  const inert = {
    ri: 1.722,
    sg: 3.6,
    color: 'blue',
    polariscope: 'single',
    longWave: 'inert',
    shortWave: 'inert',
  };
  expect(outcomeOf(inert, known('synthetic-spinel', 'needs_testing'))).toEqual([
    'synthetic-spinel',
    null,
    'needs_testing',
  ]);
});
