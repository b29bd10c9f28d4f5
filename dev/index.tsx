import { registerRootComponent } from 'expo';

import { createBrowserServices } from '@/dev/standIns/browserServices';
import { behaveLikeAPhone } from '@/dev/standIns/phoneManners';
import { LoupebookApp } from '@/LoupebookApp';

behaveLikeAPhone();

const services = createBrowserServices();
const address = new URL(window.location.href);
const sampleName = address.searchParams.get('sample');

function showApp(): void {
  registerRootComponent(() => <LoupebookApp services={services} />);
}

if (sampleName === null) {
  showApp();
} else {
  void import('@/dev/sample/storeSample')
    .then(({ storeSample }) => storeSample(sampleName, services))
    .finally(() => {
      address.searchParams.delete('sample');
      window.history.replaceState(null, '', address);
      showApp();
    });
}
