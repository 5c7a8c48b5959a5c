import { createAdmin, createCompany } from '../../dev/factories';
import {
  chooseCity,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function pressAndLoseResponse(name: string) {
  faults.isResponseLost = (method) => method === 'POST';
  await press(name);
  await findControl('Retry');
  faults.isResponseLost = () => false;
}

async function fillTripForm() {
  await press(/trip request/);
  await typeText('Purpose', 'Supplier audit');
  await chooseCity('From', 'Beijing');
  await press('Add a destination');
  await typeText(/^City, .*pinyin/, 'Shanghai');
  await press(/^Shanghai/);
  await typeText('Estimated budget', '4200');
}

test('a draft that is edited after a lost response updates the saved draft', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await fillTripForm();
  await pressAndLoseResponse('Save draft');

  await typeText('Purpose', 'Factory audit');
  await press('Submit');

  await expectText(/Waiting for Li Na/);
  expect((await traveller.api.get('/trips')).items).toMatchObject([{ purpose: 'Factory audit' }]);
});

test('a request that is edited after a lost submission opens as submitted, with a warning', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await fillTripForm();
  await pressAndLoseResponse('Submit');

  await typeText('Purpose', 'Factory audit');
  await press('Submit');

  await expectText(/^Your first try went through/);
  await expectText(/Waiting for Li Na/);
  expect((await traveller.api.get('/trips')).items).toMatchObject([{ purpose: 'Supplier audit' }]);
});

test('a ticket that is edited after a lost response gets the new text as a message', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Profile');
  await press('Help and support');
  await press(/New ticket/);
  await typeText('Subject', 'Seat');
  await typeText('How can we help?', 'A window seat');
  await pressAndLoseResponse('Send ticket');

  await typeText('How can we help?', 'An aisle seat');
  await press('Send ticket');

  await expectText('A window seat');
  expect((await traveller.api.get('/tickets')).items).toMatchObject([
    { last_message_excerpt: 'An aisle seat' },
  ]);
});

test('an agreement that is edited after a lost response is stored once', async () => {
  const admin = await createAdmin(server);
  await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  await press(/^Agreement rates:/);
  await press('Add an agreement');
  await press(/^Supplier:/);
  await press('Cloudcrane Air');
  await typeText('Agreement code', 'XH-1');
  await pressAndLoseResponse('Save');

  await typeText('Agreement code', 'XH-2');
  await press('Save');

  await expectText(/XH-2/);
  expect(await admin.api.get('/admin/agreements')).toMatchObject([{ code: 'XH-2' }]);
});
