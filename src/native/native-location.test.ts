import { Location } from 'expo-location/next';

import { getCurrentLocation } from './native-location';

jest.mock('expo-location/next', () => ({
  Location: { requestForegroundPermissions: jest.fn(), getPosition: jest.fn() },
}));

const requestPermission = jest.mocked(Location.requestForegroundPermissions);
const getPosition = jest.mocked(Location.getPosition);

beforeEach(() => void requestPermission.mockResolvedValue({ granted: true }));

test('a position gives only its latitude and longitude', async () => {
  getPosition.mockResolvedValue({ coordinates: { latitude: 31.2, longitude: 121.4 }, timestamp: Date.now() });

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

test('a position from an hour ago gives unavailable', async () => {
  getPosition.mockResolvedValue({
    coordinates: { latitude: 31.2, longitude: 121.4 },
    timestamp: Date.now() - 3_600_000,
  });

  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
});
