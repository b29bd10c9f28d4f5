import { registerRootComponent } from 'expo';

import { createBrowserServices } from '@/dev/standIns/browserServices';
import { LoupebookApp } from '@/LoupebookApp';

const services = createBrowserServices();

registerRootComponent(() => <LoupebookApp services={services} />);
