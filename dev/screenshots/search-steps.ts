import type { SceneContext } from './scene';
import { TRAVEL_DATE } from '../factories/common';

/** Chooses a city or a place, whose name starts with `name`, in the picker of the field `label`. */
export async function chooseFromPicker(
  { page, press }: SceneContext,
  label: string,
  name: string,
): Promise<void> {
  await press(new RegExp(`^${label}:`));
  await page.getByRole('searchbox').fill(name);
  await press(new RegExp(`^${name}`));
}

/** In the flight results, chooses the flight whose lowest fare costs `price`, such as "¥800". */
export function selectFare({ press }: SceneContext, price: string): Promise<void> {
  return press(new RegExp(`^Book \\w+, ${price},`));
}

export async function searchTrains(
  context: SceneContext,
  origin: string,
  destination: string,
  date = TRAVEL_DATE,
): Promise<void> {
  await chooseFromPicker(context, 'From', origin);
  await chooseFromPicker(context, 'To', destination);
  await context.press(/^Date:/);
  await context.page.getByLabel('YYYY-MM-DD').fill(date);
  await context.press('Done');
  await context.press('Search trains');
}
