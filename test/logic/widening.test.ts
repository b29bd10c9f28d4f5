import { findCandidates } from '@/utils/matching/candidates';
import { widenReadings } from '@/utils/readings/spans';

import { range, readings } from './builders';

test('each tap adds one tolerance to both sides of every reading', () => {
  const measured = readings({ ri: range(1.762, 1.77), birefringence: 0.05, sg: 4, color: 'red' });
  expect(widenReadings(measured, 2)).toEqual(
    readings({
      ri: range(1.722, 1.81, 'widened'),
      birefringence: range(0.03, 0.07, 'widened'),
      sg: range(3.8, 4.2, 'widened'),
      color: 'red',
    }),
  );
});

test('widening stops at the input limits', () => {
  expect(widenReadings(readings({ ri: 2.99, birefringence: 0 }), 1)).toEqual(
    readings({ ri: range(2.97, 3, 'widened'), birefringence: range(0, 0.01, 'widened') }),
  );
});

test('widening finds candidates and leaves the measured readings alone', () => {
  const measured = readings({ ri: 1.3 });
  expect(findCandidates(measured, 0)).toEqual([]);
  expect(findCandidates(measured, 6).map(({ mineralId }) => mineralId)).toContain('opal');
  expect(measured).toEqual(readings({ ri: 1.3 }));
});
