import { buildMapUrl } from './map-app';
import { convertToGcj02, convertToWgs84 } from './map-coordinates';

const LUJIAZUI = { latitude: 31.238, longitude: 121.501 };
const HOTEL = {
  name: 'Bed & Co (East)',
  coordinates: { latitude: 52.37, longitude: 9.73 },
  isInMainland: false,
};

test.each([
  ['ios', 'https://maps.apple.com/?ll=52.370000,9.730000&q=Bed%20%26%20Co%20(East)'],
  ['android', 'geo:52.370000,9.730000?q=52.370000,9.730000(Bed%20%26%20Co%20%20East%20)'],
])('the name stays one label in the URL for %s', (platform, expectedUrl) => {
  expect(buildMapUrl(HOTEL, platform)).toBe(expectedUrl);
});

test('a mainland point opens in GCJ-02', () => {
  expect(buildMapUrl({ name: 'A', coordinates: LUJIAZUI, isInMainland: true }, 'ios')).toMatch(
    /ll=31\.235\d+,121\.505/,
  );
});

test('a position in Beijing moves to its GCJ-02 position on the map', () => {
  expect(convertToGcj02({ longitude: 116.404, latitude: 39.915 })).toEqual({
    longitude: expect.closeTo(116.41024, 4),
    latitude: expect.closeTo(39.9164, 4),
  });
});

test('a pin on a mainland map converts back to its WGS-84 point', () => {
  expect(convertToWgs84(convertToGcj02(LUJIAZUI))).toEqual({
    latitude: expect.closeTo(LUJIAZUI.latitude, 5),
    longitude: expect.closeTo(LUJIAZUI.longitude, 5),
  });
});
