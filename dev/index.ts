import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from 'src/app/App';
import { deviceServices } from 'src/services/native/deviceServices';
import type { Services } from 'src/services/types';

import { setUpBrowser } from './browser/setUpBrowser';

const services: Services = {
  ...deviceServices,
  // Neither Expo Go nor a browser has the widget modules.
  widget: { update: () => Promise.resolve() },
  ...(Platform.OS === 'web' && setUpBrowser()),
};

registerRootComponent(() => createElement(App, { services }));
