export const cities = {
  choose: 'Choose a city',
  search: 'City, pinyin or code',
  searchStations: 'City, station or pinyin',
  station: '%{name} Station',
  allStations: 'All stations',
  recent: 'Recent',
  popularMainland: 'Popular in mainland China',
  popularOutside: 'Popular outside the mainland',
  all: 'All cities',
  empty: 'No city matches',
  emptyHint: 'Try its Chinese or English name, its pinyin or an airport code.',
  nearestAirport: 'No airport. Fly via %{city}, %{distance} km away',
};
