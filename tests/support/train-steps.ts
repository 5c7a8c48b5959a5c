import { chooseCity, chooseDate, press } from './app-driver';
import { TRAVEL_DATE } from '../../dev/factories/common';

/** From Home to the trains on `TRAVEL_DATE`. */
export async function openTrainResults(origin: string, destination: string) {
  await press('Train');
  await searchTrains(origin, destination);
}

/** The same, from the train search form. */
export async function searchTrains(origin: string, destination: string) {
  await press('One way');
  await chooseCity('From', origin);
  await chooseCity('To', destination);
  await chooseDate('Date', TRAVEL_DATE);
  await press('Search trains');
}
