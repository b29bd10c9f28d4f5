import { filterByTab, sortSpecimens, totalWeight } from '@/utils/collection/browseCollection';
import { searchSpecimens } from '@/utils/collection/searchSpecimens';

import { specimen } from './builders';

const NEWEST_FIRST = Object.freeze([
  specimen({
    id: 'a',
    name: 'Parcel 10',
    catalogNumber: '10',
    status: 'needs_testing',
    originNotes: 'Paraíba, Brazil',
  }),
  specimen({
    id: 'b',
    mineralName: 'Corundum',
    variety: 'Ruby',
    catalogNumber: '0002',
    status: 'identified',
    carat: 1.5,
    storagePlace: 'Safe',
  }),
  specimen({ id: 'c', name: 'parcel 9', catalogNumber: '9', carat: 12, notes: 'Søren’s gift' }),
]);

const ids = (specimens) => specimens.map(({ id }) => id).join('');

test.each([
  ['  ', 'abc'],
  ['PARCEL', 'ac'],
  ['paraiba', 'a'],
  ['safe, corundum', 'b'],
  ['ruby', 'b'],
  ['#0002', 'b'],
  ["soren's", 'c'],
  ['ruby brazil', ''],
  ['.*', ''],
])('searching for "%s" finds "%s"', (query, found) => {
  expect(ids(searchSpecimens(NEWEST_FIRST, query))).toBe(found);
});

test.each([
  ['newest', 'abc'],
  ['name', 'cab'],
  ['carat', 'cba'],
  ['number', 'bca'],
])('sorting by %s gives %s', (order, sorted) => {
  expect(ids(sortSpecimens(NEWEST_FIRST, order))).toBe(sorted);
});

test.each([
  ['all', 'abc'],
  ['unknown', 'c'],
  ['needs_testing', 'a'],
])('the %s tab holds %s', (tab, held) => {
  expect(ids(filterByTab(NEWEST_FIRST, tab))).toBe(held);
});

test.each([
  ['newest', 'cba'],
  ['name', 'bac'],
  ['carat', 'bca'],
  ['number', 'acb'],
])('reversing %s gives %s, with an unweighed stone still last by carat', (order, sorted) => {
  expect(ids(sortSpecimens(NEWEST_FIRST, order, true))).toBe(sorted);
});

test.each([
  [
    [
      [1.5, 'ct'],
      [null, 'ct'],
      [12_344, 'ct'],
    ],
    'dot',
    'Total carats',
    '12,345.50',
  ],
  [[[12_345.5, 'ct']], 'comma', 'Total carats', '12.345,50'],
  [[[480, 'g']], 'dot', 'Total weight', '96 g'],
  [
    [
      [2.15, 'ct'],
      [6000, 'g'],
    ],
    'dot',
    'Total weight',
    '2.15 ct + 1.2 kg',
  ],
])('the weights %j add up', (weights, decimal, label, value) => {
  const specimens = weights.map(([carat, weightUnit]) => specimen({ carat, weightUnit }));
  expect(totalWeight(specimens, decimal)).toEqual({ label, value });
});
