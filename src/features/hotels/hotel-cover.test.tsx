import { render, screen } from '@testing-library/react-native';

import type { Hotel } from '@/api/schema';

import { HotelCover } from './hotel-cover';

async function renderCover(photoUrls: string[]) {
  const hotel = { id: 'a', name: { en: 'A', zh: 'A' }, star_count: 4, amenities: [], photo_urls: photoUrls };
  await render(<HotelCover hotel={hotel as unknown as Hotel} className="" />);
  return screen.queryByTestId('hotel-photo', { includeHiddenElements: true });
}

test("the supplier's first photo is loaded through the cache", async () => {
  const photo = await renderCover(['https://photos.example/1.jpg', 'https://photos.example/2.jpg']);

  expect(photo?.props.source).toEqual({ uri: 'https://photos.example/1.jpg', cache: 'force-cache' });
});

test('a hotel without a photo requests none', async () => {
  expect(await renderCover([])).toBeNull();
});
