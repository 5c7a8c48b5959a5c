/** The browser preview's entry point. `?api=` and `?control=` override the dev server's addresses. */
import '../src/theme/tailwind.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/app';
import { setLanguage } from '@/session/language';

import { createControlClient } from './control-client';
import { browserDevice } from './stand-ins/browser-device';
import { scaleText, setFontScale } from './stand-ins/font-scale';
import { TestLoginPanel } from './test-login-panel';

const parameters = new URLSearchParams(location.search);
const apiBaseUrl = parameters.get('api') ?? 'http://127.0.0.1:8000';
const control = createControlClient(parameters.get('control') ?? 'http://127.0.0.1:8001');

// The screenshot script switches language and text size without leaving the screen.
Object.assign(window, { setLanguage, setFontScale, scaleText });

function Preview(): ReactNode {
  return (
    <>
      <App device={browserDevice} apiBaseUrl={apiBaseUrl} />
      {!parameters.has('hideLogins') && <TestLoginPanel control={control} />}
    </>
  );
}

registerRootComponent(Preview);
