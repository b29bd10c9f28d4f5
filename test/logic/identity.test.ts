import {
  associatesLine,
  changesIdentity,
  identifiedAs,
  identityTitle,
  offerVariety,
  pickedIdentity,
  recolor,
  specimenTitle,
} from '@/utils/collection/identity';
import { drawingOf } from '@/utils/collection/specimenDrawing';
import { shapeOf } from '@/utils/drawing/stoneShapes';

import { libraryRow, specimen } from './builders';

const pick = (id, variety, color = null) => pickedIdentity(libraryRow(id), variety, color);

test('Ruby is red corundum', () => {
  expect(pick('corundum', 'Ruby')).toEqual({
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
  ['corundum', 'Sapphire', 'yellow', 'yellow'],
  ['beryl', 'Emerald', null, 'green'],
  ['corundum', null, 'green', 'green'],
])('picking %s as %s for a stone colored %s gives %s', (id, variety, before, after) => {
  expect(pick(id, variety, before).color).toBe(after);
});

test('a color gives the variety that it defines, and replaces none', () => {
  expect(recolor(pick('corundum', null), 'red').variety).toBe('Ruby');
  expect(recolor(pick('beryl', 'Aquamarine'), 'green').variety).toBe('Aquamarine');
  expect(recolor(pick('orthoclase', 'Moonstone'), 'gray').variety).toBe('Moonstone');
});

const CUBANITE = specimen({ mineralName: 'Cubanite' });

test.each([
  ['naming an unknown', specimen(), pick('corundum', 'Ruby'), false],
  ['adding a variety', pick('corundum', null), pick('corundum', 'Ruby'), false],
  ['another color', pick('corundum', 'Ruby'), pick('corundum', 'Ruby', 'pink'), false],
  ['another variety', pick('corundum', 'Ruby'), pick('corundum', 'Sapphire'), true],
  ['dropping the variety', pick('corundum', 'Ruby'), pick('corundum', null), true],
  ['another mineral', pick('corundum', null), pick('glass', null), true],
  ['clearing the mineral', pick('corundum', null), specimen(), true],
  ['keeping a typed mineral', CUBANITE, CUBANITE, false],
  ['replacing a typed mineral', CUBANITE, pick('glass', null), true],
])('whether %s changes the identity', (_, before, after, isChange) => {
  expect(changesIdentity(before, after)).toBe(isChange);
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

test.each([
  ['beryl', null, 'green', 'Emerald'],
  ['beryl', 'Aquamarine', 'pink', 'Morganite'],
  ['corundum', 'Ruby', 'blue', 'Sapphire'],
  ['corundum', 'Ruby', 'red', undefined],
  ['quartz', 'Rutilated quartz', 'yellow', undefined],
])('%s as %s in %s is offered %s, and not given it', (id, variety, color, offered) => {
  const stone = recolor(pick(id, variety), color);
  expect(stone.variety).toBe(variety);
  expect(offerVariety(stone)?.variety).toBe(offered);
});

test.each([
  [pick('corundum', null), 'oval', null],
  [{ ...pick('corundum', 'Sapphire'), color: null }, 'oval', 'blue'],
  [{ ...pick('corundum', 'Ruby'), stoneForm: 'cabochon' }, 'cabochon', 'red'],
  [{ ...pick('nephrite', null), stoneForm: 'carving' }, 'bead', null],
  [{ ...pick('opal', null), stoneForm: 'faceted' }, 'oval', null],
  [{ ...pick('quartz', null), carat: 480 }, 'prisms', null],
  [{ ...pick('quartz', null), carat: 20, weightUnit: 'g' }, 'prisms', null],
  [{ ...pick('quartz', null), associates: ['Pyrite'] }, 'prisms', null],
  [pick('wulfenite', null), 'prisms', null],
  [pick('galena', null), 'cubes', null],
  [CUBANITE, 'rough', null],
])('drawing %# claims only what is known', (fields, shape, color) => {
  const drawn = drawingOf(specimen(fields));
  expect([shapeOf(libraryRow(drawn.mineralId), drawn.stoneForm), drawn.color]).toEqual([
    shape,
    color,
  ]);
});

test('associates are listed in lower case, but for the symbols of elements', () => {
  expect(associatesLine({ associates: ['QUARTZ', 'Stilbite-Ca', 'Monazite-(Ce)'] })).toBe(
    'with quartz, stilbite-Ca, monazite-(Ce)',
  );
});
