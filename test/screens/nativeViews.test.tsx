/** What a browser forgives and the test renderer never checks, but a phone's own views need. */
import { Platform, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { screen } from 'expo-router/testing-library';

import { image } from '@/test/standIns/memoryPhotos';

import { control, field, fill, openTab, tap } from './support/controls';
import { openApp, phoneWith } from './support/launch';
import { DIAMOND, SG } from './support/steps';

const nativeViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');

/** Calls `inspect` on each native view of each screen. */
async function tour(inspect) {
  const specimens = [{ name: 'Brooch', pictures: [image('crown')] }];
  await openApp('/', await phoneWith({ specimens, sessions: ['2.417'] }));
  const stops = [
    () => openTab('Reference'),
    () => openTab('Settings'),
    () => openTab('Collection'),
    () => tap(/^Brooch/),
    () => tap('Back'),
    () => openTab('History'),
    () => tap(/Diamond/),
    () => tap('Re-run'),
    () => tap(/^Diamond, 100%/),
    () => tap('Back'),
    () => tap('Add to collection'),
  ];
  for (const goOn of stops) {
    await goOn();
    nativeViews().forEach(inspect);
  }
}

test('no screen has a class that NativeWind passes over, or words outside a Text', async () => {
  const faults = new Set();
  await tour(({ type, props, children }) => {
    if (props.className && !type.startsWith('RNSVG')) faults.add(`${type}: ${props.className}`);
    const words = type !== 'Text' && children.find((child) => typeof child === 'string');
    if (words) faults.add(`${type}: ${words}`);
  });
  expect([...faults]).toEqual([]);
});

// A transform class needs the variables of Tailwind's base layer, which global.css leaves out.
test('React Native accepts every style of every screen', async () => {
  const refused = new Set();
  await tour(({ props }) => {
    for (const [name, value] of Object.entries(StyleSheet.flatten(props.style) ?? {})) {
      try {
        if (value !== undefined) styleAttributes[name]?.process?.(value);
      } catch {
        refused.add(`${name}: ${JSON.stringify(value)}`);
      }
    }
  });
  expect([...refused]).toEqual([]);
});

describe('a switch', () => {
  const NAME = 'Auto-save Sessions';

  // Switch hands aria-label on untranslated, and the native view ignores it.
  test('has a name for the screen reader', async () => {
    await openApp('/settings');
    expect(field(NAME)).toHaveProp('accessibilityLabel', NAME);
  });

  // On iOS, Switch aligns itself to the top of its row unless it is told otherwise.
  test('is centred beside its words', async () => {
    await openApp('/settings');
    expect(field(NAME)).toHaveStyle({ alignSelf: 'center' });
  });
});

// View translates aria-live, and Text does not.
test('TalkBack is told when a reading is left out', async () => {
  await openApp();
  await fill({ ...DIAMOND, [SG]: '9' });
  const region = nativeViews().find(({ props }) => props.accessibilityLiveRegion === 'polite');
  expect(region).toHaveTextContent(/SG not used/);
});

if (Platform.OS === 'ios') {
  // iOS has no trait for the tab role, so VoiceOver reads a tab as plain words.
  test('VoiceOver says that a section is a tab', async () => {
    await openApp();
    expect(control('tab', 'History')).toHaveAccessibilityValue({ text: /tab/ });
  });
}
