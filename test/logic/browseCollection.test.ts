import {
  filterByTab,
  searchSpecimens,
  sortSpecimens,
  totalCarats,
} from '@/utils/collection/browseCollection';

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

test('the total skips stones that were not weighed', () => {
  expect(totalCarats(NEWEST_FIRST)).toBe(13.5);
});
