import { MINERALS } from '@/constants/library';
import { searchMinerals, searchNames } from '@/utils/reference/searchNames';

const found = (query) => searchMinerals(query).map(({ mineral }) => mineral.id);

test.each([
  ['saphire', 'corundum', 'Sapphire'],
  ['blue sapphire', 'corundum', 'Sapphire'],
  ['aqua marine', 'beryl', 'Aquamarine'],
  ['berl', 'beryl', null],
  ['tigers eye', 'tigers-eye', null],
  ['Tiger’s-eye', 'tigers-eye', null],
  ['emrald', 'beryl', 'Emerald'],
  ['amethist', 'quartz', 'Amethyst'],
  ['tourmeline', 'tourmaline', null],
  ['garnit', 'almandine', null],
  ['cz', 'cubic-zirconia', 'CZ'],
  ['hauyne', 'hauyne', null],
  [' RUBY ', 'corundum', 'Ruby'],
])('"%s" finds %s first', (query, id, variety) => {
  expect(searchMinerals(query)[0]).toMatchObject({ mineral: { id }, variety });
});

test('every material is first for its exact name', () => {
  const beaten = MINERALS.filter(({ id, name }) => found(name)[0] !== id);
  expect(beaten.map(({ name }) => name)).toEqual([]);
});

test('trade stones come before rarities that share a word', () => {
  expect(found('jade').slice(0, 2)).toEqual(['jadeite', 'nephrite']);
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
