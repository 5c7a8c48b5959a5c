import { screen } from '@testing-library/react-native';

import { bookFlight, createCompany, refundOrder } from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

test('upcoming orders come first, the soonest on top, and then the others', async () => {
  const { traveller } = await createCompany(server);
  const [sooner, later, refunded] = [
    await bookFlight(traveller),
    await bookFlight(traveller),
    await bookFlight(traveller),
  ];
  await refundOrder(traveller, refunded);
  await launchApp(server, traveller);

  await press('Orders');

  await expectText(refunded.reference);
  const references = [sooner.reference, later.reference, refunded.reference];
  const shown = screen.getAllByText(new RegExp(references.join('|')));
  expect(shown.map((element) => element.props.children)).toEqual(references);
});

test('an earlier order opens from its summary', async () => {
  const { traveller } = await createCompany(server);
  const order = await refundOrder(traveller, await bookFlight(traveller));
  await launchApp(server, traveller);
  await press('Orders');

  await press(new RegExp(order.reference));

  await expectText(`Order ${order.reference}`);
});
