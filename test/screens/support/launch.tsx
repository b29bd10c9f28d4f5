import { format } from 'node:util';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import { changeSettings } from '@/store/actions/storageActions';
import { createAppStore } from '@/store/createAppStore';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { launch } from '@/test/store/support/app';

/** The bottom sheet asks for a native view's number, which the test renderer does not have. */
const NO_NATIVE_HANDLE = "Couldn't find the scrollable node handle id!";

// React's development build takes a stack trace for each element, and Jest makes them 100 deep.
Error.stackTraceLimit = 8;

const logged = [];

/** Hands over what was logged, for a test that expects it. Anything left over fails the test. */
export const takeLogged = () => logged.splice(0);

beforeEach(() => {
  // NativeWind reports a class that remounts its component with console.log.
  for (const level of ['error', 'warn', 'log']) {
    jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  expect(takeLogged().filter((line) => line !== NO_NATIVE_HANDLE)).toEqual([]);
});

/** Moves the fake clock on, and finishes the work that is due by then. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A phone that holds these specimens, given as form fields, and one session for each RI. */
export async function phoneWith({ specimens = [], sessions = [], settings = {} }) {
  const app = await launch();
  for (const { pictures, ...fields } of specimens) await app.add(fields, pictures);
  for (const ri of sessions) await app.addSession(ri);
  await app.dispatch(changeSettings(settings));
  return app.phone;
}

/** Opens the real routes on a phone in memory, and gives that phone. */
export async function openApp(url = '/', phone = createMemoryServices()) {
  jest.useFakeTimers();
  const store = createAppStore(phone);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={phone} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await finishLaunch();
  return phone;
}

/** The settings load first, and the records once the first screen is up. */
export async function finishLaunch() {
  await pass();
  await pass(100);
}

/** Gives the phone as it stands now, without anything that the screens would write as they go. */
export function killApp({ storage, files }) {
  const phone = createMemoryServices();
  storage.values.forEach((value, key) => phone.storage.values.set(key, value));
  files.stored.forEach((bytes, path) => phone.files.stored.set(path, bytes));
  files.texts.forEach((text, path) => phone.files.texts.set(path, text));
  screen.unmount();
  return phone;
}

/** The 'specimens' or 'sessions' that have reached the phone's storage. */
export function stored(phone, kind) {
  return [...phone.storage.values]
    .filter(([key]) => key.startsWith(`loupebook:${kind}:`))
    .flatMap(([, page]) => JSON.parse(page).records);
}
