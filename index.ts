import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from 'src/app/App';
import { deviceServices } from 'src/services/native/deviceServices';
import { nativeWidget, registerWidget } from 'src/services/native/widget';
import type { Services } from 'src/services/types';

const services: Services = { ...deviceServices, widget: nativeWidget };

registerWidget();
registerRootComponent(() => createElement(App, { services }));
