import { bookFlight, createAdmin, createCompany, TRAVEL_DATE } from '../../factories/common';
import {
  advancePastTravelDate,
  createCompanyWithAgent,
  createTicket,
  rateOrder,
  sendMessage,
  setSupportContacts,
} from '../../factories/support';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async traveller({ page, server, openApp, press, capture }) {
    const { admin, traveller, agent } = await createCompanyWithAgent(server);
    await setSupportContacts(admin);
    const order = await bookFlight(traveller);
    const ticket = await createTicket(traveller, {
      subject: 'Meeting moved to the afternoon',
      text: 'My client moved our meeting. Is there a later flight within policy?',
      order_id: order.id,
    });
    await sendMessage(agent, ticket, 'Yes, there are two. Open the order and choose Change to see the fee.');
    await openApp(traveller);
    await press('Profile');
    await press('Help and support');
    await capture('support-home', 'Meeting moved');
    await press('Meeting moved');
    await page.getByRole('textbox', { name: 'Message' }).fill('Thank you, I will take the earlier one.');
    await page.route('**/messages', (route) => route.abort());
    await press(/^Send$/);
    await capture('support-thread-error', "We couldn't reach the server");
    await press('Back');
    await press(/^Discard$/);
    await press('New ticket');
    await press(/^Order \(optional\)/);
    await capture('support-order-picker', 'Which order is it about?');
    await press('Ticketed');
    await capture('support-form', 'Whoever answers');
    await press('Back');
    await press(/^Discard$/);
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('refund');
    await capture('support-search-offline', 'How do I cancel a booking?');
  },

  async ticketRating({ page, server, openApp, press, capture }) {
    const { admin, traveller, agent } = await createCompanyWithAgent(server);
    const ticket = await createTicket(traveller);
    await sendMessage(agent, ticket, 'Done. The invoice now has the right title.');
    await agent.api.post('/tickets/{ticket_id}/close', { path: { ticket_id: ticket.id } });
    await openApp(traveller, `tickets/${ticket.id}`);
    await capture('support-ticket-rating', 'How was the help you got?');
    await press('4 stars');
    await page.getByLabel('Comment (optional)').fill('Quick and clear.');
    await press('Send rating');
    await capture('support-ticket-rated', 'Your rating');
    await openApp(admin);
    await press('Profile');
    await press('Admin console');
    await press('Support contacts');
    await capture('support-satisfaction', 'Satisfaction with support');
  },

  async inbox({ server, openApp, press, capture }) {
    const { traveller, approver, agent } = await createCompanyWithAgent(server);
    await server.control.setClock(new Date(Date.now() - 95 * 60_000));
    await createTicket(approver);
    await server.control.setClock(new Date(Date.now() - 12 * 60_000));
    const { id } = await bookFlight(traveller);
    await createTicket(traveller, {
      subject: 'Stuck in traffic',
      text: 'I may miss my flight.',
      order_id: id,
    });
    await server.control.setClock(new Date(`${TRAVEL_DATE}T00:00:00+08:00`));
    await openApp(agent);
    await press('Profile');
    await press('Support inbox');
    await capture('support-inbox', 'Stuck in traffic');
    await press('Stuck in traffic');
    await press(/^Beijing/);
    await capture('support-linked-order', 'Confirmation number');
    await press(/^Close$/);
    await press('Close ticket');
    await capture('support-closing', 'Close this ticket?');
    await press('Close ticket');
    await capture('support-thread-closed', 'This ticket is closed.');
  },

  async rating({ server, openApp, press, capture }) {
    const { traveller } = await createCompany(server);
    const order = await bookFlight(traveller);
    await advancePastTravelDate(server);
    await openApp(traveller, `orders/${order.id}`);
    await capture('support-order', 'How was it?');
    await press('4 stars');
    await capture('support-rating', 'Rate this booking');
  },

  async admin(context) {
    const { page, server, press, capture } = context;
    const { admin, traveller } = await createCompany(server);
    const [firstOrder, secondOrder] = [await bookFlight(traveller), await bookFlight(traveller)];
    await advancePastTravelDate(server);
    await rateOrder(traveller, firstOrder, 2, 'Two hours late, and nobody at the gate could say why.');
    await rateOrder(traveller, secondOrder, 5);
    await openConsole(context, admin);
    await press('Supplier ratings');
    await capture('support-suppliers', '2 ratings');
    await press('2 ratings');
    await capture('support-supplier-ratings', 'Two hours late');
    await press('Back');
    await press('Back');
    await press('Support contacts');
    await page.getByRole('textbox', { name: 'Hotline' }).fill('ask reception');
    await press('Save');
    await capture('support-settings', 'Enter a phone number');
  },

  async tickets({ server, openApp, press, capture }) {
    const { traveller, agent } = await createCompanyWithAgent(server);
    for (const subject of ['Invoice title is wrong', 'Late check-out', 'Seat next to a colleague'])
      await createTicket(traveller, { subject });
    await sendMessage(agent, await createTicket(traveller, { subject: 'Visa letter' }), 'It is on its way.');
    await openApp(traveller);
    await press('Profile');
    await press('Help and support');
    await press('See all');
    await capture('support-tickets', 'Invoice title is wrong');
  },

  async empty(context) {
    const { page, server, press, capture } = context;
    await openConsole(context, await createAdmin(server), 'Supplier ratings');
    await capture('support-suppliers-empty', 'No ratings yet');
    await press('Back');
    await press('Back');
    await press('Support inbox');
    await capture('support-inbox-empty', 'Nobody is waiting');
    await press('Back');
    await press('Help and support');
    await capture('support-empty', 'No tickets yet');
    await page.getByRole('searchbox').fill('submarine');
    await capture('support-no-match', 'No answer matches');
  },
};
