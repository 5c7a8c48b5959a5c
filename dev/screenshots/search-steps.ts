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

export async function chooseDate({ page, press }: SceneContext, label: string, date: string): Promise<void> {
  await press(new RegExp(`^${label}:`));
  await page.getByLabel('YYYY-MM-DD').fill(date);
  await press('Done');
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
  await chooseDate(context, 'Date', date);
  await context.press('Search trains');
}
