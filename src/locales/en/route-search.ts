export const routeSearch = {
  kinds: { oneWay: 'One way', roundTrip: 'Round trip', multiCity: 'Multi-city' },
  departure: 'Outbound',
  return: 'Return',
  leg: 'Flight %{number}',
  addLeg: 'Add a flight',
  remove: 'Remove',
  removeNamed: 'Remove %{leg}',
  steps: {
    outbound: 'Step 1 of 2: choose the outbound',
    return: 'Step 2 of 2: choose the return',
    leg: 'Choose flight %{step} of %{total}',
  },
};
