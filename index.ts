import './src/theme/tailwind.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app';
import { getApiBaseUrl } from './src/device/api-base-url';
import { nativeDevice } from './src/device/native-device';

const apiBaseUrl = getApiBaseUrl();

registerRootComponent(() => createElement(App, { device: nativeDevice, apiBaseUrl }));
