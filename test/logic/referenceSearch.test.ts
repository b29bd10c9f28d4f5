import * as fc from 'fast-check';

import { MINERALS } from '@/constants/library';
import { candidateTitle } from '@/utils/library/titles';
import { varietiesOf } from '@/utils/library/varieties';
import { pickerRows } from '@/utils/reference/pickerRows';
import { resolveName } from '@/utils/reference/readName';
import { searchMinerals, searchNames } from '@/utils/reference/searchNames';
import { splitNames } from '@/utils/reference/splitNames';

const found = (query) => searchMinerals(query).map(({ mineral }) => mineral.id);

test.each([
  [' RUBY ', 'corundum', 'Ruby'],
  ['rubies', 'corundum', 'Ruby'],
  ['blue sapphire', 'corundum', 'Sapphire'],
  ['aqua marine', 'beryl', 'Aquamarine'],
  ['tigers eye', 'tigers-eye', null],
  ['Tiger’s-eye', 'tigers-eye', null],
  ['cz', 'cubic-zirconia', null],
  ['hauyne', 'hauyne', null],
  ['tsavorite garnet', 'grossular', 'Tsavorite'],
  ['demantoid garnet', 'andradite', 'Demantoid'],
  ['Corundum, ruby', 'corundum', 'Ruby'],
  ['Quartz, smokey', 'quartz', 'Smoky quartz'],
  ['Beryl var. Morganite', 'beryl', 'Morganite'],
  ['Quartz var Agate', 'chalcedony', 'Agate'],
  ['Actinolite var. Nephrite', 'nephrite', null],
  ['Tanzanite (Zoisite)', 'zoisite', 'Tanzanite'],
  ["Gypsum (ram's horn)", 'gypsum', null],
  ['Turquoise (dyed howlite)', 'howlite', 'Dyed howlite'],
  ['Phantom quartz', 'quartz', 'Phantom quartz'],
  ['rough diamond', 'diamond', null],
  ['emerald cut diamond', 'diamond', null],
  ['sapphire blue tourmaline', 'tourmaline', null],
  ['Herkimer diamond', 'quartz', 'Herkimer diamond'],
  ['Pecos diamond', 'quartz', null],
  ['Ruby jack', 'sphalerite', null],
  ['Smoky qtz', 'quartz', 'Smoky quartz'],
  ['Agate after calcite', 'chalcedony', 'Agate'],
  ['lab-grown ruby', 'synthetic-corundum', 'Synthetic ruby'],
  ['Ruby (Verneuil)', 'synthetic-corundum', 'Synthetic ruby'],
  ['created padparadscha', 'synthetic-corundum', null],
  ['18k gold ring with sapphire', 'corundum', 'Sapphire'],
])('"%s" surely means %s', (query, id, variety) => {
  expect(searchMinerals(query)[0]).toMatchObject({ mineral: { id }, variety, isGuess: false });
  expect(resolveName(query)).toMatchObject({ mineral: { id }, variety });
});

test('a color beside a name is kept, and picks no variety of another color', () => {
  expect(searchNames('grey spinel')[0]).toMatchObject({ variety: null, color: 'gray' });
  expect(searchNames('grey spinel').map(({ variety }) => variety)).not.toContain('Red spinel');
  expect(resolveName('blue ruby')).toMatchObject({ variety: 'Ruby', color: null });
});

test.each([
  ['saphire', 'corundum', 'Sapphire'],
  ['saph', 'corundum', 'Sapphire'],
  ['crysocolla', 'chrysocolla', null],
  ['blue saphire', 'corundum', 'Sapphire'],
  ['berl', 'beryl', null],
  ['emrald', 'beryl', 'Emerald'],
  ['amethist', 'quartz', 'Amethyst'],
  ['tourmeline', 'tourmaline', null],
  ['qaurtz', 'quartz', null],
  ['flourite', 'fluorite', null],
  ['cerrusite', 'cerussite', null],
  ['meteorite', 'iron-meteorite', null],
  ['garent', 'almandine', null],
  ['demantiod garnet', 'andradite', 'Demantoid'],
  ['simulated diamond', 'diamond', null],
  ['synthetic topaz', 'topaz', null],
])('"%s" is only a guess at %s', (query, id, variety) => {
  expect(searchMinerals(query)[0]).toMatchObject({ mineral: { id }, variety, isGuess: true });
  expect(resolveName(query)).toBeNull();
});

test.each([
  'autunite',
  'cubanite',
  'humite',
  'pseudomalachite',
  'Ferro-actinolite',
  'Calcio-olivine',
  'Stony meteorite',
  'lead',
  'native iron',
  'garnet schist',
  'Cubanite on siderite',
])('"%s" is no ordinary hit for something else', (query) => {
  expect(searchNames(query).filter(({ isGuess }) => !isGuess)).toEqual([]);
});

test('a name that is still being typed lists what it begins, and is never taken unasked', () => {
  expect(searchMinerals('rough diam')[0]).toMatchObject({
    mineral: { id: 'diamond' },
    isGuess: false,
  });
  expect(searchMinerals('star sapp')[0]).toMatchObject({ variety: 'Star sapphire' });
  expect(resolveName('tanzan')).toBeNull();
});

test('a group lists its members, and is not one of them', () => {
  expect(found('jade').slice(0, 2)).toEqual(['jadeite', 'nephrite']);
  expect(found('garnets')).toEqual(expect.arrayContaining(['almandine', 'uvarovite']));
  expect(['garnet', 'red garnet', 'jade', 'feldspar'].map(resolveName)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('every material is found by its name, and every variety by the title that the app gives it', () => {
  const missed = MINERALS.flatMap((mineral) =>
    [null, ...varietiesOf(mineral)]
      .map((variety) => candidateTitle({ name: mineral.name, variety }))
      .filter(
        (title) =>
          !found(title)
            .slice(0, mineral.isSynthetic ? 2 : 1)
            .includes(mineral.id),
      ),
  );
  expect(missed).toEqual([]);
  expect(MINERALS.filter((each) => resolveName(each.name)?.mineral !== each)).toEqual([]);
});

test('trade stones come before rarities that share a word', () => {
  expect(found('ruby').slice(0, 2)).toEqual(['corundum', 'synthetic-corundum']);
});

test('letters that only meet across two words are no match', () => {
  expect(found('cz')).toEqual(['cubic-zirconia']);
});

test('names list each variety, and materials list each row once', () => {
  const varieties = searchNames('sapphire').map(({ variety }) => variety);
  expect(varieties).toEqual(expect.arrayContaining(['Sapphire', 'Star sapphire']));
  expect(found('sapphire').filter((id) => id === 'corundum')).toHaveLength(1);
});

test('a blank query lists the whole library', () => {
  expect(found(' ')).toEqual(MINERALS.map(({ id }) => id));
});

test('nonsense and a pasted page find nothing', () => {
  expect(found('zzzz')).toEqual([]);
  expect(found('quartz '.repeat(500))).toEqual([]);
});

test('any text gives hits that are all guesses or none, each material once', () => {
  const word = fc.oneof(
    fc.constantFrom('ruby', 'var.', '(', ')', 'on', ',', 'lab', 'jade'),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), (words) => {
      const hits = searchMinerals(words.join(' '));
      expect(new Set(hits.map(({ isGuess }) => isGuess)).size).toBeLessThan(2);
      expect(new Set(hits.map(({ mineral }) => mineral)).size).toBe(hits.length);
    }),
    { seed: 13 },
  );
});

test.each([
  ['Fluorite on Quartz', ['Fluorite', 'Quartz']],
  ['Cubanite (TL), Siderite & Pyrrhotite', ['Cubanite (TL)', 'Siderite', 'Pyrrhotite']],
  ['Calcite/Galena; Pyrite, and Barite', ['Calcite', 'Galena', 'Pyrite', 'Barite']],
  ['Corundum, ruby in marble', ['Corundum, ruby', 'marble']],
  ['Quartz w/Hematite', ['Quartz', 'Hematite']],
  ['Quartz w. Hematite', ['Quartz', 'Hematite']],
  ['Amethyst (with calcite)', ['Amethyst', 'calcite']],
  ['Desert rose (gypsum/baryte)', ['Desert rose (gypsum/baryte)']],
  ['Black and white agate', ['Black and white agate']],
  ['Sapphire, 1.2 ct oval', ['Sapphire, 1.2 ct oval']],
  ['Garnet on matrix', ['Garnet on matrix']],
  ['Ruby, synthetic', ['Ruby, synthetic']],
])('"%s" lists %j', (text, names) => {
  expect(splitNames(text)).toEqual(names);
});

test('the picker offers the typed text first, last or not at all, as the library answers it', () => {
  const kinds = (query) =>
    pickerRows(query, true).map((row) => ('kind' in row ? row.kind : 'name'));
  expect(kinds('cubanite')).toEqual(['asTyped']);
  expect(kinds('qaurtz').slice(0, 3)).toEqual(['asTyped', 'guessHeading', 'name']);
  expect(kinds('garnet').slice(0, 2)).toEqual(['asTyped', 'name']);
  expect(kinds('tanzan').at(-1)).toBe('asTyped');
  expect(kinds('ruby')).not.toContain('asTyped');
});
