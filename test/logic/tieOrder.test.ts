import { fixtureMineral, OVER_THE_LIMIT, range, rankedIds } from './builders';

const WIDE = { riMin: 1.5, riMax: 1.6 };

describe('among equal Match %', () => {
  test.each([
    ['narrower', WIDE, {}],
    ['closer', { riMin: 1.548, riMax: 1.648 }, WIDE],
    ['commoner', { commonness: 'rare' }, { commonness: 'common' }],
    ['typically colored', { typicalColors: ['colorless'] }, { typicalColors: ['purple'] }],
    ['natural', { isSynthetic: true }, {}],
  ])('the %s material is first', (_, a, z) => {
    const minerals = [fixtureMineral('a', a), fixtureMineral('z', z)];
    expect(rankedIds({ ri: 1.548, color: 'purple' }, minerals)).toEqual(['z', 'a']);
  });

  test('the name decides last', () => {
    expect(rankedIds({ ri: 1.548 }, [fixtureMineral('z'), fixtureMineral('a')])).toEqual([
      'a',
      'z',
    ]);
  });

  test('the cap of 25 is applied after the order', () => {
    const crowd = Array.from({ length: 30 }, (_, index) => fixtureMineral(`a${index}`, WIDE));
    const ids = rankedIds({ ri: 1.548 }, [...crowd, fixtureMineral('z')]);
    expect(ids).toHaveLength(25);
    expect(ids[0]).toBe('z');
  });

  test.each([
    [undefined, 'crystal'],
    ['spot', 'isotropic'],
    ['widened', 'isotropic'],
  ])('a range with source %s puts the %s first', (source, first) => {
    const minerals = [
      fixtureMineral('crystal', {
        riMin: 1.535,
        riMax: 1.565,
        birefringenceMin: 0.02,
        birefringenceMax: 0.02,
      }),
      fixtureMineral('isotropic', {
        birefringenceMin: 0,
        birefringenceMax: 0,
        opticCharacter: 'isotropic',
      }),
    ];
    expect(rankedIds({ ri: range(1.54, 1.56, source) }, minerals)[0]).toBe(first);
  });
});

test('a higher Match % beats any likelihood', () => {
  const minerals = [
    fixtureMineral('likely'),
    fixtureMineral('fits', { ...WIDE, commonness: 'exotic' }),
  ];
  expect(rankedIds({ ri: 1.543 }, minerals)).toEqual(['fits', 'likely']);
});

describe('in the library', () => {
  test.each([
    ['corundum', 'one RI and SG', { ri: 1.762, sg: 4 }],
    ['quartz', 'two edges', { ri: range(1.544, 1.553) }],
    ['tourmaline', 'two edges', { ri: range(1.624, 1.644), color: 'green' }],
    ['spinel', 'its whole published range', { ri: range(1.712, 1.736), color: 'blue' }],
    ['jadeite', 'a spot reading', { ri: range(1.65, 1.67, 'spot'), color: 'green' }],
    ['diamond', 'an open-ended RI', { ri: OVER_THE_LIMIT, sg: 3.52 }],
    [
      'beryl',
      'readings that a synthetic shares',
      { ri: range(1.571, 1.577), sg: 2.7, color: 'green' },
    ],
    ['synthetic-spinel', 'its own higher RI', { ri: 1.728, sg: 3.64, color: 'blue' }],
    ['synthetic-emerald-flux', 'its own lower RI', { ri: range(1.561, 1.564), color: 'green' }],
  ])('%s is first from %s', (id, _, given) => {
    expect(rankedIds(given)[0]).toBe(id);
  });

  test('RI 1.544 alone lists quartz', () => {
    expect(rankedIds({ ri: 1.544 })).toContain('quartz');
  });

  test('a twin that reads the same comes straight after the natural stone', () => {
    expect(rankedIds({ ri: 1.715, sg: 3.58, color: 'blue' }).slice(0, 2)).toEqual([
      'spinel',
      'synthetic-spinel-flux',
    ]);
  });
});
