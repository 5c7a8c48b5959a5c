/** Vocabulary that the search and result screens of every travel type share. */
export const offers = {
  from: 'From',
  to: 'To',
  date: 'Date',
  swap: 'Swap cities',
  cityRequired: 'Choose a city to search.',
  recentSearches: 'Recent searches',
  chooseDate: 'Choose a date',
  stripDateFormat: 'D MMM',
  lowestPrice: 'Lowest price',
  inPolicyOnly: 'In policy only',
  filters: {
    title: 'Filters',
    titleWithCount: 'Filters (%{count})',
    reset: 'Reset',
    clear: 'Clear filters',
    emptyHint: 'Clear the filters to see everything for this search.',
    departureTime: 'Departure time',
  },
  periods: {
    night: 'Before 06:00',
    morning: '06:00–12:00',
    afternoon: '12:00–18:00',
    evening: 'After 18:00',
  },
};
