import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createQueryClient } from '@/api/query-client';
import { DeviceContext } from '@/device/device';
import { TRANSLATORS } from '@/locales/use-translation';

import { CameraCapture } from './camera-capture';
import { createTestPhone } from '../../../../tests/support/test-phone';

const findButton = (key) => screen.findByRole('button', { name: TRANSLATORS.en.t(`expenses.camera.${key}`) });

async function renderCamera(permission) {
  const phone = createTestPhone();
  phone.setCameraPermission(permission);
  await render(
    <QueryClientProvider client={createQueryClient()}>
      <DeviceContext value={phone.device}>
        <CameraCapture onCapture={jest.fn()} onClose={jest.fn()} />
      </DeviceContext>
    </QueryClientProvider>,
  );
  return phone;
}

test('a denied permission can be requested again', async () => {
  const phone = await renderCamera('denied');
  const allowButton = await findButton('allow');
  phone.setCameraPermission('granted');

  await fireEvent.press(allowButton);

  expect(await findButton('shutter')).toBeVisible();
});

test('a blocked permission offers the settings', async () => {
  const phone = await renderCamera('blocked');

  await fireEvent.press(await findButton('openSettings'));

  expect(phone.openedUrls).toEqual(['app-settings:']);
});

test.each([
  ['granted', 'shutter'],
  ['denied', 'allow'],
])('a change to %s in the settings shows the %s button on return', async (permission, buttonKey) => {
  const phone = await renderCamera('blocked');
  await findButton('openSettings');
  phone.setCameraPermission(permission);

  await act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1]('active'));

  expect(await findButton(buttonKey)).toBeVisible();
});
