import { chooseCity, chooseDate, expectText, press } from './app-driver';
import { TRAVEL_DATE } from '../../dev/factories';

/** From Home to the checkout of the Beijing to Shanghai fare that costs `price`, such as "¥800". */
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
  await press(new RegExp(price));
  await expectText('Price details');
}
