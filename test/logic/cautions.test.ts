import { MINERALS } from '@/constants/library';
import { isGlassPossible, likelierNearMiss, overlookedAggregates } from '@/utils/matching/cautions';

import { libraryRow, range, rankedIds, readings } from './builders';

describe('glass', () => {
  test.each([
    ['one RI', { ri: 1.52, color: 'blue' }],
    ['a spot reading', { ri: range(1.535, 1.555, 'spot') }],
    ['a margin of doubt', { ri: range(1.5, 1.52) }],
    ['a range on an isotropic stone', { ri: range(1.515, 1.525), opticCharacter: 'isotropic' }],
  ])('is not ruled out by %s', (_, given) => {
    expect(isGlassPossible(readings(given), MINERALS)).toBe(true);
  });

  test.each([
    ['two shadow edges', { ri: range(1.544, 1.553) }],
    ['birefringence', { ri: 1.544, birefringence: 0.009 }],
    ['optic character', { ri: 1.544, opticCharacter: 'uniaxial' }],
    ['SG', { ri: 1.54, sg: 1.08 }],
  ])('is ruled out by %s', (_, given) => {
    expect(isGlassPossible(readings(given), MINERALS)).toBe(false);
  });
});

describe('an aggregate', () => {
  const named = (given) => overlookedAggregates(readings(given), MINERALS).map(({ id }) => id);
  const JADE = { ri: 1.66, sg: 3.33, color: 'green' };

  test('is named when it misses only because birefringence was entered as 0', () => {
    expect(named({ ...JADE, birefringence: 0 })[0]).toBe('jadeite');
  });

  test('is not named when another reading misses too', () => {
    expect(named({ ...JADE, birefringence: 0, sg: 3.6 })).not.toContain('jadeite');
  });

  test.each([JADE, { ...JADE, birefringence: 0.036 }, { birefringence: 0 }])(
    'is not named for %j',
    (given) => {
      expect(named(given)).toEqual([]);
    },
  );
});

describe('a near miss', () => {
  const named = (given) => likelierNearMiss(readings(given), rankedIds(given).map(libraryRow));
  const AMETHYST = {
    ri: range(1.544, 1.553),
    birefringence: 0.009,
    opticCharacter: 'uniaxial',
    color: 'purple',
  };

  test('is named when it is much likelier than the leader', () => {
    expect(named({ ...AMETHYST, sg: 2.69 }).id).toBe('quartz');
  });

  test.each([
    ['the likeliest leads', { ...AMETHYST, sg: 2.65 }],
    ['only the synthetic twin is likelier', { ri: range(1.571, 1.577), sg: 2.68, color: 'green' }],
    ['nothing is listed', { ri: 1.3 }],
  ])('is not named when %s', (_, given) => {
    expect(named(given)).toBeNull();
  });
});
