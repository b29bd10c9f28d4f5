import {
  identifiedAs,
  identityTitle,
  pickedIdentity,
  recolor,
  specimenTitle,
} from '@/utils/collection/identity';

import { libraryRow, specimen } from './builders';

const pick = (id, variety, color = null) => pickedIdentity(libraryRow(id), variety, color);

test('Ruby is red corundum', () => {
  expect(pick('corundum', 'Ruby', 'blue')).toEqual({
    mineralId: 'corundum',
    mineralName: 'Corundum',
    variety: 'Ruby',
    color: 'red',
  });
});

test.each([
  ['corundum', 'Star ruby', null, 'red'],
  ['quartz', 'Citrine', 'orange', 'orange'],
  ['quartz', 'Citrine', null, 'yellow'],
  ['corundum', 'Star sapphire', 'black', 'black'],
  ['quartz', 'Ametrine', 'purple', 'purple'],
  ['corundum', null, 'green', 'green'],
])('picking %s as %s for a stone colored %s gives %s', (id, variety, before, after) => {
  expect(pick(id, variety, before).color).toBe(after);
});

test('a variety that names a color follows it, and any other stays', () => {
  expect(recolor(pick('corundum', 'Ruby'), 'blue').variety).toBe('Sapphire');
  expect(recolor(pick('corundum', 'Ruby'), 'black').variety).toBeNull();
  expect(recolor(pick('quartz', 'Rutilated quartz'), 'yellow').variety).toBe('Rutilated quartz');
});

test('an identification keeps only what it does not contradict', () => {
  const before = pick('corundum', 'Star ruby');
  expect(identifiedAs({ mineralId: 'corundum', name: 'Corundum' }, null, before)).toEqual(before);
  expect(identifiedAs({ mineralId: 'glass', name: 'Glass' }, null, before)).toEqual({
    mineralId: 'glass',
    mineralName: 'Glass',
    variety: null,
    color: 'red',
  });
});

test.each([
  [{ name: 'Ring stone', variety: 'Ruby' }, 'Ring stone'],
  [{ mineralName: 'Corundum', variety: 'Ruby' }, 'Ruby'],
  [{ mineralId: 'withdrawn', mineralName: 'Corundum' }, 'Corundum'],
  [{}, 'Unidentified'],
])('%j is titled %s', (fields, title) => {
  expect(specimenTitle(specimen(fields))).toBe(title);
});

test('an identity reads as species, then variety', () => {
  expect(identityTitle(pick('corundum', 'Ruby'))).toBe('Corundum, ruby');
  expect(identityTitle(specimen())).toBeNull();
});
