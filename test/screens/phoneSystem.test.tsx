/** What the system does to the real screens on the real services: refusals, Back and the keyboard. */
import { BackHandler, Linking, Modal, NativeModules, Platform, TextInput } from 'react-native';
import { screen, within } from 'expo-router/testing-library';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';

import { imageFile, imagePicker, storedValues } from '@/test/services/doubles/phone';
import { createPhoneServices } from '@/services/phoneServices';

import {
  button,
  control,
  field,
  fill,
  goBackBySystem,
  heading,
  KEYBOARD_HEIGHT,
  moveKeyboard,
  openTab,
  send,
  showModal,
  tap,
  text,
} from './support/controls';
import { openApp } from './support/launch';
import { identify, RI } from './support/steps';

const PHOTO = imageFile({ width: 800, height: 600, format: 'jpeg' });
const DENIED = /^Camera access is denied/;

const openPhone = (url) => openApp(url, createPhoneServices());
const modals = () => screen.UNSAFE_queryAllByType(Modal);

async function openForm() {
  await openPhone('/collection');
  await tap('Add specimen');
}

const OVERLAYS = {
  async 'the weights dialog'() {
    await openPhone('/');
    await tap('From weights');
  },
  async 'the filter sheet'() {
    await openPhone('/reference');
    await tap('Filters');
  },
  async 'the mineral picker'() {
    await openForm();
    await tap(/Identified mineral/);
  },
  async 'the photo viewer'() {
    await openForm();
    imagePicker.answer = [PHOTO];
    await tap('Gallery');
    await tap('Save');
    await tap(/photo 1/i);
  },
};

describe('a denied camera', () => {
  beforeEach(async () => {
    Object.assign(imagePicker, { allowsCamera: false, answer: [PHOTO] });
    await openForm();
    await tap('Camera');
  });

  test('is never launched, and works once it is allowed in the settings', async () => {
    expect(text(DENIED)).toBeVisible();
    expect(imagePicker.launches).toEqual([]);
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    imagePicker.allowsCamera = true;
    await tap('Camera');
    expect(text(DENIED)).toBeNull();
    expect(heading('Photos (1 of 6)')).toBeVisible();
  });

  test('leaves the gallery working, which asks for no permission', async () => {
    await tap('Gallery');
    expect(heading('Photos (1 of 6)')).toBeVisible();
    expect(imagePicker.permissionRequests).toBe(1);
  });

  test('does not keep the specimen from being saved', async () => {
    await fill({ Name: 'Pebble' });
    await tap('Save');
    expect(storedValues.get('loupebook:specimens:0')).toContain('Pebble');
  });
});

test.each(Object.keys(OVERLAYS))('%s lets the phone lie on its side', async (name) => {
  await OVERLAYS[name]();
  expect(modals()[0].props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});

describe('the keyboard', () => {
  const footerOf = (name) =>
    screen
      .UNSAFE_getAllByType(KeyboardStickyView)
      .find((view) => within(view).queryByRole('button', { name }));
  const liftOf = (name) =>
    -getAnimatedStyle(footerOf(name).findByType('View')).transform[0].translateY;

  test.each(['the weights dialog', 'the mineral picker'])(
    'is asked for in %s only once its window shows',
    async (name) => {
      await OVERLAYS[name]();
      const [input] = within(modals()[0]).UNSAFE_getAllByType(TextInput);
      expect(input.props.autoFocus).toBeFalsy();
      expect(input.instance.focus).not.toHaveBeenCalled();
      await showModal();
      expect(input.instance.focus).toHaveBeenCalledTimes(1);
    },
  );

  test('of a page is put away when a modal opens over it', async () => {
    await openPhone('/');
    await moveKeyboard('Show');
    await tap('From weights');
    expect(NativeModules.KeyboardController.dismiss).toHaveBeenCalledTimes(1);
    await moveKeyboard('Hide');
  });

  test('lifts the filter sheet’s buttons', async () => {
    await OVERLAYS['the filter sheet']();
    await moveKeyboard('Show');
    expect(liftOf(/^Show \d+/)).toBe(KEYBOARD_HEIGHT);
    await moveKeyboard('Hide');
    expect(liftOf(/^Show \d+/)).toBeCloseTo(0);
  });

  test('lifts Identify’s buttons, and keeps the focused input and its error above them', async () => {
    await openPhone('/');
    await send(button('Clear all'), 'layout', { nativeEvent: { layout: { height: 130 } } });
    await moveKeyboard('Show');
    // The buttons already stood above the tab bar, whose 76 points the keyboard covers.
    expect(liftOf('Identify')).toBe(KEYBOARD_HEIGHT - 76);
    expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(130 + 80);
    await moveKeyboard('Hide');
  });
});

if (Platform.OS === 'android') {
  test('Android 9 refusing storage reads as a denied camera', async () => {
    imagePicker.allowsStorage = false;
    await openForm();
    await tap('Camera');
    expect(text(DENIED)).toBeVisible();
  });

  describe('the Back button', () => {
    test.each(Object.keys(OVERLAYS))('closes %s and stays on its screen', async (name) => {
      await OVERLAYS[name]();
      const path = screen.getPathname();
      await goBackBySystem();
      expect(modals()).toHaveLength(0);
      expect(screen).toHavePathname(path);
    });

    test('asks before leaving a changed form, and a second press keeps the form', async () => {
      await openForm();
      await fill({ Name: 'Pebble' });
      await goBackBySystem();
      expect(modals()).toHaveLength(1);
      await goBackBySystem();
      expect(field('Name')).toHaveDisplayValue('Pebble');
    });

    test('leads from Results and from a tab to the readings, and only then out of the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await openPhone('/');
      await identify();
      await goBackBySystem();
      await openTab('History');
      await goBackBySystem();
      expect(control('tab', 'Identify')).toBeSelected();
      expect(field(RI)).toHaveDisplayValue('2.417');
      expect(exitApp).not.toHaveBeenCalled();
      await goBackBySystem();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
