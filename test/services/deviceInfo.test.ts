import { system } from './doubles/phone';
import { version } from '@/package.json';
import { readDeviceInfo } from '@/services/deviceInfo';

it("reports the app's version", () => {
  expect(readDeviceInfo().appVersion).toBe(version);
});

it.each([
  ['.', 'dot'],
  [',', 'comma'],
  ['٫', 'dot'],
  [null, 'dot'],
])("reads the region's separator %s as %s", (separator, decimal) => {
  system.decimalSeparator = separator;
  expect(readDeviceInfo().regionDecimal).toBe(decimal);
});

it('makes a new UUID each time', () => {
  const { newId } = readDeviceInfo();
  expect(newId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(newId()).not.toBe(newId());
});
