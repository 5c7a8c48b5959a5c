import { waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createCompany, updateEmployee } from '../../dev/factories/common';
import {
  BEIJING_ENTITY,
  createGroupWithBill,
  createLegalEntity,
  SHANGHAI_ENTITY,
} from '../../dev/factories/organisation';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

const server = setUpServer();

test('an admin adds a legal entity and assigns an employee to it', async () => {
  const { admin, traveller } = await createCompany(server);
  await launchApp(server, admin);
  for (const name of ['Profile', 'Admin console', /^Legal entities:/, 'Add a legal entity'])
    await press(name);

  await typeText('Legal name', BEIJING_ENTITY.name);
  await typeText('Unified social credit code', BEIJING_ENTITY.credit_code);
  await press('Save');
  await findControl(/0 employees/);
  for (const name of ['Back', /^Employees:/, /Zhang Wei/, /^Legal entity:/, BEIJING_ENTITY.name, 'Save'])
    await press(name);

  await expectText('Saved');
  expect((await traveller.api.get('/me')).profile?.invoice_title).toEqual(BEIJING_ENTITY);
});

test("a traveller copies their entity's invoice title", async () => {
  const { admin, traveller } = await createCompany(server);
  await updateEmployee(admin, traveller, { legal_entity_id: (await createLegalEntity(admin)).id });
  await launchApp(server, traveller);

  for (const name of ['Profile', /Invoice title/, 'Copy both']) await press(name);

  await expectText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(
    `Company name: ${BEIJING_ENTITY.name}\nTax number: ${BEIJING_ENTITY.credit_code}`,
  );
});

test('the one bill has a subtotal and a statement for each entity', async () => {
  const { admin, month } = await createGroupWithBill(server);
  const app = await launchApp(server, admin, `admin/bills/${month}`);

  await press('Statement PDF');

  await expectText('¥1,250');
  await findControl(new RegExp(`^${BEIJING_ENTITY.name}: ¥800`));
  await findControl(new RegExp(`^${SHANGHAI_ENTITY.name}: ¥450`));
  await waitFor(() => expect(app.sharedFiles[0]?.name).toContain(BEIJING_ENTITY.name));
});
