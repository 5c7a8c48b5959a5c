import { encodeDataUri } from './encode-data-uri';

test('a file of several chunks is encoded as one base64 string', () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 251);
  expect(encodeDataUri({ mimeType: 'image/jpeg', bytes })).toBe(
    `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
  );
});
