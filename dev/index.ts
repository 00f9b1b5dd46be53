import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPlatformDevice } from '../platformDevice';
import { DevApp } from './DevApp';

const device = createPlatformDevice();

registerRootComponent(() => createElement(DevApp, { device }));
