"""Ranks the results of ordinary searches for one traveller. Pure functions.

A score is the price in fen, plus a penalty for each inconvenience, less a bonus for each preference.
"""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta

from farelane.cities.catalog import get_night_date
from farelane.suppliers.details import (
    Details,
    FlightDetails,
    HotelDetails,
    SeatAvailability,
    TravelType,
    get_availability,
)
from farelane.travel.offers.schemas import OfferView, SearchResponse
from farelane.travel.orders.overlaps import is_overlapping
from farelane.travel.proposals.schemas import Preference, ProposalOption
from farelane.travel.trips.movements import LegKind
from farelane.travel.trips.schemas import RouteGap

HOUR = timedelta(hours=1)
MAX_OPTION_COUNT_BY_TYPE = {TravelType.HOTEL: 8, TravelType.FLIGHT: 5, TravelType.TRAIN: 5}
MIN_STAY_DURATION = 2 * HOUR
AIRPORT_DURATION = 2 * HOUR
DEFAULT_DEPARTURE_HOUR, DEFAULT_RETURN_HOUR = 9, 17
USUAL_TIME_TOLERANCE_HOURS = 1
PENALTY_FEN_PER_TRAVEL_HOUR = 80_00
PENALTY_FEN_PER_SHIFTED_HOUR = 60_00
USUAL_TIME_BONUS_FEN = 300_00
USUAL_AIRLINE_BONUS_FEN = 200_00
PENALTY_FEN_PER_CENTRE_KM = 10_00
BONUS_FEN_PER_RATING_POINT = 200_00


def build_option(views: list[OfferView], preferences: list[Preference]) -> ProposalOption:
    return ProposalOption(
        offers=views,
        price_fen=sum(view.offer.price_fen for view in views),
        points=sum(view.verdict.points for view in views),
        in_policy=all(view.verdict.in_policy for view in views),
        preferences=preferences,
    )


def keep_best_options(ranked_options: list[tuple[tuple[float, ...], ProposalOption]]) -> list[ProposalOption]:
    """Keep the best fare of each flight, train or hotel, in ascending order of rank."""
    option_by_titles: dict[tuple[str, ...], ProposalOption] = {}
    option_counts: Counter[TravelType] = Counter()
    for _, option in sorted(ranked_options, key=lambda pair: (not pair[1].in_policy, pair[0])):
        titles = tuple(view.offer.details.title.en for view in option.offers)
        travel_type = option.offers[0].offer.details.type
        if (
            titles not in option_by_titles
            and option_counts[travel_type] < MAX_OPTION_COUNT_BY_TYPE[travel_type]
        ):
            option_by_titles[titles] = option
            option_counts[travel_type] += 1
    return list(option_by_titles.values())


def rank_stays(responses: Sequence[SearchResponse], history: Sequence[Details]) -> list[ProposalOption]:
    """The hotel with the most earlier stays comes first, whatever its price within the policy."""
    stay_counts = Counter(details.hotel.id for details in history if isinstance(details, HotelDetails))
    ranked_options: list[tuple[tuple[float, ...], ProposalOption]] = []
    for response in responses:
        for view in response.offers:
            details = view.offer.details
            if not isinstance(details, HotelDetails):
                continue
            hotel = details.hotel
            score = (
                view.offer.price_fen / details.night_count
                + response.distance_metres_by_hotel_id[hotel.id] / 1000 * PENALTY_FEN_PER_CENTRE_KM
                - hotel.guest_rating * BONUS_FEN_PER_RATING_POINT
            )
            option = build_option([view], [Preference.USUAL_HOTEL] if stay_counts[hotel.id] else [])
            ranked_options.append(((-stay_counts[hotel.id], score), option))
    return keep_best_options(ranked_options)


def get_clock_hours(local_time: datetime) -> float:
    return local_time.hour + local_time.minute / 60


def rank_journeys(
    gap: RouteGap,
    responses: Sequence[SearchResponse],
    history: Sequence[Details],
    *,
    booked_tickets: Sequence[Details],
    previous_arrival: datetime | None,
) -> list[ProposalOption]:
    """`history` is newest first. `previous_arrival` is that of the journey proposed before this one."""
    routes = [[gap.origin.id, gap.destination.id]]
    if gap.flight_route:
        routes.append([gap.flight_route.origin_city_id, gap.flight_route.destination_city_id])
    usual_hour = next((get_clock_hours(past.starts_at) for past in history if past.city_ids in routes), None)
    default_hour = DEFAULT_RETURN_HOUR if gap.kind is LegKind.RETURN else DEFAULT_DEPARTURE_HOUR
    airline_counts = Counter(past.carrier.id for past in history if isinstance(past, FlightDetails))
    usual_airline_id = max(airline_counts, key=airline_counts.__getitem__, default=None)

    def rank_journey(views: list[OfferView]) -> tuple[tuple[float, ...], ProposalOption]:
        first, last = views[0].offer.details, views[-1].offer.details
        is_flight = isinstance(first, FlightDetails)
        shift_hours = abs(
            get_clock_hours(first.starts_at) - (default_hour if usual_hour is None else usual_hour)
        )
        is_usual_time = usual_hour is not None and shift_hours <= USUAL_TIME_TOLERANCE_HOURS
        is_usual_airline = isinstance(first, FlightDetails) and first.carrier.id == usual_airline_id
        option = build_option(
            views, [Preference.USUAL_TIME] * is_usual_time + [Preference.USUAL_AIRLINE] * is_usual_airline
        )
        score = (
            option.price_fen
            + (last.ends_at - first.starts_at + AIRPORT_DURATION * is_flight)
            / HOUR
            * PENALTY_FEN_PER_TRAVEL_HOUR
            + shift_hours * PENALTY_FEN_PER_SHIFTED_HOUR
            - is_usual_time * USUAL_TIME_BONUS_FEN
            - is_usual_airline * USUAL_AIRLINE_BONUS_FEN
        )
        earliest_start, latest_end = first.starts_at - MIN_STAY_DURATION, last.ends_at + MIN_STAY_DURATION
        has_conflict = (previous_arrival is not None and earliest_start < previous_arrival) or any(
            earliest_start < ticket.ends_at and ticket.starts_at < latest_end for ticket in booked_tickets
        )
        # The proposed stay begins on the date of departure.
        is_overnight = get_night_date(gap.destination.id, last.ends_at) > gap.date
        return (has_conflict, is_overnight, score), option

    journeys = [
        [view]
        for response in responses
        for view in response.offers
        if get_availability(view.offer.details) is SeatAvailability.AVAILABLE
    ]
    journeys += [transfer.legs for response in responses for transfer in response.transfers]
    bookable_journeys = [
        views
        for views in journeys
        if not any(is_overlapping(view.offer.details, ticket) for ticket in booked_tickets for view in views)
    ]
    return keep_best_options([rank_journey(views) for views in bookable_journeys])
