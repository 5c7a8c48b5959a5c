export const places = {
  search: 'Airport, station or district',
  useCurrentLocation: 'Use current location',
  currentLocation: 'Current location, near %{place}',
  recent: 'Recent',
  inCity: 'In %{city}',
  popularCities: 'Popular cities',
  kinds: { airport: 'Airport', station: 'Railway station', district: 'District' },
  failures: {
    denied: "Farelane isn't allowed to use your location. Type a place instead.",
    blocked: 'Location access is turned off for Farelane. Type a place instead, or allow it in Settings.',
    unavailable: "We couldn't find your location. Check that location services are on, or type a place.",
  },
  openSettings: 'Open Settings',
  empty: 'No place matches',
  emptyHint: 'Try the name of a city, or of an airport, station or district near you.',
  metres: '%{distance} m',
};
