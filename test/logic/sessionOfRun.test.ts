import { LIBRARY_VERSION } from '@/constants/library';
import { findCandidates } from '@/utils/matching/candidates';
import { judgeRun } from '@/utils/sessions/judgeRun';
import { readingsOf, recordedChoice, sessionOfRun } from '@/utils/sessions/sessionOfRun';
import { packCandidates, unpackCandidates } from '@/utils/sessions/snapshot';

import { readings } from './builders';

const NOW = '2026-03-01T10:00:00.000Z';
const RUBY = readings({ ri: 1.762, sg: 4, color: 'red' });
const RUN = judgeRun({ id: 'run', createdAt: NOW, readings: RUBY });

const save = (fields) => sessionOfRun({ ...RUN, ...fields }, NOW);

test('a run is saved under its own id, with the likeliest as the top match', () => {
  expect(save()).toMatchObject({
    id: 'run',
    topMineralId: 'corundum',
    topTitle: 'Corundum, ruby',
    topMatchPct: 100,
    libraryVersion: LIBRARY_VERSION,
  });
});

test('a chosen candidate replaces the likeliest, as long as it is listed', () => {
  expect(save({ chosenId: 'almandine' }).topMineralId).toBe('almandine');
  expect(save({ chosenId: 'opal' }).topMineralId).toBe('corundum');
});

test('a run without candidates has no top match', () => {
  expect(save({ candidates: [] })).toMatchObject({ topMineralId: null, topTitle: null });
});

test('a widened run keeps the measured readings and the count', () => {
  const saved = save({ widenings: 2, candidates: findCandidates(RUBY, 2) });
  expect(readingsOf(saved)).toEqual(RUBY);
  expect(saved.widenings).toBe(2);
});

test('a snapshot keeps all that its rows show, without the library', () => {
  const [first] = RUN.candidates;
  const rows = [
    ...RUN.candidates,
    { ...first, mineralId: 'withdrawn' },
    { ...first, figures: null },
  ];
  expect(unpackCandidates(packCandidates(rows))).toEqual(rows);
});

test.each(['', '[["corundum"', '{}', '[1]'])('the damaged snapshot %j gives no rows', (text) => {
  expect(unpackCandidates(text)).toEqual([]);
});

test.each([
  ['the verdict’s own pick', {}, null],
  ['a choice that agrees with the verdict', { isChosen: true }, 'corundum'],
  ['a version 1.0 session at rank 1', { verdict: null }, null],
  ['a version 1.0 session below rank 1', { verdict: null, topMineralId: 'almandine' }, 'almandine'],
])('the recorded choice of %s', (_, fields, choice) => {
  expect(recordedChoice({ ...save(), ...fields })).toBe(choice);
});
