import type { City, Language } from '@/api/schema';

/** Ignores case, width, accents, spaces and punctuation, so that "xian" matches "Xi'an". */
function normalizeTerm(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’.-]/g, '');
}

interface SearchTerms {
  names: string[];
  initials: string;
  terminalNames: string[];
}

/** Normalizing every city's names takes longer than a keystroke may, so it is done once. */
const termsByCity = new WeakMap<City, SearchTerms>();

function getSearchTerms(city: City): SearchTerms {
  const terms = termsByCity.get(city) ?? {
    names: [city.name.en, city.name.zh, `${city.name.zh}市`, city.pinyin].map(normalizeTerm),
    initials: city.pinyin.replace(/\B\w|\s/g, ''),
    terminalNames: [
      ...city.airports.flatMap(({ name }) => [name.en, name.zh]),
      ...city.stations.flatMap(({ name }) => [`${name.en} Station`, `${name.zh}站`]),
    ].map(normalizeTerm),
  };
  termsByCity.set(city, terms);
  return terms;
}

/** Lower is better. Infinity is no match. */
function rankCity(city: City, term: string): number {
  const { names, initials, terminalNames } = getSearchTerms(city);
  const matches = [
    names.includes(term),
    city.airports.some((airport) => airport.id.toLowerCase() === term),
    initials === term || names.some((name) => name.startsWith(term)),
    terminalNames.some((name) => name.startsWith(term)),
    names.some((name) => name.includes(term)),
  ];
  return matches.includes(true) ? matches.indexOf(true) : Infinity;
}

/** By pinyin in Chinese, and by name in English. */
export function sortCities(cities: City[], language: Language): City[] {
  return cities
    .map((city) => ({ city, key: language === 'zh' ? city.pinyin : normalizeTerm(city.name.en) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ city }) => city);
}

/** Matches Chinese, English, pinyin, pinyin initials, airport codes, and airport and station names. */
export function searchCities(cities: City[], text: string): City[] {
  const term = normalizeTerm(text);
  return cities
    .map((city) => ({ city, rank: rankCity(city, term) }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((a, b) => a.rank - b.rank || Number(b.city.is_popular) - Number(a.city.is_popular))
    .map(({ city }) => city);
}
