import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceAdapters } from './src/platform/device/createDeviceAdapters';

const platform = createDeviceAdapters();

registerRootComponent(() => createElement(App, { platform }));
