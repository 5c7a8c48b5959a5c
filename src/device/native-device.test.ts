import { getLinkPath } from './native-device';
import { convertToGcj02 } from './native-map';

jest.mock('react-native-maps', () => ({}));

test.each(['farelane://orders/7', 'farelane:///orders/7', 'exp://laptop.example:8081/--/orders/7'])(
  'the path of %s is orders/7',
  (url) => {
    expect(getLinkPath(url)).toBe('orders/7');
  },
);

test('a position in Beijing moves to its GCJ-02 position on the map', () => {
  expect(convertToGcj02({ longitude: 116.404, latitude: 39.915 })).toEqual({
    longitude: expect.closeTo(116.41024, 4),
    latitude: expect.closeTo(39.9164, 4),
  });
});
