import { saveExportFolder, shareExport } from '@/store/actions/exportActions';
import { addPhotos } from '@/store/actions/photoActions';
import { inspectExport, restoreExport } from '@/store/actions/restoreActions';
import { identify, saveRun } from '@/store/actions/runActions';
import { editSpecimen, saveDraft, startSpecimen } from '@/store/actions/specimenActions';
import { loadRecords } from '@/store/actions/storageActions';
import { createAppStore } from '@/store/createAppStore';
import { selectSession, selectSpecimen } from '@/store/selectors';
import { draftClosed, draftEdited } from '@/store/slices/draftSlice';
import { identifyEdited } from '@/store/slices/identifySlice';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { BLANK_PARAM } from '@/utils/readings/entries';

const launches = [];

// No launch leaves its timer running past its test.
afterEach(() => {
  for (const persistence of launches.splice(0)) {
    void persistence.runExclusive(() => persistence.refreshSafetyCopy());
  }
});

/** One launch of the app, worked through the same actions as the screens use. */
export function start(phone = createMemoryServices(), services = phone) {
  const { dispatch, getState } = createAppStore(services);
  const persistence = dispatch((_dispatch, _state, tools) => tools.persistence);
  if (services === phone) launches.push(persistence);
  const app = {
    phone,
    dispatch,
    getState,
    persistence,
    specimens: () => getState().specimens.list,
    sessions: () => getState().sessions.list,

    /** Waits for the work that is queued, and what that queues, without asking for a write. */
    async idle() {
      await persistence.runExclusive(async () => {});
      await persistence.runExclusive(async () => {});
    },

    /** As `idle`, with the seconds after which the safety copy is written. */
    async rest() {
      await app.idle();
      await persistence.refreshSafetyCopy();
    },

    pick(files, origin = 'gallery') {
      phone.picker.next = files;
      return dispatch(addPhotos(origin));
    },

    /** Fills in, saves and leaves the open form. */
    async submit(fields = {}, pictures = []) {
      const { id } = getState().draft.form;
      dispatch(draftEdited(fields));
      if (pictures.length > 0) await app.pick(pictures);
      await dispatch(saveDraft());
      dispatch(draftClosed());
      await app.idle();
      return selectSpecimen(getState(), id);
    },

    async add(fields, pictures) {
      await dispatch(startSpecimen());
      return app.submit(fields, pictures);
    },

    edit(specimen, fields, pictures) {
      dispatch(editSpecimen(specimen));
      return app.submit(fields, pictures);
    },

    identify(ri = '1.762', fields = {}) {
      dispatch(identifyEdited({ ri: { ...BLANK_PARAM, value: ri }, ...fields }));
      return dispatch(identify());
    },

    async addSession(ri, fields) {
      const id = app.identify(ri, fields);
      await dispatch(saveRun(id));
      return selectSession(getState(), id);
    },

    async exportAll() {
      await dispatch(shareExport());
      await dispatch(saveExportFolder());
      await app.idle();
      return { file: phone.exchange.shared.at(-1), folder: phone.exchange.folders.at(-1) };
    },

    inspect(picked) {
      const isFolder = 'entries' in picked;
      phone.exchange[isFolder ? 'nextFolder' : 'nextFile'] = picked;
      return dispatch(inspectExport(isFolder ? 'folder' : 'file'));
    },

    async restore(picked, mode = 'add') {
      return dispatch(restoreExport((await app.inspect(picked)).found, mode));
    },
  };
  return app;
}

/** Starts the app and waits until it has loaded. The same phone again is a relaunch. */
export async function launch(phone, services) {
  const app = start(phone, services);
  await app.dispatch(loadRecords());
  await app.idle();
  return app;
}

/** All that the phone keeps, for comparing before and after. */
export const contentsOf = ({ storage, files }) => ({
  values: Object.fromEntries(storage.values),
  files: Object.fromEntries(files.stored),
});
