import { Linking } from 'react-native';

import { disk, documentPicker, imageFile, imagePicker } from './doubles/phone';
import { createPhoneServices } from '@/services/phoneServices';

it('carries a photo from the camera to an export, leaving no temporary file', async () => {
  const { picker, encoder, files, exchange } = createPhoneServices();
  imagePicker.answer = [imageFile({ width: 4000, height: 3000, format: 'heic' })];
  documentPicker.answer = disk.userFolder();

  const [original] = await picker.pick('camera', 1);
  const jpeg = await encoder.toJpeg(original, 2048);
  await files.save('photos/a.jpg', jpeg);
  await Promise.all([files.release(original), files.release(jpeg)]);
  await (await exchange.createExportFolder('Export'))!.addPhoto('photos/a.jpg');

  expect(disk.contents(documentPicker.answer)).toEqual({
    'Export/photos/a.jpg': imageFile({ width: 2048, height: 1536, format: 'jpeg' }),
  });
  expect(disk.contents(disk.cache)).toEqual({});
});

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await createPhoneServices().openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
