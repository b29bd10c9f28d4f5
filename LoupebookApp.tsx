import { useState } from 'react';
import type { ReactElement } from 'react';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';
import { preloadFonts } from '@/hooks/fonts';
import { createAppStore } from '@/store/createAppStore';
import type { Services } from '@/types/services';

preloadFonts();

const routes = require.context('./app');

/** The whole app. Each entry point renders it with the services that it has built. */
export function LoupebookApp({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
