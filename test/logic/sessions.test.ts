import { judgeRun } from '@/utils/sessions/judgeRun';
import { latestReadings } from '@/utils/sessions/latestReadings';
import { searchSessions } from '@/utils/sessions/searchSessions';
import { sessionOfRun } from '@/utils/sessions/sessionOfRun';

import { readings, specimen } from './builders';

test('a stone’s latest readings take each input from the newest session that has it', () => {
  const sessions = [
    { sg: 3.95, loupe: [] },
    { ri: 1.76, sg: 3.5, color: 'red', polariscope: 'single', loupe: ['join'], isMounted: true },
    { ri: 1.7, opticCharacter: 'isotropic' },
  ].map(readings);
  expect(latestReadings(sessions)).toEqual(
    readings({
      ri: 1.76,
      sg: 3.95,
      color: 'red',
      opticCharacter: 'isotropic',
      polariscope: 'single',
      loupe: [],
    }),
  );
  expect(latestReadings([])).toBeNull();
});

test('a re-run of old readings does not make them the latest', () => {
  const sessions = [{ ...readings({ ri: 1.7 }), isRerun: true }, readings({ ri: 1.76 })];
  expect(latestReadings(sessions).ri.value).toBe(1.76);
});

describe('searching History', () => {
  const saved = (id, given, fields) =>
    sessionOfRun(judgeRun({ id, readings: readings(given), ...fields }), '');
  const sessions = [
    saved('a', { ri: 2.417, loupe: ['bubbles'] }, { label: 'Müller estate', specimenId: 'ring' }),
    saved('b', { ri: 1.762, sg: 4, color: 'red' }, { note: 'Lines at 694 nm' }),
  ];
  const specimens = [specimen({ id: 'ring', name: 'Solitaire', catalogNumber: 'JM-7' })];

  test.each([
    ['', 'ab'],
    ['muller', 'a'],
    ['bubbles', 'a'],
    ['RUBY 694', 'b'],
    ['#jm-7 solitaire', 'a'],
    ['1.76', 'b'],
    ['2,417', 'a'],
    ['ruby estate', ''],
  ])('for "%s" finds %s', (query, ids) => {
    expect(
      searchSessions(sessions, query, specimens)
        .map(({ id }) => id)
        .join(''),
    ).toBe(ids);
  });
});
