import { MINERALS_BY_ID } from '@/constants/library';
import { applyIdentification } from '@/store/actions/outcomeActions';
import { chooseCandidate, rerun, saveRun, widenRun } from '@/store/actions/runActions';
import { deleteSession, linkSession, saveSession } from '@/store/actions/sessionActions';
import { changeSettings } from '@/store/actions/storageActions';
import { selectRun } from '@/store/selectors';
import { BLANK_PARAM } from '@/utils/readings/entries';
import { unpackCandidates } from '@/utils/sessions/snapshot';

import { launch } from './support/app';

const RUBY = { sg: { ...BLANK_PARAM, value: '4.00' }, color: 'red' };

let app;
const runOf = (id) => selectRun(app.getState(), id);
const storedSessions = async () => {
  await app.idle();
  return (await launch(app.phone)).sessions();
};

beforeEach(async () => {
  app = await launch();
});

test('with Auto-save off, a run is not stored', async () => {
  const run = runOf(app.identify());
  app.dispatch(chooseCandidate(run.id, run.candidates[1].mineralId));
  app.dispatch(widenRun(run));
  expect(await storedSessions()).toEqual([]);
});

test('with Auto-save on, one tap of Identify makes one session, with rank 1 on top', async () => {
  await app.dispatch(changeSettings({ autoSave: true }));
  const id = app.identify('1.762', RUBY);
  expect(await storedSessions()).toMatchObject([{ id, topMineralId: 'corundum' }]);
  await Promise.all([app.dispatch(saveRun(id)), app.dispatch(saveRun(id))]);
  expect(await storedSessions()).toHaveLength(1);
});

test('the toast saves the run just left, though the inputs have changed', async () => {
  const id = app.identify('1.762');
  app.identify('1.544');
  await app.dispatch(saveRun(id));
  expect(await storedSessions()).toMatchObject([{ id, ri: { value: 1.762 } }]);
});

test('choosing a candidate after a save updates that session and keeps its link', async () => {
  const session = await app.addSession();
  const { id: specimenId } = await app.add();
  await app.dispatch(linkSession(session, specimenId));
  const { mineralId } = runOf(session.id).candidates[2];
  app.dispatch(chooseCandidate(session.id, mineralId));
  expect(await storedSessions()).toMatchObject([{ topMineralId: mineralId, specimenId }]);
});

test('widening a saved run updates its results and keeps the readings as measured', async () => {
  const session = await app.addSession('2.300');
  app.dispatch(widenRun(runOf(session.id)));
  app.dispatch(widenRun(runOf(session.id)));
  const sessions = await storedSessions();
  expect(sessions).toMatchObject([{ ri: { mode: 'single', value: 2.3 }, widenings: 2 }]);
  expect(sessions[0].snapshot).not.toBe(session.snapshot);
  expect(unpackCandidates(sessions[0].snapshot)).toEqual(runOf(session.id).candidates);
});

test('a re-run never overwrites the stored session', async () => {
  const session = await app.addSession();
  const id = app.dispatch(rerun(session));
  app.dispatch(widenRun(runOf(id)));
  await app.dispatch(saveRun(id));
  const sessions = await storedSessions();
  expect(sessions).toHaveLength(2);
  expect(sessions).toContainEqual(session);
});

test('Undo puts a deleted session back as it was', async () => {
  const session = await app.addSession();
  await app.dispatch(deleteSession(session.id));
  expect(await storedSessions()).toEqual([]);
  await app.dispatch(saveSession(session));
  expect(await storedSessions()).toEqual([session]);
});

describe('using an identification', () => {
  let run;

  beforeEach(async () => {
    run = runOf(app.identify('1.762', { ...RUBY, specimenId: (await app.add()).id }));
    await app.dispatch(applyIdentification(run));
  });

  afterEach(() => jest.restoreAllMocks());

  test('from one reading stores the session and the mineral, and confirms nothing', async () => {
    const next = await launch(app.phone);
    expect(next.sessions()).toMatchObject([{ specimenId: run.specimenId }]);
    expect(next.specimens()).toMatchObject([
      { mineralId: 'corundum', status: 'needs_testing', authenticityConfirmed: false },
    ]);
  });

  test('leaves records that read right after their minerals leave the library', async () => {
    jest.spyOn(MINERALS_BY_ID, 'get').mockReturnValue(undefined);
    const restored = await launch();
    await restored.restore((await app.exportAll()).file);
    for (const next of [await launch(app.phone), restored]) {
      expect(next.specimens()).toMatchObject([{ mineralName: 'Corundum', variety: 'Ruby' }]);
      expect(next.sessions()[0].topTitle).toBe('Corundum, ruby');
      expect(unpackCandidates(next.sessions()[0].snapshot)).toEqual(run.candidates);
    }
  });
});
