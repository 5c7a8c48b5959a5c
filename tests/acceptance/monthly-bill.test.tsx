import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { formatMoney } from '@/lib/money';

import {
  advanceToDate,
  bookFlightOn,
  bookMailedTicketOn,
  bookRoomOn,
  CREDIT_CODE,
  getMonthDate,
} from '../../dev/factories/billing';
import { createAdmin, createCompany } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

const BOOKING_DATE = getMonthDate(1, 3);
const SETTLEMENT_DATE = getMonthDate(2, 1);
const MONTH = BOOKING_DATE.slice(0, 7);

async function createCompanyWithOrders() {
  const { admin, traveller } = await createCompany(server);
  await advanceToDate(server, BOOKING_DATE, [admin, traveller]);
  const orders = [
    await bookFlightOn(traveller, getMonthDate(2, 5), 900_00),
    await bookRoomOn(traveller, getMonthDate(1, 8)),
    await bookMailedTicketOn(traveller, getMonthDate(1, 9)),
  ];
  return { admin, traveller, orders, totalFen: orders.reduce((sum, order) => sum + order.price_fen, 0) };
}

async function createSettledCompany() {
  const company = await createCompanyWithOrders();
  await advanceToDate(server, SETTLEMENT_DATE, [company.admin, company.traveller]);
  return company;
}

async function openConsoleRow(admin, title: string) {
  const app = await launchApp(server, admin);
  await press(/Profile/);
  await press('Admin console');
  await press(new RegExp(title));
  return app;
}

async function shareFile(app, buttonTitle: string) {
  const fileCount = app.sharedFiles.length;
  await press(buttonTitle);
  await waitFor(() => expect(app.sharedFiles).toHaveLength(fileCount + 1));
  const file = app.sharedFiles.at(-1);
  return { ...file, text: Buffer.from(file.bytes).toString() };
}

test('check 9: a month with three orders closes into a bill that lists them with their total', async () => {
  const { admin, orders, totalFen } = await createSettledCompany();
  await openConsoleRow(admin, 'Bills and invoices');

  await press(new RegExp(`${dayjs(BOOKING_DATE).format('MMMM YYYY')}.*3 orders.*INV-000001`));

  await findControl(`Spend in reports: ${formatMoney(totalFen)}`);
  expect(screen.getAllByLabelText(`Bill total: ${formatMoney(totalFen)}`)[0]).toBeVisible();
  for (const order of orders)
    await findControl(new RegExp(`${formatMoney(order.price_fen)}.*${order.reference}`));
});

test('a travel type lists only its own lines', async () => {
  const { admin, orders } = await createSettledCompany();
  await launchApp(server, admin, `admin/bills/${MONTH}`);

  await press(`Hotels: ${formatMoney(orders[1].price_fen)}`);

  await findControl(new RegExp(orders[1].reference));
  expect(screen.queryByText(new RegExp(orders[0].reference))).toBeNull();
});

test("a bill's line opens its order", async () => {
  const { admin, orders } = await createSettledCompany();
  await launchApp(server, admin, `admin/bills/${MONTH}`);

  await press(new RegExp(orders[1].reference));

  await expectText('Check-in');
});

test("a bill's CSV sums to its total", async () => {
  const { admin, totalFen } = await createSettledCompany();
  const app = await launchApp(server, admin, `admin/bills/${MONTH}`);

  const csv = await shareFile(app, 'Export CSV');

  const [header, ...rows] = csv.text
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  // Counted from the end, because a description before the amount can contain a comma.
  const amountIndex = header.indexOf('Amount (CNY)') - header.length;
  const amountsFen = rows.map((row) => Math.round(100 * Number(row.at(amountIndex))));
  expect(amountsFen).toHaveLength(3);
  expect(amountsFen.reduce((sum, amountFen) => sum + amountFen)).toBe(totalFen);
  expect(csv.name).toMatch(new RegExp(`${MONTH}.*\\.csv$`));
});

test("a bill's invoice is a PDF", async () => {
  const app = await launchApp(server, (await createSettledCompany()).admin, `admin/bills/${MONTH}`);

  const invoice = await shareFile(app, 'Invoice PDF');

  expect([invoice.mimeType, invoice.text.slice(0, 5)]).toEqual(['application/pdf', '%PDF-']);
});

test('an invoice is marked issued once its fapiao numbers are valid', async () => {
  const { admin } = await createSettledCompany();
  await launchApp(server, admin, `admin/bills/${MONTH}`);
  await press('Mark as issued');
  await typeText('Fapiao numbers (optional)', '1234');
  await press('Mark as issued');
  await expectText(/“1234” isn't a fapiao number/);

  await typeText('Fapiao numbers (optional)', '1234 5678\n87654321\n');
  await press('Mark as issued');

  await findControl('Edit fapiao numbers');
  const bill = await admin.api.get('/bills/{month}', { path: { month: MONTH } });
  expect(bill).toMatchObject({ status: 'issued', fapiao_numbers: ['12345678', '87654321'] });
});

test('billing settings are saved once the credit code is valid', async () => {
  const admin = await createAdmin(server);
  await openConsoleRow(admin, 'Bills and invoices');
  await press('Billing settings');
  await press(/^Settlement day:/);
  await press('Day 15 of each month');
  await typeText('Legal name', '北京星河科技有限公司');
  await typeText('Unified social credit code', CREDIT_CODE.replace(/.$/, '0'));
  await press('Save');
  await expectText(/Check the code against the business licence/);

  await typeText('Unified social credit code', CREDIT_CODE.toLowerCase());
  await press('Save');

  await screen.findByDisplayValue(CREDIT_CODE);
  expect(await admin.api.get('/admin/billing-settings')).toMatchObject({
    settlement_day: 15,
    legal_name: '北京星河科技有限公司',
    credit_code: CREDIT_CODE,
    mailing_address: null,
  });
});

describe('a paper ticket batch', () => {
  async function openBatch(admin) {
    const app = await openConsoleRow(admin, 'Paper tickets');
    await press(/1 ticket/);
    return app;
  }

  async function createAddressedBatch() {
    const { admin } = await createSettledCompany();
    const mailing_address = {
      recipient: 'Chen Jing',
      phone: '13800138000',
      address: '8 Jianguomen Avenue, Beijing',
    };
    const body = { ...(await admin.api.get('/admin/billing-settings')), mailing_address };
    await admin.api.put('/admin/billing-settings', { body });
    const [batch] = (await admin.api.get('/admin/ticket-batches')).items;
    return { admin, path: { batch_id: batch.id } };
  }

  test('it exports the tickets that it lists', async () => {
    const { admin, orders } = await createSettledCompany();
    const app = await openBatch(admin);
    await findControl(new RegExp(orders[2].reference));

    const csv = await shareFile(app, 'Export CSV');

    expect(csv.text).toContain(orders[2].reference);
  });

  test('it offers a tracking number once it has an address', async () => {
    await openBatch((await createSettledCompany()).admin);

    await press('Add mailing address');
    await typeText('Recipient', 'Chen Jing');
    await typeText('Phone', '13800138000');
    await typeText('Address', '8 Jianguomen Avenue, Beijing');
    await press('Save');
    await expectText('Saved');
    await press('Back');

    expect(await findControl('Add tracking number')).toBeVisible();
  });

  test('its tracking number is normalised', async () => {
    await openBatch((await createAddressedBatch()).admin);

    await press('Add tracking number');
    await typeText('Tracking number', 'sf 1234 5678');
    await press('Save');

    await expectText('SF12345678');
  });

  test('a confirmed receipt marks it as received', async () => {
    const { admin, path } = await createAddressedBatch();
    await admin.api.put('/admin/ticket-batches/{batch_id}/tracking', {
      path,
      body: { tracking_number: 'SF12345678' },
    });
    await openBatch(admin);

    await press('Confirm receipt');
    await expectText('Has the batch arrived?');
    await press('Confirm receipt');

    await expectText(/^Chen Jing · 1 \w{3}, /);
    await press('Back');
    await findControl(/SF12345678.*Received/);
  });
});
