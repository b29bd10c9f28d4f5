import { within } from 'expo-router/testing-library';

import { buttonNames, field, fill, send, tap } from './controls';
import { openApp, pass, phoneWith } from './launch';

export const RI = 'Refractive Index';
export const SG = 'Specific Gravity';
export const CORUNDUM = { [RI]: '1.762', [SG]: '4.00' };
/** Few materials come near this RI, which keeps Results short and the test quick. */
export const DIAMOND = { [RI]: '2.417' };

export const switchRiToRange = () =>
  send(within(field('RI mode')).getByRole('radio', { name: 'Range' }), 'press');

export async function identify(readings = DIAMOND) {
  await fill(readings);
  await tap('Identify');
}

/** The rows of Results, each as "Corundum, 100%". */
export const candidates = () =>
  buttonNames(/, \d+%/).map(
    (name) => name.replace(/, (synthetic|imitation|assembled),/, ',').match(/^.*?%/)[0],
  );

/** The titles of the cards in the collection. */
export const cards = () => buttonNames(/#\d+, /).map((name) => name.replace(/, [^,]*#.*/, ''));

export async function openNewSpecimen(onPhone) {
  const phone = await openApp('/collection', onPhone);
  await tap('Add specimen');
  return phone;
}

/** Opens the page of a stored specimen from the collection. */
export async function openSpecimen(specimen, settings) {
  const phone = await openApp('/collection', await phoneWith({ specimens: [specimen], settings }));
  await tap(/#0001/);
  return phone;
}

/** Taps Camera or Gallery, whose picker then gives `files`. */
export function addPhotos(phone, files, source = 'Gallery') {
  phone.picker.next = files;
  return tap(source);
}

export async function tapTwice(name) {
  await tap(name);
  await pass(1000);
  await tap(`Tap again: ${name}`);
}
