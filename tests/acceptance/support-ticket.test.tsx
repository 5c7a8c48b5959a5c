import { screen, waitFor } from '@testing-library/react-native';

import { bookFlight, createCompany, type Member, TRAVEL_DATE } from '../../dev/factories/common';
import {
  advancePastTravelDate,
  createCompanyWithAgent,
  createTicket,
  rateOrder,
  sendMessage,
  setSupportContacts,
} from '../../dev/factories/support';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function openProfileRow(member: Member, rowName: RegExp) {
  const app = await launchApp(server, member);
  await press('Profile');
  await press(rowName);
  return app;
}

async function listMessageTexts({ api }: Member, ticket: { id: string }) {
  const { messages } = await api.get('/tickets/{ticket_id}', { path: { ticket_id: ticket.id } });
  return messages.map(({ text }) => text);
}

async function sendDraft(text: string) {
  await typeText('Message', text);
  await press('Send');
}

function waitForEmptyComposer() {
  return waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

describe('tickets', () => {
  test('a ticket opened from an order reaches the agent', async () => {
    const { traveller, agent } = await createCompanyWithAgent(server);
    const order = await bookFlight(traveller);
    await launchApp(server, traveller, `orders/${order.id}`);
    await press(/Get help/);
    await typeText('Subject', 'Window seat');
    await typeText('How can we help?', 'Can I sit by the window?');

    await press('Send ticket');

    await expectText(/We'll notify you here/);
    expect((await agent.api.get('/support/inbox')).items).toMatchObject([{ order: { id: order.id } }]);
  });

  test("an agent's reply appears live in the traveller's thread", async () => {
    const { traveller, agent } = await createCompanyWithAgent(server);
    const ticket = await createTicket(traveller);
    await launchApp(server, traveller, `tickets/${ticket.id}`);
    await expectText(/We'll notify you here/);

    await sendMessage(agent, ticket, 'You have seat 14A.');

    await expectText('You have seat 14A.');
    await expectText('Answered');
  });

  test("a new ticket appears live on the agent's Home, which leads to the inbox", async () => {
    const { traveller, agent } = await createCompanyWithAgent(server);
    await launchApp(server, agent);
    await createTicket(traveller);

    await press(/1 ticket has a new message/);

    await expectText('Invoice title is wrong');
  });

  test('reading a reply clears the badge on Profile', async () => {
    const { traveller, agent } = await createCompanyWithAgent(server);
    await sendMessage(agent, await createTicket(traveller), 'It is corrected.');
    await openProfileRow(traveller, /Help and support\s*1/);

    await press(/Invoice title is wrong/);
    await expectText('Sun Mei · Support');
    await press('Back');
    await press('Back');

    expect(await findControl('Help and support')).toBeVisible();
    expect(screen.queryByText('Support inbox')).toBeNull();
  });

  test('a message whose response is lost stays in the composer, and Retry stores it once', async () => {
    const { traveller } = await createCompany(server);
    const ticket = await createTicket(traveller, { text: 'First' });
    await launchApp(server, traveller, `tickets/${ticket.id}`);
    faults.isResponseLost = (method, url) => method === 'POST' && url.endsWith('/messages');
    await sendDraft('Second');
    await expectText('The server took too long to answer.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
    faults.isResponseLost = () => false;

    await press('Retry');

    await waitForEmptyComposer();
    expect(await listMessageTexts(traveller, ticket)).toEqual(['First', 'Second']);
  });

  test('the same text sent twice is stored twice', async () => {
    const { traveller } = await createCompany(server);
    const ticket = await createTicket(traveller, { text: 'First' });
    await launchApp(server, traveller, `tickets/${ticket.id}`);

    await sendDraft('Hello?');
    await waitForEmptyComposer();
    await sendDraft('Hello?');
    await waitForEmptyComposer();

    expect(await listMessageTexts(traveller, ticket)).toEqual(['First', 'Hello?', 'Hello?']);
  });

  test('a closed ticket returns to the inbox when it is reopened', async () => {
    const { traveller, admin } = await createCompany(server);
    const ticket = await createTicket(traveller);
    await launchApp(server, traveller, `tickets/${ticket.id}`);
    await press('Close ticket');
    await press('Close ticket');
    await expectText('This ticket is closed.');
    expect((await admin.api.get('/support/inbox')).items).toEqual([]);

    await press('Reopen ticket');

    await screen.findByLabelText('Message');
    expect((await admin.api.get('/support/inbox')).items).toMatchObject([{ id: ticket.id }]);
  });
});

describe('inbox', () => {
  test('an imminent departure precedes a longer wait', async () => {
    const { traveller, approver, agent } = await createCompanyWithAgent(server);
    await createTicket(approver);
    const order = await bookFlight(traveller);
    await createTicket(traveller, { subject: 'Stuck in traffic', order_id: order.id });
    await server.control.setClock(new Date(`${TRAVEL_DATE}T00:00:00+08:00`));
    await openProfileRow(agent, /Support inbox/);
    await expectText('Travelling within 24h');
    const subjects = screen.getAllByText(/^(Stuck in traffic|Invoice title is wrong)$/);
    expect(subjects[0]).toHaveTextContent('Stuck in traffic');
  });

  test('a thread shows the agent its order', async () => {
    const { traveller, agent } = await createCompanyWithAgent(server);
    const order = await bookFlight(traveller);
    await createTicket(traveller, { subject: 'Stuck in traffic', order_id: order.id });
    await openProfileRow(agent, /Support inbox/);

    await press(/Stuck in traffic/);
    await screen.findByLabelText('Message');
    await press(/Beijing/);

    await expectText(order.booking!.confirmation_number);
    expect(screen.queryByText('Open the order')).toBeNull();
  });

  test('without an agent, an admin answers from the inbox on Profile', async () => {
    const { traveller, admin } = await createCompany(server);
    await createTicket(traveller);
    await openProfileRow(admin, /Support inbox/);
    await press(/Invoice title is wrong/);

    await sendDraft('It is corrected.');
    await waitForEmptyComposer();
    await press('Back');

    await expectText('Nobody is waiting');
    expect((await traveller.api.get('/home')).unread_ticket_count).toBe(1);
  });
});

describe('other channels', () => {
  test("the hotline and e-mail rows open the phone's apps", async () => {
    const { traveller, admin } = await createCompany(server);
    await setSupportContacts(admin);
    const app = await openProfileRow(traveller, /Help and support/);

    await press(/Call the hotline/);
    await press(/Send an e-mail/);

    await waitFor(() => expect(app.openedUrls).toEqual(['tel:4008201234', 'mailto:travel@xinghe.example']));
  });

  test('a help search works offline', async () => {
    const app = await launchApp(server, (await createCompany(server)).traveller);
    await press('Profile');
    await app.setOnline(false);
    await press(/Help and support/);

    await typeText('Search for an answer', 'passport');

    await expectText(/International flights need a passport/);
    expect(screen.queryByText('How do I cancel a booking?')).toBeNull();
  });

  test('a finished order is rated', async () => {
    const { traveller } = await createCompany(server);
    const order = await bookFlight(traveller);
    await advancePastTravelDate(server);
    await launchApp(server, traveller, `orders/${order.id}`);

    await press('2 stars');
    await typeText('Comment (optional)', 'Two hours late.');
    await press('Send rating');

    await expectText('Your rating');
    const rating = await traveller.api.get('/orders/{order_id}/rating', { path: { order_id: order.id } });
    expect(rating).toMatchObject({ rating: { score: 2, comment: 'Two hours late.' } });
  });

  test('a rating reaches the admin under its supplier', async () => {
    const { traveller, admin } = await createCompany(server);
    const order = await bookFlight(traveller);
    await advancePastTravelDate(server);
    await rateOrder(traveller, order, 2, 'Two hours late.');
    await openProfileRow(admin, /Admin console/);

    await press(/Supplier ratings/);
    await press(/1 rating · 1 comment/);

    expect(await findControl(/Two hours late\..*Zhang Wei/)).toBeVisible();
    await expectText('2.0');
  });
});
