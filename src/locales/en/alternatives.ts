export const alternatives = {
  offered: 'Within policy, no approval needed',
  saving: 'Saves %{amount}',
  choose: 'Choose this instead',
  closest: 'Closest option within policy',
  priceNote: 'Price when the request was made.',
  suggest: 'Suggest the %{price} option',
  suggestHint: '%{option}. Saves %{amount}.',
  suggestedTo: 'Suggested to %{name}',
  suggestedBy: '%{name} suggests this instead',
  open: 'Check price and book',
};
