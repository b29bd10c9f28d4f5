import { scoresOnMeasurement } from '@/utils/matching/matchScore';
import { describeExpected, explainMatch } from '@/utils/matching/reasons';
import { benchFacts } from '@/utils/readings/benchFacts';

import { fixtureMineral, libraryRow, range, readings } from './builders';

const QUARTZ = fixtureMineral('quartz');

test.each([
  [{ ri: 1.544, sg: 2.7 }, 'RI fits', 'SG 0.04 high'],
  [{ ri: range(1.53, 1.541), birefringence: 0.009 }, 'Birefringence fits', 'RI 0.003 low'],
  [{ ri: 1.55, sg: 2.65, color: 'purple' }, 'RI, SG and color fit', ''],
  [
    { sg: 2.6, opticCharacter: 'biaxial', color: 'red' },
    '',
    'SG 0.04 low · Not biaxial · Not listed in red',
  ],
])('quartz at %j', (given, fits, misses) => {
  expect(explainMatch(readings(given), QUARTZ, 'dot')).toEqual({ fits, misses });
});

test('a miss follows the decimal setting', () => {
  expect(explainMatch(readings({ sg: 2.7 }), QUARTZ, 'comma').misses).toBe('SG 0,04 high');
});

test('a row that scores on color alone is told from a near miss', () => {
  expect(scoresOnMeasurement(readings({ ri: 1.524, color: 'purple' }), QUARTZ)).toBe(false);
  expect(scoresOnMeasurement(readings({ ri: 1.525, color: 'purple' }), QUARTZ)).toBe(true);
});

test.each([
  [{ polariscope: 'double' }, 'RI and polariscope fit', ''],
  [
    { polariscope: 'double', opticSign: 'positive', longWave: 'inert' },
    'RI and 3 more tests fit',
    '',
  ],
  [{ opticSign: 'negative' }, 'RI fits', 'Optic sign: negative not expected'],
  [{ loupe: ['doubling', 'bubbles'] }, 'RI fits', 'Loupe: bubbles not expected'],
])('the observations %j are among the reasons', (seen, fits, misses) => {
  expect(explainMatch(readings({ ri: 1.55, ...seen }), libraryRow('quartz'), 'dot')).toEqual({
    fits,
    misses,
  });
});

test('a test that a material has no data for neither fits nor misses', () => {
  expect(explainMatch(readings({ ri: 1.55, longWave: 'strong' }), QUARTZ, 'dot')).toEqual({
    fits: 'RI fits',
    misses: '',
  });
});

test.each([
  ['diamond', 'ri', null, 'Over the limit'],
  ['pyrite', 'ri', null, 'Not measurable'],
  ['quartz', 'ri', null, '1,544–1,553'],
  ['corundum', 'opticCharacter', null, 'Uniaxial'],
  ['corundum', 'longWave', 'green', 'Inert'],
  ['corundum', 'pleochroism', 'colorless', 'None'],
  ['almandine', 'polariscope', null, 'Single or anomalous'],
  ['almandine', 'phenomenon', null, 'Sometimes star'],
  ['jadeite', 'polariscope', null, 'Aggregate'],
  ['zircon', 'loupe', null, 'Doubling'],
  ['peridot', 'color', null, 'Green'],
])('%s would show, for %s in %s, "%s"', (id, key, color, outcome) => {
  expect(describeExpected(key, libraryRow(id), { color }, 'comma')).toBe(outcome);
});

test('a material’s further tests are given by color where they differ, and left out where empty', () => {
  const factsOf = (id) =>
    Object.fromEntries(benchFacts(libraryRow(id)).map(({ label, value }) => [label, value]));
  expect(factsOf('corundum')).toMatchObject({
    Polariscope: 'Double',
    'Long-wave UV': expect.stringMatching(/^Red: strong/m),
  });
  expect(Object.keys(factsOf('pyrite'))).toEqual(['Transparency', 'Long-wave UV', 'Short-wave UV']);
});
