import { chooseCity, chooseDate, expectText, press } from './app-driver';
import { TRAVEL_DATE } from '../../dev/factories/common';

/** In the flight results, chooses the flight whose lowest fare costs `price`, such as "¥800". */
export function selectFare(price: string) {
  return press(new RegExp(`^Book \\w+, ${price},`));
}

/** From Home to the checkout of the Beijing to Shanghai fare that costs `price`. */
export async function openFlightCheckout(price: string) {
  await press('Flight');
  await chooseFlight(price);
}

/** The same, from the flight search form. */
export async function chooseFlight(price: string) {
  await press('One way');
  await chooseCity('From', 'Beijing');
  await chooseCity('To', 'Shanghai');
  await chooseDate('Date', TRAVEL_DATE);
  await press('Search flights');
  await selectFare(price);
  await expectText('Price details');
}
