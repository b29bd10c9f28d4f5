import * as storageMessage from '@/hooks/useStorageMessage';
import { createMemoryServices } from '@/test/standIns/memoryServices';
import { image } from '@/test/standIns/memoryPhotos';

import {
  button,
  control,
  field,
  fill,
  heading,
  moveKeyboard,
  openTab,
  tap,
  text,
  type,
} from './support/controls';
import { openApp, pass, phoneWith, stored, takeLogged } from './support/launch';
import { addPhotos, cards, DIAMOND, identify, openNewSpecimen, RI } from './support/steps';

test('the tab bar makes way for the keyboard, and the Identify button stays', async () => {
  await openApp();
  await moveKeyboard('Show');
  expect(control('tab', 'Identify')).toBeNull();
  expect(button('Identify')).toBeVisible();
  await moveKeyboard('Hide');
  expect(control('tab', 'Identify')).toBeSelected();
});

describe('the storage notice', () => {
  const NOT_SAVED = /^Your latest changes are not saved/;

  test('follows a failed write from screen to screen until Retry succeeds', async () => {
    const phone = await openApp();
    phone.storage.failWrites = true;
    await identify();
    await tap('Save session');
    expect(text(NOT_SAVED)).toBeVisible();
    expect(button('Saved')).toBeNull();

    await tap('Back');
    await openTab('History');
    await tap('Retry');
    expect(text(NOT_SAVED)).toBeVisible();
    expect(button(/Diamond/)).toBeVisible();

    phone.storage.failWrites = false;
    await tap('Retry');
    expect(text(NOT_SAVED)).toBeNull();
    expect(stored(phone, 'sessions')).toHaveLength(1);
  });

  test('offers damaged data for sharing, then and later from Settings', async () => {
    const phone = createMemoryServices();
    phone.storage.values.set('loupebook:specimens:0', '{"records":[{"name":"Heirloo');
    await openApp('/', phone);
    expect(text(/damaged and has been set aside/)).toBeVisible();
    await tap('Share');
    await tap('Dismiss');
    expect(text(/damaged and has been set aside/)).toBeNull();

    await openTab('Settings');
    await tap('Share damaged data');
    const copy = { text: expect.stringContaining('Heirloo') };
    expect(phone.exchange.shared).toMatchObject([copy, copy]);
  });

  test('brings in unreadable records once Retry can read them', async () => {
    const phone = await phoneWith({ specimens: [{ name: 'Brooch' }] });
    phone.storage.failReads = (key) => key === 'loupebook:specimens:0';
    await openApp('/collection', phone);
    expect(text(/^Some saved data could not be read/)).toBeVisible();
    phone.storage.failReads = false;
    await tap('Retry');
    await pass(100);
    expect(cards()).toEqual(['Brooch']);
  });
});

test.each([
  ['/specimen/gone', 'Specimen'],
  ['/session/gone', 'Session'],
  ['/mineral/gone', 'Mineral'],
  ['/results?run=gone', 'Results'],
  ['/nowhere', 'Page'],
])('a link to %s says what is missing, with a way back', async (url, noun) => {
  await openApp(url);
  expect(heading(`${noun} not found`)).toBeVisible();
  await tap('Go back');
  expect(heading('Identify')).toBeVisible();
});

describe('a screen that crashes', () => {
  const crash = () => {
    throw new Error('Planned crash');
  };

  function expectErrorPage() {
    expect(heading('This screen stopped working')).toBeVisible();
    for (const line of takeLogged()) expect(line).toContain('Planned crash');
  }

  async function crashTheForm() {
    const phone = await openNewSpecimen();
    await fill({ Name: 'Pebble' });
    await addPhotos(phone, [image('crown')]);
    Object.defineProperty(phone.device, 'regionDecimal', { get: crash });
    await type('Carat', '2');
    expectErrorPage();
    Object.defineProperty(phone.device, 'regionDecimal', { value: 'dot' });
  }

  function expectFormIntact() {
    expect(field('Name')).toHaveDisplayValue('Pebble');
    expect(field('Carat')).toHaveDisplayValue('2');
    expect(heading('Photos (1 of 6)')).toBeVisible();
  }

  test('comes back with what was typed on Try again', async () => {
    await crashTheForm();
    await tap('Try again');
    expectFormIntact();
  });

  test('can be left for Identify without losing what was typed', async () => {
    await crashTheForm();
    await tap('Back to Identify');
    expect(heading('Identify')).toBeVisible();
    await openTab('Collection');
    await tap('Add specimen');
    expectFormIntact();
  });

  test('in the frame that every screen shares comes back too', async () => {
    await openApp('/', await phoneWith({ specimens: [{ name: 'Brooch' }] }));
    await fill(DIAMOND);
    const notice = jest.spyOn(storageMessage, 'useStorageMessage').mockImplementation(crash);
    await openTab('Settings');
    expectErrorPage();

    notice.mockRestore();
    await tap('Try again');
    await openTab('Identify');
    expect(field(RI)).toHaveDisplayValue('2.417');
    await openTab('Collection');
    expect(cards()).toEqual(['Brooch']);
  });

  test('in one tab leaves the others working', async () => {
    const phone = await openApp();
    await fill(DIAMOND);
    Object.defineProperty(phone.device, 'appVersion', { get: crash });
    await openTab('Settings');
    expectErrorPage();
    await openTab('Identify');
    expect(field(RI)).toHaveDisplayValue('2.417');
  });
});
