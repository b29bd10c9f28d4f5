import { MINERALS } from '@/constants/library';
import { countFilters, NO_FILTERS, passesFilters } from '@/utils/reference/filterMinerals';

import { fixtureMineral } from './builders';

test.each([
  [{ riMin: 1.553 }, true],
  [{ riMin: 1.554 }, false],
  [{ riMax: 1.544 }, true],
  [{ riMax: 1.543 }, false],
  [{ riMin: 1.546, riMax: 1.548 }, true],
  [{ colors: ['red', 'purple'] }, true],
  [{ colors: ['red'] }, false],
  [{ crystalSystem: 'trigonal', origin: 'natural' }, true],
  [{ crystalSystem: 'trigonal', origin: 'synthetic' }, false],
  [{ crystalSystem: 'cubic' }, false],
])('quartz passes %j: %s', (filters, passes) => {
  expect(passesFilters(fixtureMineral('quartz'), { ...NO_FILTERS, ...filters })).toBe(passes);
});

test('without filters every material passes', () => {
  expect(MINERALS.filter((row) => !passesFilters(row, NO_FILTERS))).toEqual([]);
});

test('several colors count as one filter, and so do both ends of the RI range', () => {
  expect(countFilters(NO_FILTERS)).toBe(0);
  expect(countFilters({ ...NO_FILTERS, colors: ['red', 'blue'], riMin: 1.5, riMax: 1.6 })).toBe(2);
});
