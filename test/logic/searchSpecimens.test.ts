import * as fc from 'fast-check';

import { findPlaces, keptIn, placesOf, suggestPlaces } from '@/utils/collection/places';
import { searchSpecimens } from '@/utils/collection/searchSpecimens';

import { SEEDED, specimen } from './builders';

const corundum = { mineralId: 'corundum', mineralName: 'Corundum' };

const COLLECTION = Object.entries({
  a: { storagePlace: 'Cabinet A, tray 2', name: 'Parcel 42', notes: 'Was in cabinet B.' },
  b: { storagePlace: 'Cabinet B, tray 2', catalogNumber: 'JM-42', ...corundum, color: 'blue' },
  c: { storagePlace: 'cabinet b tray 02', catalogNumber: '0042', ...corundum, color: 'red' },
  d: { storagePlace: 'Cabinet B, tray 21', catalogNumber: '0002', notes: 'Safe to wash. Colored.' },
  e: { storagePlace: 'Safe, box 1', catalogNumber: '0420', mineralId: 'nephrite', color: 'gray' },
  f: { storagePlace: 'Safe, box 12', catalogNumber: '0001', formerNumbers: ['MOG-17'] },
  g: { storagePlace: 'Safe', mineralName: 'Cubanite', associates: ['Siderite'], notes: '1.42 ct' },
  h: { storagePlace: 'Rose quartz shelf', source: 'Tucson show', acquiredOn: '2019-02-03' },
  i: { name: 'Rose quartz' },
  j: { mineralId: 'iolite', mineralName: 'Iolite', color: 'blue' },
  k: { mineralId: 'tigers-eye', mineralName: "Tiger's-eye" },
  l: { mineralId: 'tourmaline', mineralName: 'Tourmaline' },
  m: { mineralId: 'synthetic-spinel', mineralName: 'Synthetic spinel' },
}).map(([id, fields], index) => specimen({ id, updatedAt: `202${index}`, ...fields }));

const ids = (specimens) => specimens.map(({ id }) => id).join('');

test.each([
  ['Cabinet B, tray 2', 'bc'],
  ['tray 2 cabinet b', 'bc'],
  ['cabinet b', 'bcd'],
  ['tray 2', 'abc'],
  ['Box 1', 'e'],
  ['box1', 'e'],
  ['safe', 'efg'],
  ['ruby cabinet b', 'c'],
  ['Cabinet C', ''],
  ['rose quartz', 'hi'],
  ['42', 'cba'],
  ['#0042', 'cba'],
  ['jm-42', 'b'],
  ['mog 17', 'f'],
  ['1.42', 'g'],
  ['blue sapphire', 'b'],
  ['blue s', 'b'],
  ['water sapphire', 'j'],
  ['paraiba', ''],
  ['elbaite', 'l'],
  ['rubies cabinet b', 'c'],
  ['tigers eye', 'k'],
  ['lab grown spinel', 'm'],
  ['gold ring ruby', ''],
  ['red', 'c'],
  ['grey jade', 'e'],
  ['sider', 'g'],
  ['tucson 2019', 'h'],
])('"%s" finds %s', (query, found) => {
  expect(ids(searchSpecimens(COLLECTION, query))).toBe(found);
});

test('the name of a place finds exactly what is kept there, whatever the numbers and notes say', () => {
  const place = fc
    .tuple(fc.constantFrom('Cabinet A, tray', 'Cabinet B, tray', 'Box', 'Ящик'), fc.nat(22))
    .map((parts) => parts.join(' '));
  const stones = fc.record({
    storagePlace: place,
    notes: place,
    catalogNumber: fc.nat(22).map(String),
  });
  fc.assert(
    fc.property(fc.array(stones.map(specimen), { minLength: 1, size: 'medium' }), (all) => {
      const [{ storagePlace }] = all;
      expect(searchSpecimens(all, storagePlace.toUpperCase())).toEqual(
        all.filter((each) => each.storagePlace === storagePlace),
      );
    }),
    SEEDED,
  );
});

test('any text can be searched for, and finds the specimen that bears it as its name', () => {
  fc.assert(
    fc.property(fc.string(), (name) => {
      expect(
        searchSpecimens(
          [specimen({ name: name.replace(/[\s,#]/g, '') })],
          name.replace(/[\s,#]/g, ''),
        ),
      ).toHaveLength(1);
    }),
    SEEDED,
  );
});

test('spellings of one place count together, and places stand in the order of their numbers', () => {
  expect(findPlaces(placesOf(COLLECTION), 'cab b').map(({ name, count }) => [name, count])).toEqual(
    [
      ['Cabinet B, tray 2', 2],
      ['Cabinet B, tray 21', 1],
    ],
  );
  expect(ids(keptIn(COLLECTION, 'Cabinet B, tray 2'))).toBe('bc');
  expect(ids(keptIn(COLLECTION, ''))).toBe('ijklm');
});

test.each([
  ['', ['Rose quartz shelf', 'Safe', 'Safe, box 12', 'Safe, box 1']],
  ['safe box 1', ['Safe, box 1', 'Safe, box 12']],
  ['Safe, box 1', []],
])('the form offers for "%s" the places %j', (text, places) => {
  expect(suggestPlaces(COLLECTION, text)).toEqual(places);
});
