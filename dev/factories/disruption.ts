import type { OrderDetail } from '@/api/schema';
import { addDays } from '@/lib/dates';

import type { DevServer } from '../dev-server';
import { bookFlight, bookOffer, type Member, TRAVEL_DATE } from './common';

const LONG_DELAY_MINUTES = 9 * 60;

/** Books the 19:30 from Beijing to Shanghai, which its airline then cancels. */
export async function bookCancelledFlight({ control }: DevServer, member: Member): Promise<OrderDetail> {
  const order = await bookFlight(member);
  await control.cancelAsSupplier(order.booking?.id ?? '');
  await control.runJobs();
  return order;
}

/** Books the 21:45 to Shanghai and the next morning's first train back, and delays the flight past it. */
export async function bookMissedConnection({ control }: DevServer, member: Member): Promise<OrderDetail> {
  await bookFlight(member, 620_00);
  const query = {
    type: 'train',
    origin_city_id: 'shanghai',
    destination_city_id: 'beijing',
    departure_date: addDays(TRAVEL_DATE, 1),
  } as const;
  const [first] = (await member.api.get('/offers', { query })).offers
    .flatMap((view) => {
      const { details } = view.offer;
      const isBookable =
        details.type === 'train' && details.availability === 'available' && view.verdict.in_policy;
      return isBookable ? { view, time: details.departure.local_time } : [];
    })
    .sort((left, right) => left.time.localeCompare(right.time));
  if (!first) throw new Error(`No train is bookable on departure_date=${query.departure_date}`);
  const order = await bookOffer(member, first.view);
  await control.setGatewayModes({ flight_delay_minutes: LONG_DELAY_MINUTES });
  await control.runJobs();
  return order;
}
