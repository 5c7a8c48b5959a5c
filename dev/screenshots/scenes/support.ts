import { bookFlight, createCompany, TRAVEL_DATE } from '../../factories';
import {
  advancePastTravelDate,
  createCompanyWithAgent,
  createTicket,
  rateOrder,
  sendMessage,
  setSupportContacts,
} from '../../support-factories';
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
    await press('Ticketed');
    await capture('support-form', 'Whoever answers');
    await press('Back');
    await press(/^Discard$/);
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('refund');
    await capture('support-search-offline', 'How do I cancel a booking?');
  },

  async inbox({ page, server, openApp, press, capture }) {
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
    await page.getByRole('dialog').waitFor();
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

  async admin({ page, server, openApp, press, capture }) {
    const { admin, traveller } = await createCompany(server);
    const [firstOrder, secondOrder] = [await bookFlight(traveller), await bookFlight(traveller)];
    await advancePastTravelDate(server);
    await rateOrder(traveller, firstOrder, 2, 'Two hours late, and nobody at the gate could say why.');
    await rateOrder(traveller, secondOrder, 5);
    await openApp(admin);
    await press('Profile');
    await press('Admin console');
    await press('Supplier ratings');
    await press('2 ratings');
    await capture('support-supplier-ratings', 'Two hours late');
    await press('Back');
    await press('Back');
    await press('Support contacts');
    await page.getByRole('textbox', { name: 'Hotline' }).fill('ask reception');
    await press('Save');
    await capture('support-settings', 'Enter a phone number');
  },
};
