import { App } from '@/app/app';
import { registerRootComponent } from 'expo';
import { use } from 'react';

import { createDevServices } from './dev-services';

const servicesPromise = createDevServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
