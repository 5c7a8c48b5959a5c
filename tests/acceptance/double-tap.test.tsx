import { act, screen, waitFor } from '@testing-library/react-native';

import { createAdmin, createCompany, createTrip } from '../../dev/factories/common';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../dev/factories/expense';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();
const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open');

/** Both taps precede the render that disables the control. */
async function pressTwice(name: string) {
  const { onClick } = (await findControl(name)).props;
  openRequest.mockClear();
  await act(() => [1, 2].forEach(() => onClick({})));
}

function countRequests(expectedMethod: string) {
  return openRequest.mock.calls.filter(([method]) => method === expectedMethod).length;
}

test('a double tap on Approve sends one decision', async () => {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  await launchApp(server, approver, `approvals/${trip.approval.id}`);

  await pressTwice('Approve');

  await waitFor(() => expect(screen.queryByText('Approve')).toBeNull());
  expect(countRequests('POST')).toBe(1);
});

test('a double tap on Submit submits a draft claim once', async () => {
  const { traveller } = await createCompany(server);
  const items = [createClaimItem(await uploadReceipt(server, traveller, createPdf()))];
  const claim = await createClaim(traveller, { is_draft: true, items });
  await launchApp(server, traveller, `expenses/${claim.id}`);

  await pressTwice('Submit');

  await waitFor(() => expect(screen.queryByText('Submit')).toBeNull());
  expect(countRequests('PUT')).toBe(1);
});

test('a double tap on Delete deletes a draft claim once', async () => {
  const { traveller } = await createCompany(server);
  const claim = await createClaim(traveller, { is_draft: true, purpose: 'Client visit' });
  await launchApp(server, traveller, `expenses/${claim.id}`);
  await press('Delete claim');

  await pressTwice('Delete');

  await waitFor(() => expect(screen.queryByText('Client visit')).toBeNull());
  expect(countRequests('DELETE')).toBe(1);
});

test('a double tap opens one file picker', async () => {
  const { device } = await launchApp(server, await createAdmin(server));
  await press('Expenses');
  await press(/New claim/);
  const pickDocuments = jest.spyOn(device, 'pickDocuments').mockRejectedValue(new Error('Picker failed'));

  await pressTwice('Files');

  await expectText(/That file couldn't be opened/);
  expect(pickDocuments).toHaveBeenCalledTimes(1);
});
