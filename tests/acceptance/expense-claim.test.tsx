import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { addDays } from '@/lib/dates';

import {
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  createTrip,
  decideApproval,
  findOffer,
  HOTEL_QUERY,
  type Member,
  refundOrder,
} from '../../dev/factories/common';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../dev/factories/expense';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();
const OFFER_LIFETIME_SECONDS = 15 * 60;
const PHOTO = readFileSync('assets/icon.png');

async function listClaims({ api }: Member) {
  return (await api.get('/expenses')).items;
}

async function listClaimDetails(member: Member) {
  const claims = await listClaims(member);
  return Promise.all(
    claims.map(({ id }) => member.api.get('/expenses/{claim_id}', { path: { claim_id: id } })),
  );
}

async function openNewClaim(member: Member) {
  const app = await launchApp(server, member);
  await press(/Expenses/);
  await press('New claim');
  await findControl('Submit');
  return app;
}

/** The gateway has no fixed room at `priceFen`, so the ¥450 room's offer is expired and requoted. */
async function bookRepricedRoom(member: Member, priceFen: number) {
  const room = await findOffer(member, HOTEL_QUERY, 450_00);
  await server.control.advanceClock(OFFER_LIFETIME_SECONDS);
  await server.control.setGatewayModes({ price_change_fen: priceFen - room.offer.price_fen });
  const { body } = await bookOffer(member, room).catch((error) => error);
  await bookOffer(member, body.checkout);
}

async function submitTaxiClaim(member: Member, content = createPdf(), fields = {}) {
  const item = createClaimItem(await uploadReceipt(server, member, content), fields);
  return createClaim(member, { order_ids: [(await bookFlight(member)).id], items: [item] });
}

async function createApprovedClaim() {
  const company = await createCompany(server);
  const claim = await submitTaxiClaim(company.traveller);
  await decideApproval(company.approver, claim);
  return { ...company, claim };
}

async function openReimbursements(admin: Member) {
  const app = await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Reimbursements/);
  return app;
}

test('check 8: a claim of two confirmed orders totals their sum', async () => {
  const { traveller } = await createCompany(server);
  await bookFlight(traveller, 800_00);
  await bookFlight(traveller, 900_00);
  await openNewClaim(traveller);
  await press('Select all');

  await press('Submit');

  await expectText('Waiting for Li Na');
  await expectText('¥1,700');
  expect(await listClaims(traveller)).toMatchObject([{ status: 'submitted', total_fen: 1700_00 }]);
});

test('check 8: a second claim cannot include a claimed order', async () => {
  const { traveller } = await createCompany(server);
  const fields = { order_ids: [(await bookFlight(traveller)).id] };
  await createClaim(traveller, fields);

  await openNewClaim(traveller);

  await expectText('You have no unclaimed orders.');
  await expect(createClaim(traveller, fields)).rejects.toMatchObject({
    body: { code: 'order_already_claimed' },
  });
});

test('an empty claim is refused', async () => {
  await openNewClaim(await createAdmin(server));

  await press('Submit');

  await expectText('Add an order or a receipt: the total must be above ¥0.');
});

test('an order claimed elsewhere while the form is open is refused until it is unticked', async () => {
  const { traveller } = await createCompany(server);
  const claimedOrder = await bookFlight(traveller, 800_00);
  await bookFlight(traveller, 900_00);
  await openNewClaim(traveller);
  await press('Select all');
  const otherClaim = await createClaim(traveller, { order_ids: [claimedOrder.id] });

  await press('Submit');
  await expectText(new RegExp(`is already in claim ${otherClaim.reference}`));
  await press(/¥800/);
  await press('Submit');

  await expectText('Waiting for Li Na');
  expect(await listClaims(traveller)).toMatchObject([{ total_fen: 900_00 }, { total_fen: 800_00 }]);
});

test("choosing a trip limits the claim to that trip's orders", async () => {
  const { approver, traveller } = await createCompany(server);
  await bookFlight(traveller, 900_00);
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  await bookFlight(traveller, 800_00);
  await openNewClaim(traveller);

  await press(/^Trip:/);
  await press(/Contract renewal/);
  await press('Save draft');

  await expectText('Only you can see it.');
  expect(await listClaimDetails(traveller)).toMatchObject([{ trip: { id: trip.id }, total_fen: 800_00 }]);
});

test('orders of ¥800 and ¥500 with a photographed ¥60 receipt total ¥1,360, of which ¥60 is reimbursable', async () => {
  const { traveller } = await createCompany(server);
  await bookFlight(traveller, 800_00);
  await bookRepricedRoom(traveller, 500_00);
  const app = await openNewClaim(traveller);
  await press('Select all');
  app.queueFile('photo.jpg', PHOTO);
  await press('Scan a receipt');
  await press('Take photo');
  await expectText('Receipt attached');

  await typeText('Amount', '¥ 60');
  await press('Submit');

  await expectText('Waiting for Li Na');
  await expectText('¥1,360');
  expect(screen.getByLabelText('Paid by company: ¥1,300')).toBeVisible();
  expect(screen.getByLabelText('You get back: ¥60')).toBeVisible();
  expect(await listClaims(traveller)).toMatchObject([{ total_fen: 1360_00, reimbursable_fen: 60_00 }]);
});

test('an amount with more than two decimals is refused', async () => {
  const app = await openNewClaim(await createAdmin(server));
  app.queueFile('invoice.pdf', createPdf());
  await press('Files');
  await expectText('Receipt attached');

  await typeText('Amount', '26.0347');
  await press('Submit');

  await expectText('Enter an amount in yuan, with at most two decimals.');
});

test('a failed upload keeps the typed receipt, and Retry attaches the same file', async () => {
  const { traveller } = await createCompany(server);
  const app = await openNewClaim(traveller);
  faults.isConnectionReset = (_method, url) => url.endsWith('/receipts');
  app.queueFile('invoice.pdf', createPdf());
  await press('Files');
  await typeText('Amount', '19.99');
  await expectText("The receipt wasn't uploaded");
  await press('Submit');
  await expectText('Add a photo or file of the receipt.');
  faults.isConnectionReset = () => false;

  await press('Retry');
  await expectText('Receipt attached');
  await press('Submit');

  await expectText('Waiting for Li Na');
  expect(await listClaims(traveller)).toMatchObject([{ reimbursable_fen: 19_99 }]);
});

test("a claim's PDF is shared with its uploaded bytes", async () => {
  const { traveller } = await createCompany(server);
  const pdf = createPdf();
  const app = await launchApp(server, traveller, `expenses/${(await submitTaxiClaim(traveller, pdf)).id}`);

  await press('View receipt');
  await press('Share the file');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(Buffer.from(app.sharedFiles[0].bytes)).toEqual(pdf);
});

test('a HEIC upload names the format, and the draft can still be saved', async () => {
  const { traveller } = await createCompany(server);
  const app = await openNewClaim(traveller);
  app.queueFile('receipt.jpg', '\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await press('Photos');
  await expectText(/This photo is in HEIC format/);
  await typeText('Amount', '60');

  await press('Save draft');

  await expectText('No receipt');
  expect(await listClaims(traveller)).toMatchObject([{ status: 'draft', reimbursable_fen: 60_00 }]);
});

test("removing the first of two receipts keeps the second one's amount and file", async () => {
  const { traveller } = await createCompany(server);
  const receipts = [
    await uploadReceipt(server, traveller, createPdf()),
    await uploadReceipt(server, traveller, PHOTO),
  ];
  const items = [
    createClaimItem(receipts[0]),
    createClaimItem(receipts[1], { category: 'meal', amount_fen: 88_50 }),
  ];
  const claim = await createClaim(traveller, { items, is_draft: true });
  await launchApp(server, traveller, `expenses/${claim.id}`);
  await press('Edit');
  await press(/^Car.*¥60/);
  await press('Remove from claim');
  await press('Back');
  await press('Keep editing');

  await press('Submit');

  await expectText('Waiting for Li Na');
  const saved = await traveller.api.get('/expenses/{claim_id}', { path: { claim_id: claim.id } });
  expect(saved.items).toMatchObject([
    { category: 'meal', amount_fen: 88_50, receipt: { id: receipts[1].id } },
  ]);
});

test('a camera that is blocked on the second request links to the settings', async () => {
  const { traveller } = await createCompany(server);
  const app = await openNewClaim(traveller);
  app.setCameraPermission('denied');
  await press('Scan a receipt');
  await expectText('Farelane needs the camera');
  app.setCameraPermission('blocked');

  await press('Allow camera');
  await press('Open Settings');

  expect(app.openedUrls).toEqual(['app-settings:']);
});

test('the approver sees that a receipt is over its limit and used twice', async () => {
  const { approver, traveller } = await createCompany(server);
  const receipt = await uploadReceipt(server, traveller, PHOTO);
  await createClaim(traveller, { items: [createClaimItem(receipt)], is_draft: true });
  await submitTaxiClaim(traveller, PHOTO, { amount_fen: 6000_00 });
  await launchApp(server, approver);

  await press(/1 request is waiting/);
  await press(/Zhang Wei.*Expense claim/);

  await expectText(/over the ¥\d+ limit/);
  await expectText('Same file used twice');
});

test("the approver opens a receipt's photo", async () => {
  const { approver, traveller } = await createCompany(server);
  await launchApp(server, approver, `approvals/${(await submitTaxiClaim(traveller, PHOTO)).approval.id}`);

  await press('View receipt');
  await press('Zoom in');

  expect(screen.getByRole('img', { name: 'Receipt' }).props.source.uri).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
});

test('a rejected claim is corrected and resubmitted', async () => {
  const { approver, traveller } = await createCompany(server);
  const claim = await submitTaxiClaim(traveller, createPdf(), { amount_fen: 6000_00 });
  await decideApproval(approver, claim, 'reject', 'The receipt says ¥60.');
  await launchApp(server, traveller, `expenses/${claim.id}`);
  await expectText('The receipt says ¥60.');

  await press('Edit and resubmit');
  await press(/^Car.*¥6,000/);
  await typeText('Amount', '60');
  await press('Submit');

  await expectText('Waiting for Li Na');
  expect(await listClaims(traveller)).toMatchObject([
    { id: claim.id, status: 'submitted', total_fen: 860_00 },
  ]);
});

test('the approver approves a claim', async () => {
  const { approver, traveller } = await createCompany(server);
  await launchApp(server, approver, `approvals/${(await submitTaxiClaim(traveller)).approval.id}`);

  await press('Approve');

  await expectText('Approved by Li Na');
});

test("the payout list has an approved claim's reimbursable amount only", async () => {
  const app = await openReimbursements((await createApprovedClaim()).admin);

  await press('Export payout list (CSV)');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(Buffer.from(app.sharedFiles[0].bytes).toString()).toMatch(/Zhang Wei.*,60\.00/);
});

test('a recorded payment appears on the claim', async () => {
  const { admin, traveller, claim } = await createApprovedClaim();
  await openReimbursements(admin);

  await press('Record payment: Zhang Wei, ¥60');
  await typeText('Payment reference (optional)', 'ICBC 20481');
  await press('Mark as paid');

  await expectText('Nothing to pay');
  await launchApp(server, traveller, `expenses/${claim.id}`);
  await expectText('ICBC 20481');
  expect(screen.getByLabelText('Reimbursed: ¥60')).toBeVisible();
});

test('a refund after submission appears as an adjustment', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookFlight(traveller, 900_00);
  const claim = await createClaim(traveller, { order_ids: [order.id] });
  await refundOrder(traveller, order);

  await launchApp(server, traveller, `expenses/${claim.id}`);

  await expectText(/−\u2060¥810 since submission/);
  await expectText('¥90');
  expect(screen.getByLabelText('Paid by company: ¥900')).toBeVisible();
});

test('a claim marks an order that was refunded', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookFlight(traveller, 900_00);
  await refundOrder(traveller, order);
  const claim = await createClaim(traveller, { order_ids: [order.id] });

  await launchApp(server, traveller, `expenses/${claim.id}`);

  await expectText(new RegExp(`^Refunded · .*${order.reference}`));
});

test('withdrawing and deleting a claim releases its order', async () => {
  const { traveller } = await createCompany(server);
  await submitTaxiClaim(traveller);
  await launchApp(server, traveller);
  await press(/Expenses/);
  await press(/Client visit in Shanghai/);

  await press('Withdraw claim');
  await press('Withdraw');
  await press('Delete claim');
  await press('Delete');

  await expectText('No claims yet');
  await press('New claim');
  expect(await findControl(/¥800/)).toBeVisible();
});

test('a new claim without a trip ticks no order', async () => {
  const { traveller } = await createCompany(server);
  await bookFlight(traveller);

  await openNewClaim(traveller);

  expect(await findControl(/¥800/)).not.toBeChecked();
});

test("moving a draft to another trip drops the first trip's orders", async () => {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  const laterDate = addDays(trip.end_date, 5);
  const otherTrip = await createTrip(traveller, {
    purpose: 'Audit',
    start_date: laterDate,
    end_date: laterDate,
  });
  await decideApproval(approver, trip);
  await decideApproval(approver, otherTrip);
  const fields = { trip_id: trip.id, order_ids: [(await bookFlight(traveller)).id], is_draft: true };
  await launchApp(server, traveller, `expenses/${(await createClaim(traveller, fields)).id}`);
  await press('Edit');

  await press(/^Trip:/);
  await press(/Audit/);
  await press('Save draft');

  await waitFor(async () =>
    expect(await listClaimDetails(traveller)).toMatchObject([{ trip: { id: otherTrip.id }, total_fen: 0 }]),
  );
});
