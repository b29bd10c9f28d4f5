import { MINERALS } from '@/constants/library';
import { checkRiBounds } from '@/utils/reference/checkRiBounds';
import { countFilters, NO_FILTERS, passesFilters } from '@/utils/reference/filterMinerals';
import { searchMinerals } from '@/utils/reference/searchNames';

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

test('a variety passes only in its own colors', () => {
  const listed = (query, color) =>
    searchMinerals(query, { ...NO_FILTERS, colors: [color] }).map(({ variety }) => variety);
  expect(listed('ruby', 'red')).toContain('Ruby');
  expect(listed('ruby', 'blue')).toEqual([]);
  expect(listed('sapphire', 'pink')[0]).toBe('Pink sapphire');
});

test.each([
  ['1.50', '1.60', 1.5, 1.6],
  ['1.50', '', 1.5, null],
  ['', '1.60', null, 1.6],
  ['1.70', '1.60', null, null],
  ['1.50', '16', null, null],
  ['abc', '1.60', null, null],
])('the RI pair "%s", "%s" filters from %s to %s', (min, max, riMin, riMax) => {
  const { bounds, check } = checkRiBounds({ mode: 'range', value: '', min, max }, 'dot');
  expect(bounds).toEqual({ riMin, riMax });
  expect(check.status === 'invalid').toBe((riMin ?? riMax) === null);
});
