import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { pass } from './launch';

/** What a finger can reach: the topmost modal, or else the screen in front. */
export function front() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal ? within(modal) : screen;
}

export const control = (role, name) => front().queryByRole(role, { name });
export const button = (name) => control('button', name);
export const heading = (name) => control('heading', name);
export const text = (words) => front().queryByText(words);
export const field = (name) => front().getByLabelText(name);

/** A virtualised list reuses its cells, so only their `index` tells the order on screen. */
const placeInList = (node) => (node ? (node.props.index ?? placeInList(node.parent)) : 0);

/** The accessible names of the matching buttons, top to bottom. */
export const buttonNames = (pattern) =>
  front()
    .queryAllByRole('button')
    .filter(({ props }) => pattern.test(props.accessibilityLabel))
    .sort((a, b) => placeInList(a) - placeInList(b))
    .map(({ props }) => props.accessibilityLabel);

async function press(role, name, times) {
  const target = front().getByRole(role, { name, disabled: false });
  for (let count = 0; count < times; count += 1) fireEvent.press(target);
  await pass();
}

export const tap = (name) => press('button', name, 1);
export const choose = (name) => press('radio', name, 1);
export const openTab = (name) => press('tab', name, 1);

/** The second tap lands before any work that the first one started is done. */
export const doubleTap = (name) => press('button', name, 2);

/** The touch screen's clock, which runs on from one test to the next. */
let timestamp = 0;

/** The event of a finger that lifts at `x`, `y`, this many milliseconds after it last did. */
export function touchEvent({ after = 1000, x = 200, y = 700 } = {}) {
  timestamp += after;
  return { nativeEvent: { pageX: x, pageY: y, timestamp } };
}

export const touch = (element, details) => send(element, 'press', touchEvent(details));

/** The system has put the topmost modal's window on the screen. */
export const showModal = () => send(screen.UNSAFE_getAllByType(Modal).at(-1), 'show');

export async function send(element, event, data) {
  fireEvent(element, event, data);
  await pass();
}

/** By label, since the testing library gives Android's switch no role. */
export const setSwitch = (name, isOn) => send(field(name), 'valueChange', isOn);

/** Replaces a field's text, and stays in the field. */
export async function type(name, value) {
  const input = field(name);
  fireEvent(input, 'focus');
  await send(input, 'changeText', value);
}

export const leave = (name) => send(field(name), 'blur');

export async function fill(values) {
  for (const [name, value] of Object.entries(values)) {
    await type(name, value);
    await leave(name);
  }
}

/** Android's Back button, or the swipe from the edge on iOS. */
export async function goBackBySystem() {
  if (Platform.OS === 'android') {
    // A modal's own window takes the key, and the activity never hears of it.
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (modal) return send(modal, 'requestClose');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return pass();
  }
  const top = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const event = top.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return send(top, event, { nativeEvent: { dismissCount: 1 } });
}

export const KEYBOARD_HEIGHT = 300;

/** 'Show' or 'Hide', as the keyboard library's native half reports it. */
export async function moveKeyboard(move) {
  const progress = move === 'Show' ? 1 : 0;
  const event = { height: progress * KEYBOARD_HEIGHT, progress, duration: 0, target: -1 };
  const [view] = screen.UNSAFE_root.findAll(({ props }) => props.onKeyboardMoveReanimated);
  const { worklet } = view.props.onKeyboardMoveReanimated.workletEventHandler;
  await act(async () => {
    DeviceEventEmitter.emit(`KeyboardController::keyboardWill${move}`, event);
    for (const step of ['Start', '', 'End'])
      worklet({ ...event, eventName: `onKeyboardMove${step}` });
    DeviceEventEmitter.emit(`KeyboardController::keyboardDid${move}`, event);
  });
  await pass(50);
}
