import assert from 'node:assert/strict';

import { recoverSpecimens } from '@/store/actions/restoreActions';
import { saveRun } from '@/store/actions/runActions';
import { deleteSession, linkSession } from '@/store/actions/sessionActions';
import {
  deleteSpecimen,
  editSpecimen,
  saveDraft,
  startSpecimen,
} from '@/store/actions/specimenActions';
import { selectSession, selectSpecimen } from '@/store/selectors';
import { draftClosed, draftEdited } from '@/store/slices/draftSlice';
import { image } from '@/test/standIns/memoryPhotos';

import { times } from '../support/records';

export const choose = (list, choice) => list[choice % list.length];

async function fillForm(app, choice) {
  const { photos } = app.getState().draft.form;
  const notes = app.phone.device.newId();
  app.dispatch(draftEdited({ notes, photos: photos.slice(choice % 2) }));
  if (choice % 3) await app.pick(times(choice % 3, (index) => image(`${notes} ${index}`)));
}

function saveForm(app) {
  const form = app.getState().draft?.form;
  if (!form) return undefined;
  const before = app.specimens();
  const stored = app.dispatch(saveDraft());
  // A restore may have taken the form's catalog number, and then Save is refused.
  if (app.specimens() !== before) {
    const { notes, photos } = selectSpecimen(app.getState(), form.id);
    assert.equal(String([notes, photos]), String([form.notes, form.photos]));
  }
  return { stored, allows: (_before, after) => after?.id === form.id };
}

/**
 * What the user can do. An action that changes records gives the app's answer, `stored`, and
 * `allows`, which says whether it may turn one version of a record into another.
 */
export const ACTIONS = {
  async add(app, choice) {
    await app.dispatch(startSpecimen());
    await fillForm(app, choice);
    return saveForm(app);
  },

  async edit(app, choice) {
    await ACTIONS.leaveFormOpen(app, choice);
    return saveForm(app);
  },

  async leaveFormOpen(app, choice) {
    const specimen = choose(app.specimens(), choice >> 2);
    await app.dispatch(specimen ? editSpecimen(specimen) : startSpecimen());
    await fillForm(app, choice);
  },

  saveForm,

  discardForm(app) {
    app.dispatch(draftClosed());
  },

  deleteSpecimen(app, choice) {
    const id = choose(app.specimens(), choice)?.id;
    if (!id) return undefined;
    const stored = app.dispatch(deleteSpecimen(id));
    assert.equal(selectSpecimen(app.getState(), id), undefined);
    const allows = (before, after) =>
      before?.id === id || (before?.specimenId === id && after?.specimenId === null);
    return { stored, allows };
  },

  saveSession(app, choice) {
    const id = app.identify(`1.${500 + choice}`);
    const stored = app.dispatch(saveRun(id));
    assert.ok(selectSession(app.getState(), id));
    return { stored, allows: (_before, after) => after?.id === id };
  },

  link(app, choice) {
    const session = choose(app.sessions(), choice);
    if (!session) return undefined;
    const specimenId = choose(app.specimens(), choice)?.id ?? null;
    const stored = app.dispatch(linkSession(session, specimenId));
    assert.equal(selectSession(app.getState(), session.id).specimenId, specimenId);
    return { stored, allows: (_before, after) => after?.id === session.id };
  },

  deleteSession(app, choice) {
    const id = choose(app.sessions(), choice)?.id;
    if (!id) return undefined;
    const stored = app.dispatch(deleteSession(id));
    assert.equal(selectSession(app.getState(), id), undefined);
    return { stored, allows: (before) => before?.id === id };
  },

  async export(app) {
    const { folders } = app.phone.exchange;
    await app.exportAll().catch(onlyInjected(() => folders.pop()));
  },

  restore(app, choice) {
    const { folders, shared } = app.phone.exchange;
    const mode = choice % 3 ? 'add' : 'update';
    return restored(app.restore(choose([...folders, ...shared], choice), mode));
  },

  recover: (app) => restored(app.dispatch(recoverSpecimens())),
};

async function restored(restoring) {
  const result = await restoring.catch(onlyInjected(() => null));
  const allows = (before, after) => {
    if (!result || !after) return false;
    if (!before || (result.mode === 'update' && after.updatedAt > before.updatedAt)) return true;
    return before.updatedAt === after.updatedAt && before.notes === after.notes;
  };
  return { stored: result?.isStored, allows };
}

function onlyInjected(handle) {
  return (error) => {
    if (error.message !== 'Injected fault') throw error;
    return handle();
  };
}
