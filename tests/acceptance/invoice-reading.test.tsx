import { act, screen } from '@testing-library/react-native';

import { createCompany, type Member } from '../../dev/factories/common';
import { createClaim, createClaimItem, uploadReceipt } from '../../dev/factories/expense';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();
const NUMBER = '27312000000012345678';

async function openNewClaim(member: Member) {
  const app = await launchApp(server, member);
  await press(/Expenses/);
  await press('New claim');
  return app;
}

async function openClaimWith(format) {
  const { traveller } = await createCompany(server);
  const receipt = await uploadReceipt(server, traveller, await server.control.createInvoice(format));
  const claim = await createClaim(traveller, { items: [createClaimItem(receipt)] });
  await launchApp(server, traveller, `expenses/${claim.id}`);
}

test('an invoice file becomes a submitted claim in two taps, with nothing typed', async () => {
  const { traveller } = await createCompany(server);
  const app = await openNewClaim(traveller);
  app.queueFile('hotel.pdf', await server.control.createInvoice('pdf'));

  await press('Files');
  await screen.findByLabelText('You get back: ¥424');
  await press('Submit');

  await expectText('Waiting for Li Na');
  const [{ id }] = (await traveller.api.get('/expenses')).items;
  expect((await traveller.api.get('/expenses/{claim_id}', { path: { claim_id: id } })).items).toMatchObject([
    { category: 'hotel', amount_fen: 424_00, expense_date: '2027-02-26', invoice_number: NUMBER },
  ]);
});

test("an invoice's QR code under the camera fills in the amount without the shutter", async () => {
  const app = await openNewClaim((await createCompany(server)).traveller);
  app.queueFile('photo.jpg', await server.control.createInvoice('photo'));
  await press('Scan a receipt');
  await findControl('Take photo');

  await act(() => app.showCodeToCamera(`01,31,,${NUMBER},424.00,20270226,,A1B2`));

  expect(await screen.findByLabelText('You get back: ¥424')).toBeVisible();
});

test("another passenger's ticket is flagged before submission", async () => {
  const app = await openNewClaim((await createCompany(server)).traveller);
  app.queueFile(
    'rail.xml',
    await server.control.createInvoice('xml', { kind: 'rail', passenger_name: '林晓' }),
  );

  await press('Files');

  await expectText('The passenger is 林晓, not the claimant');
});

test('an invoice that was claimed as XML is refused as OFD', async () => {
  const { traveller } = await createCompany(server);
  const receipt = await uploadReceipt(server, traveller, await server.control.createInvoice('xml'));
  const { reference } = await createClaim(traveller, { items: [createClaimItem(receipt)] });
  const app = await openNewClaim(traveller);
  app.queueFile('hotel.ofd', await server.control.createInvoice('ofd'));
  await press('Files');
  await screen.findByLabelText('You get back: ¥424');

  await press('Submit');

  await expectText(`This receipt or its invoice number is already in your claim ${reference}.`);
});

test('an OFD invoice shows its fields, and says that they are not verified', async () => {
  await openClaimWith('ofd');

  await press('View receipt');

  await expectText('北京星河科技有限公司');
  await expectText(/haven't been verified with the tax platform/);
});

test('a PDF invoice shows its page', async () => {
  await openClaimWith('pdf');

  await press('View receipt');

  expect((await screen.findByRole('img', { name: 'Receipt' })).props.source.uri).toMatch(/^data:image\/jpeg/);
});

test('the inbox says why a file that is in a claim does not appear', async () => {
  const { traveller } = await createCompany(server);
  const invoice = await server.control.createInvoice('xml');
  await createClaim(traveller, { items: [createClaimItem(await uploadReceipt(server, traveller, invoice))] });
  const app = await launchApp(server, traveller, 'receipts');
  app.queueFile('hotel.xml', invoice);

  await press('Files');

  await expectText(/^You added this receipt before/);
});

test('several files go into the inbox at once, and from there into one claim', async () => {
  const app = await launchApp(server, (await createCompany(server)).traveller, 'receipts');
  app.queueFile('hotel.ofd', await server.control.createInvoice('ofd'));
  app.queueFile('red.xml', await server.control.createInvoice('xml', { net_fen: -400_00, tax_fen: -24_00 }));
  app.queueFile('second.xml', await server.control.createInvoice('xml', { number: '27312000000087654321' }));

  await press('Files');
  await expectText(/This is a red-letter invoice/);
  await press('Claim these 2 receipts');

  expect(await screen.findByLabelText('You get back: ¥848')).toBeVisible();
});
