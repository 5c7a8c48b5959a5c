import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from './native-photos';

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///photo.jpg' }), release() {} };
  const manipulate = jest.fn(() => ({ renderAsync: async () => image, release() {} }));
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

async function getMaxEdge(width, height) {
  await convertToJpeg({ uri: 'file:///source', width, height });
  return jest.mocked(ImageManipulator.manipulate).mock.lastCall[1].maxHeight;
}

test('a 1080×8000 screenshot is not downscaled', async () => {
  expect(await getMaxEdge(1080, 8000)).toBeGreaterThanOrEqual(8000);
});

test('a 48-megapixel photo is downscaled to 9 megapixels', async () => {
  expect(await getMaxEdge(8000, 6000)).toBe(3464);
});
