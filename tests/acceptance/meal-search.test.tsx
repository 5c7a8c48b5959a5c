import { screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import { createAdmin, updatePolicy } from '../../dev/factories/common';
import { chooseDate, expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';
import { choosePlace } from '../support/place-steps';

const server = setUpServer();

async function searchMeals(user?) {
  const app = await launchApp(server, user ?? (await createAdmin(server)));
  await press('Meal');
  await choosePlace('Near', 'Lujiazui');
  await findControl(/^Book Reed Lantern Kitchen/);
  return app;
}

test('a restaurant shows its cuisine, distance, hours, price, policy tag and company share', async () => {
  await searchMeals();

  expect((await findControl(/^Book Reed Lantern Kitchen/)).parent.parent).toHaveTextContent(
    /Home-style · [\d.]+ k?m.*Open 24 hours.*¥68\/person.*In policy.*Company pays ¥68/,
  );
});

test('adding a person doubles what the company pays', async () => {
  await searchMeals();

  await press('Add a person');

  await expectText('Company pays ¥136');
  await expectText('Company pays ¥200 of ¥276');
});

test('a later time lists the restaurants that are open then', async () => {
  await searchMeals();
  await press('Later');
  await expectText(/^Open \d\d:\d\d–/);

  await press(/^Time:/);
  await press('03:00');

  await expectText('Open 24 hours');
  expect(screen.queryAllByText(/^Open \d\d:\d\d–/)).toEqual([]);
});

test('a time that has passed shows its error beside the field', async () => {
  await searchMeals();
  const diningDate = addDays(getToday(), 2);
  await server.control.setClock(new Date(`${diningDate}T13:00:00+08:00`));

  await press('Later');
  await chooseDate('Date', diningDate);

  expect(await screen.findAllByText('This time has passed.')).toHaveLength(1);
});

test('paying the excess at the table opens checkout in policy', async () => {
  await searchMeals();
  await press(/^Book Copper Cloud Hotpot/);
  await expectText(/Your company pays ¥100 and the diner pays ¥38\.\s*No approval needed\./);

  await press('Continue');

  await expectText('Price details');
  expect(screen.queryByText('¥38 over the limit')).toBeNull();
});

test('asking approval for the full amount opens checkout with the violation', async () => {
  await searchMeals();
  await press(/^Book Copper Cloud Hotpot/);

  await press(/^Request approval for the full amount/);
  await press('Continue');

  await expectText('¥38 over the limit');
});

test('a party above the diner limit is told that paying the excess still needs approval', async () => {
  const admin = await createAdmin(server);
  await updatePolicy(admin, { meal_max_diner_count: 1 });
  await searchMeals(admin);
  await press('Add a person');
  await expectText('Company pays ¥276 if approved');

  await press(/^Book Copper Cloud Hotpot/);

  await expectText(/A party of this size still needs approval\./);
});

test('the current location lists the restaurants near it', async () => {
  const app = await launchApp(server, await createAdmin(server));
  app.setLocation({ status: 'found', coordinates: { latitude: 31.197, longitude: 121.434 } });

  await press('Meal');

  expect(await findControl(/^Book /)).toHaveAccessibleName(/Xujiahui/);
});

test('going offline disables booking and says why', async () => {
  const app = await searchMeals();

  await app.setOnline(false);

  await expectText('Offline – booking needs a connection');
  expect(screen.getAllByRole('button', { name: /^Book / })[0]).toBeDisabled();
});
