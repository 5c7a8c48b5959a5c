import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { createAdmin } from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer } from '../support/app-driver';
import releasedCache from '../support/released-cache.json';

const server = setUpServer();

function listCachedDetails(resource) {
  return releasedCache.clientState.queries
    .filter(({ queryKey }) => queryKey[0] === resource && queryKey[1] === 'detail')
    .map((query) => query.state.data);
}

/** Starts offline, as after an update of the app, with the cache that the released app wrote. */
async function launchWithReleasedCache() {
  const user = await createAdmin(server);
  const app = await launchApp(server, user);
  await app.setOnline(false);
  await cleanup();
  await AsyncStorage.setItem(
    'offline-cache',
    JSON.stringify({ ...releasedCache, buster: `0.1.0 ${user.email}` }),
  );
  await app.restart();
  return app;
}

test("the tabs open offline from the released app's cache", async () => {
  await launchWithReleasedCache();

  await expectText('Contract renewal in Lujiazui');
  await press('Trips');
  await expectText('Factory audit');
  await press('Orders');
  await expectText(listCachedDetails('orders')[0].reference);
  await press('Profile');
  await expectText('Xinghe Technology');
});

test("every order and trip opens offline from the released app's cache", async () => {
  const app = await launchWithReleasedCache();

  for (const order of listCachedDetails('orders')) {
    await app.openLink(`orders/${order.id}`);
    await expectText(`Order ${order.reference}`);
  }
  for (const trip of listCachedDetails('trips')) {
    await app.openLink(`trips/${trip.id}`);
    await expectText(trip.purpose);
  }
});
