import { createCoverDrawing } from './cover-drawing';

test('a hotel always gets the same cover', () => {
  const hotel = { id: 'shanghai-1', star_count: 4 };

  expect(createCoverDrawing(hotel)).toEqual(createCoverDrawing({ ...hotel }));
});

test('hotels with consecutive ids get every sky', () => {
  const skies = Array.from(
    { length: 9 },
    (_, index) => createCoverDrawing({ id: `shanghai-${index + 1}`, star_count: 3 }).sky,
  );

  expect(new Set(skies)).toEqual(new Set(['day', 'dusk', 'night']));
});
