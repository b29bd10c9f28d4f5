import { render } from 'expo-router/testing-library';

import { Button } from '@/components/ui/Button';
import { image } from '@/test/standIns/memoryPhotos';

import { button, field, fill, heading, send, touch, touchEvent } from './support/controls';
import { openApp, pass, stored } from './support/launch';
import { addPhotos, DIAMOND, identify, openNewSpecimen } from './support/steps';

test.each([30, 150, 380])(
  'a second tap after %i ms does not save the form unseen',
  async (after) => {
    const phone = await openApp();
    await identify();
    await touch(button('Add to collection'));
    await touch(button('Save'), { after, x: 212, y: 691 });
    expect(heading('New specimen')).toBeVisible();
    expect(stored(phone, 'specimens')).toEqual([]);

    await touch(button('Save'), { after: 450 - after });
    expect(stored(phone, 'specimens')).toHaveLength(1);
  },
);

test('a double tap on a photo’s bin removes one photo', async () => {
  const phone = await openNewSpecimen();
  await addPhotos(phone, [image('crown'), image('pavilion')]);
  await touch(button('Remove photo 1'));
  await touch(button('Remove photo 1'), { after: 120 });
  expect(heading('Photos (1 of 6)')).toBeVisible();
});

test('a double tap on Export exports once', async () => {
  const phone = await openApp('/settings');
  await touch(button('Export Collection and History'));
  await pass(200);
  await touch(button('Export Collection and History'), { after: 200 });
  await pass(200);
  expect(phone.exchange.shared).toHaveLength(1);
});

test('a quick tap somewhere else counts', async () => {
  await openApp();
  await fill(DIAMOND);
  await touch(button('Identify'));
  await touch(button('Save session'), { after: 30, y: 744 });
  expect(button('Saved')).toBeVisible();
});

test('a chip takes both of two quick taps', async () => {
  await openApp();
  await touch(button('Blue'));
  expect(button('Blue')).toBeSelected();
  await touch(button('Blue'), { after: 100 });
  expect(button('Blue')).not.toBeSelected();
});

test('a switch ignores a second tap that was meant for another control', async () => {
  const NAME = 'Auto-save Sessions';
  async function turnOn(after) {
    await send(field(NAME), 'startShouldSetResponderCapture', touchEvent({ after }));
    await send(field(NAME), 'valueChange', true);
  }
  const isOn = () => field(NAME).props.value ?? field(NAME).props.on;

  await openApp('/settings');
  await touch(button('Export Collection and History'));
  await turnOn(100);
  expect(isOn()).toBe(false);
  await turnOn(500);
  expect(isOn()).toBe(true);
});

test('a button waits for its action, however slow, unless it turns into another', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  const { rerender } = render(<Button label="Save" onPress={onPress} />);
  await touch(button('Save'));
  await pass(4000);
  await touch(button('Save'));
  expect(onPress).toHaveBeenCalledTimes(1);
  await pass(2000);
  await touch(button('Save'));
  expect(onPress).toHaveBeenCalledTimes(2);

  rerender(<Button label="Cancel" onPress={onPress} />);
  await touch(button('Cancel'));
  expect(onPress).toHaveBeenCalledTimes(3);
});
