import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPlatformDevice } from './platformDevice';

const device = createPlatformDevice();

registerRootComponent(() => createElement(App, { device }));
