import { waitFor } from '@testing-library/react-native';

import { createClosedMonth } from '../../dev/factories/accounting';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();

test('finance works through the checklist until the month is in the books', async () => {
  await launchApp(server, (await createClosedMonth(server)).admin, 'admin/month-end');
  await expectText('2 of 5 steps done');
  await expectText('1 to pay, ¥424');

  for (const name of [/^Export: Bill · ¥800/, /^Export: Approved claims · ¥424/]) {
    await press(name);
    await expectText('1 voucher');
    await press('Close');
  }

  await expectText('3 of 5 steps done');
});

test("the archive of the month's invoices is shared as a ZIP file", async () => {
  const app = await launchApp(server, (await createClosedMonth(server)).admin, 'admin/month-end');
  await expectText('¥24');

  await press('Download archive (ZIP)');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = app.sharedFiles;
  expect(name).toMatch(/^Xinghe Technology invoices \d{4}-\d\d\.zip$/);
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^PK[^]*index\.xlsx/);
});

test('a failed download of the archive says what to check', async () => {
  await launchApp(server, (await createClosedMonth(server)).admin, 'admin/month-end');
  faults.isConnectionReset = (_method, url) => url.endsWith('/archive');

  await press('Download archive (ZIP)');

  await expectText(/Check your connection and free storage/);
});

test('a voided export can be exported again', async () => {
  await launchApp(server, (await createClosedMonth(server)).admin, 'admin/month-end');

  for (const name of [/^Export: Bill/, 'Void export']) await press(name);
  await expectText(/JV-000001\?$/);
  await press('Void export');

  await expectText('Voided');
  await findControl(/^Export: Bill/);
});

test('an export uses the mapped account, and a repeat gives the same file', async () => {
  const app = await launchApp(server, (await createClosedMonth(server)).admin, 'admin/month-end');
  for (const name of ['Account mapping', /Payable to employees/]) await press(name);
  await typeText('Code', '224105');
  await press('Save');
  await findControl(/224105/);
  await press('Back');

  for (const name of [/^Export: Approved claims/, 'Yonyou U8']) await press(name);
  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  for (const name of ['Close', /JV-000001/, 'Yonyou U8']) await press(name);

  await waitFor(() => expect(app.sharedFiles).toHaveLength(2));
  const [content, repeatedContent] = app.sharedFiles.map((file) =>
    Buffer.from(file.bytes).toString('latin1'),
  );
  expect(content).toMatch(/,660201,400\.00,0,[^]*,22210101,24\.00,0,[^]*,224105,0,424\.00,/);
  expect(repeatedContent).toBe(content);
});
