import path from 'node:path';

import '@/native/native-device';

import { createAdmin } from '../../dev/factories/common';
import { findControl, launchApp, setUpServer } from '../support/app-driver';

jest.mock('expo-location/next', () => ({}));

const server = setUpServer();

/** Returns the paths of the modules that have been evaluated once an admin sees Home. */
async function listStartupModules() {
  await launchApp(server, await createAdmin(server));
  await findControl('Flight');
  return Object.keys(require.cache);
}

test('starting the app evaluates only Home and the screens that precede it', async () => {
  const screenPaths = (await listStartupModules()).filter((file) => file.endsWith('-screen.tsx'));

  expect(screenPaths.map((file) => path.basename(file, '-screen.tsx')).sort()).toEqual([
    'code',
    'company-setup',
    'email',
    'home',
    'join-pending',
  ]);
});

test('starting the app evaluates no chart, camera, map or gesture library', async () => {
  const libraryPattern =
    /node_modules\/(victory|expo-camera|expo-image-(picker|manipulator)|react-native-(maps|reanimated)|gcoord)/;

  expect((await listStartupModules()).filter((file) => libraryPattern.test(file))).toEqual([]);
});
