import { AppRegistry } from 'react-native';
import { render } from 'expo-router/testing-library';

import { storedValues, system } from '@/test/services/doubles/phone';

import { openTab, tap } from './support/controls';
import { finishLaunch } from './support/launch';
import { candidates, CORUNDUM, identify } from './support/steps';

test('the phone entry boots, identifies a stone, stores the session and shares it', async () => {
  jest.useFakeTimers();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRoot] = register.mock.calls.find(([name]) => name === 'main');
  const Root = getRoot();
  render(<Root />);
  await finishLaunch();

  await identify(CORUNDUM);
  expect(candidates()[0]).toBe('Corundum, 100%');
  await tap('Save session');
  expect(storedValues.get('loupebook:sessions:0')).toContain('corundum');

  await tap('Back');
  await openTab('Settings');
  await tap('Export Collection and History');
  expect(JSON.parse(system.shared[0].content).sessions).toMatchObject([
    { topMineralId: 'corundum' },
  ]);
});
