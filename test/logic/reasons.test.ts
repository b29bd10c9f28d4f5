import { explainMatch, scoresOnMeasurement } from '@/utils/matching/reasons';

import { fixtureMineral, range, readings } from './builders';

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
