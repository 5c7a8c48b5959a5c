export const flights = {
  title: 'Flights',
  subtitle: 'Domestic and international',
  cabin: 'Cabin',
  submit: 'Search flights',
  changeTitle: 'Change your flight',
  count: { one: '1 fare', other: '%{count} fares' },
  seatsLeft: { one: '1 seat left', other: '%{count} seats left' },
  filters: {
    airline: 'Airline',
    departureAirport: 'Departure airport',
    arrivalAirport: 'Arrival airport',
    apply: { one: 'Show 1 fare', other: 'Show %{count} fares' },
    applyCabin: 'Show fares',
    empty: 'No flight matches your filters',
  },
};
