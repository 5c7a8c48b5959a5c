import { focusManager, useQuery } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import EventSource from 'react-native-sse';

import { DeviceContext } from '@/device/device';

import { QueryProvider } from './query-provider';
import { useLiveUpdates } from './use-live-updates';
import { createTestPhone } from '../../tests/support/test-phone';

jest.mock('react-native-sse');

const fetchAccount = jest.fn(async () => 'Loaded');

function LiveAccount() {
  useLiveUpdates();
  return <Text>{useQuery({ queryKey: ['account'], queryFn: fetchAccount }).data}</Text>;
}

async function renderLiveAccount() {
  await render(
    <DeviceContext value={createTestPhone().device}>
      <QueryProvider session={null}>
        <LiveAccount />
      </QueryProvider>
    </DeviceContext>,
  );
  await screen.findByText('Loaded');
}

const setAppState = (state) => act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1](state));
const listOpenStreams = () =>
  jest.mocked(EventSource).mock.instances.filter((source) => source.close.mock.calls.length === 0);

beforeEach(() => jest.clearAllMocks());

test('the stream closes in the background', async () => {
  await renderLiveAccount();

  await setAppState('background');

  expect(listOpenStreams()).toHaveLength(0);
});

test('a return to the foreground reopens the stream', async () => {
  await renderLiveAccount();
  await setAppState('background');

  await setAppState('active');

  expect(listOpenStreams()).toHaveLength(1);
});

test("iOS's inactive state leaves the stream open", async () => {
  await renderLiveAccount();

  await setAppState('inactive');

  expect(listOpenStreams()).toHaveLength(1);
});

test('a tree that is mounted again after an unmount in the background opens the stream', async () => {
  focusManager.setFocused(false);

  await renderLiveAccount();

  expect(listOpenStreams()).toHaveLength(1);
});

test('a 401 from the stream refetches the account', async () => {
  await renderLiveAccount();
  const [, handleError] = listOpenStreams()[0].addEventListener.mock.calls.find(([type]) => type === 'error');

  await act(() => handleError({ type: 'error', xhrStatus: 401 }));

  expect(fetchAccount).toHaveBeenCalledTimes(2);
});
