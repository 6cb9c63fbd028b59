import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/lib/services/device-services';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
