import * as Location from 'expo-location';

import { getCurrentLocation } from './native-location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const requestPermission = jest.mocked(Location.requestForegroundPermissionsAsync);
const getPosition = jest.mocked(Location.getCurrentPositionAsync);

beforeEach(() => void requestPermission.mockResolvedValue({ granted: true }));
afterEach(() => void jest.useRealTimers());

test('a position gives only its latitude and longitude', async () => {
  getPosition.mockResolvedValue({ coords: { latitude: 31.2, longitude: 121.4, altitude: 12 } });

  expect(await getCurrentLocation()).toEqual({
    status: 'found',
    coordinates: { latitude: 31.2, longitude: 121.4 },
  });
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a denial with canAskAgain=%s is %s', async (canAskAgain, status) => {
  requestPermission.mockResolvedValue({ granted: false, canAskAgain });

  expect(await getCurrentLocation()).toEqual({ status });
});

test('disabled location services give unavailable', async () => {
  getPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('a position that never arrives gives unavailable after the timeout', async () => {
  jest.useFakeTimers();
  getPosition.mockReturnValue(new Promise(() => {}));

  const result = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
