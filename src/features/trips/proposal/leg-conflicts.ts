import type { ProposalOption } from '@/api/schema';

function listLegTimes(option: ProposalOption | undefined): { departureMs: number; arrivalMs: number }[] {
  return (option?.offers ?? []).flatMap(({ offer: { details } }) =>
    'arrival' in details
      ? {
          departureMs: Date.parse(details.departure.local_time),
          arrivalMs: Date.parse(details.arrival.local_time),
        }
      : [],
  );
}

/** True if `option` departs before an earlier choice arrives, or arrives after a later one departs. */
export function hasLegConflict(
  choices: (ProposalOption | undefined)[],
  itemIndex: number,
  option: ProposalOption | undefined,
): boolean {
  const earlierLegs = choices.slice(0, itemIndex).flatMap(listLegTimes);
  const laterLegs = choices.slice(itemIndex + 1).flatMap(listLegTimes);
  return listLegTimes(option).some(
    ({ departureMs, arrivalMs }) =>
      earlierLegs.some((leg) => departureMs < leg.arrivalMs) ||
      laterLegs.some((leg) => leg.departureMs < arrivalMs),
  );
}
