import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { AppStore } from '@/store/createAppStore';
import type { Services } from '@/types/services';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
