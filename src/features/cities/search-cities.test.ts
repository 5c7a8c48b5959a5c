import { searchCities } from './search-cities';
import { BUNDLED_CITIES } from '../../../tests/support/bundled-cities';

function searchCityNames(text: string) {
  return searchCities(BUNDLED_CITIES, text).map((city) => city.name.en);
}

test.each([
  ['an English name in any case', 'SHANGHAI', 'Shanghai'],
  ['a Chinese name', '上海', 'Shanghai'],
  ['a Chinese name with its suffix', '北京市', 'Beijing'],
  ['pinyin with spaces', 'guang zhou', 'Guangzhou'],
  ['the pinyin of a foreign city', 'luoshanji', 'Los Angeles'],
  ['pinyin initials', 'bj', 'Beijing'],
  ['an airport code', 'pvg', 'Shanghai'],
  ['full-width letters', 'ＰＥＫ', 'Beijing'],
  ['an airport name', '虹桥', 'Shanghai'],
  ['a station name with its suffix', '北京南站', 'Beijing'],
  ['a name without its umlaut', 'dusseldorf', 'Düsseldorf'],
  ['a name without its apostrophe', 'xian', "Xi'an"],
])('%s ranks its city first', (_description, text, expectedName) => {
  expect(searchCityNames(text)[0]).toBe(expectedName);
});

test('a prefix match ranks above a match inside a name', () => {
  const names = searchCityNames('hai');

  expect(names).toEqual(expect.arrayContaining(['Haikou', 'Shanghai']));
  expect(names.indexOf('Haikou')).toBeLessThan(names.indexOf('Shanghai'));
});

test('a popular city ranks above an equal match', () => {
  const [city] = BUNDLED_CITIES;
  const candidates = [
    { ...city, id: 'other', is_popular: false },
    { ...city, id: 'popular', is_popular: true },
  ];

  expect(searchCities(candidates, city.name.en).map(({ id }) => id)).toEqual(['popular', 'other']);
});

test('regular expression syntax is matched literally', () => {
  expect(searchCityNames('(.*')).toEqual([]);
});
