import './src/theme/tailwind.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app';
import { getApiBaseUrl } from './src/native/api-base-url';
import { nativeDevice } from './src/native/native-device';

const apiBaseUrl = getApiBaseUrl();

registerRootComponent(() => createElement(App, { device: nativeDevice, apiBaseUrl }));
