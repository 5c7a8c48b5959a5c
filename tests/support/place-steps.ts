import { press, typeText } from './app-driver';

/** `placeName` is the start of a place's English name, such as "Lujiazui". */
export async function choosePlace(fieldLabel: string, placeName: string) {
  await press(new RegExp(`^${fieldLabel}:`));
  await typeText('Airport, station or district', placeName);
  await press(new RegExp(`^${placeName}`));
}
