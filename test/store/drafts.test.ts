import { applyIdentification, startSpecimenFromRun } from '@/store/actions/outcomeActions';
import { recoverDraft } from '@/store/actions/photoActions';
import {
  deleteSpecimen,
  editSpecimen,
  saveDraft,
  startSpecimen,
} from '@/store/actions/specimenActions';
import { changeSettings } from '@/store/actions/storageActions';
import { selectRun } from '@/store/selectors';
import { draftClosed, draftEdited } from '@/store/slices/draftSlice';
import { image } from '@/test/standIns/memoryPhotos';

import { launch, start } from './support/app';

async function launchWithForm(fields = {}) {
  const app = await launch();
  await app.dispatch(startSpecimen());
  app.dispatch(draftEdited(fields));
  await app.idle();
  return app;
}

test('a draft survives a kill with its photos and its half-typed text', async () => {
  const killed = await launchWithForm();
  await killed.pick([image('crown')]);
  killed.dispatch(draftEdited({ name: 'Tsavor', carat: '1,' }));
  await killed.idle();

  const app = await launch(killed.phone);
  expect(await app.dispatch(recoverDraft())).toBe(true);
  expect(app.getState().draft).toEqual(killed.getState().draft);
  const { photos } = await app.submit({ carat: '1.2' });
  expect(await app.phone.files.list('photos')).toEqual([photos[0]]);
});

test('a photo taken while the app was killed joins the form that asked for it', async () => {
  const { phone, dispatch, pick } = await launch();
  await dispatch(startSpecimen());
  await new Promise((cameraOpened) => {
    phone.picker.pick = () => new Promise(() => cameraOpened());
    void pick([], 'camera');
  });
  expect(phone.storage.values.has('loupebook:draft')).toBe(true);
  phone.picker.pending = [image('pavilion')];

  const app = await launch(phone);
  expect(await app.dispatch(recoverDraft())).toBe(true);
  expect(phone.files.stored.get(app.getState().draft.form.photos[0])).toContain('pavilion');
});

test.each([
  ['untouched', draftEdited({ name: '' })],
  ['saved', saveDraft()],
  ['discarded', draftClosed()],
])('a form that was %s is not offered again', async (_, action) => {
  const app = await launchWithForm({ name: 'Iolite' });
  await app.dispatch(action);
  await app.idle();
  expect(await (await launch(app.phone)).dispatch(recoverDraft())).toBe(false);
});

test('a form stays stored until its specimen is', async () => {
  const first = await launchWithForm({ name: 'Iolite' });
  first.phone.storage.failWrites = (key) => key.includes('specimens');
  await first.submit();

  const app = await launch(first.phone);
  expect(await app.dispatch(recoverDraft())).toBe(true);
  expect(app.getState().draft.form.name).toBe('Iolite');
});

test('a double tap on Save makes one specimen', async () => {
  const app = await launchWithForm({ name: 'Iolite' });
  await Promise.all([app.dispatch(saveDraft()), app.dispatch(saveDraft())]);
  expect((await launch(app.phone)).specimens()).toMatchObject([{ catalogNumber: '0001' }]);
});

test('a form opened from Results still links its session after a kill', async () => {
  const killed = await launch();
  const id = killed.identify();
  await killed.dispatch(startSpecimenFromRun(selectRun(killed.getState(), id)));
  await killed.idle();

  const app = await launch(killed.phone);
  const specimen = await app.submit();
  expect(app.sessions()).toMatchObject([{ id, specimenId: specimen.id }]);
});

test('an Imperial edit converts only the dimension that was typed', async () => {
  const app = await launch();
  const typed = (text) => ({ text, exactMm: null });
  const specimen = await app.add({ lengthMm: typed('7.00'), widthMm: typed('5.01') });
  await app.dispatch(changeSettings({ units: 'imperial' }));
  await app.edit(specimen, { name: 'Renamed', depthMm: typed('0.1') });
  expect((await launch(app.phone)).specimens()).toMatchObject([
    { name: 'Renamed', lengthMm: 7, widthMm: 5.01, depthMm: 2.54, createdAt: specimen.createdAt },
  ]);
});

describe('an unfinished edit', () => {
  async function leaveEdit() {
    const app = await launch();
    const specimen = await app.add({ name: 'Before' });
    app.dispatch(editSpecimen(specimen));
    app.dispatch(draftEdited({ name: 'After' }));
    await app.idle();
    return { app, specimen };
  }

  test('saved before loading ends keeps its date and number', async () => {
    const { app, specimen } = await leaveEdit();
    const early = start(app.phone);
    await early.dispatch(saveDraft());
    expect(early.specimens()).toEqual([
      { ...specimen, name: 'After', updatedAt: expect.any(String) },
    ]);
  });

  test('deleted before loading ends stays deleted', async () => {
    const { app, specimen } = await leaveEdit();
    await start(app.phone).dispatch(deleteSpecimen(specimen.id));
    expect((await launch(app.phone)).specimens()).toEqual([]);
  });

  test('stays unfinished when its specimen is identified', async () => {
    const { app, specimen } = await leaveEdit();
    const runId = app.identify('1.762', { specimenId: specimen.id });
    await app.dispatch(applyIdentification(selectRun(app.getState(), runId)));
    expect(await app.dispatch(recoverDraft())).toBe(true);
  });
});

test('saving a form with a blank number twice uses up one number', async () => {
  const app = await launchWithForm({ catalogNumber: '' });
  await Promise.all([app.dispatch(saveDraft()), app.dispatch(saveDraft())]);
  expect(app.specimens().map(({ catalogNumber }) => catalogNumber)).toEqual(['0001']);
});
