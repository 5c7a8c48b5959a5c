import { fireEvent, screen } from '@testing-library/react-native';

import { press } from './app-driver';

/** `placeName` is a place's English name, such as "Lujiazui", or an address. */
export async function choosePlace(fieldLabel: string, placeName: string) {
  await press(new RegExp(`^${fieldLabel}:`));
  await fireEvent.changeText(await screen.findByRole('searchbox'), placeName);
  await press(new RegExp(`^${placeName}`));
}
