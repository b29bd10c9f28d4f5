import { registerRootComponent } from 'expo';

import { LoupebookApp } from '@/LoupebookApp';
import { createPhoneServices } from '@/services/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => <LoupebookApp services={services} />);
