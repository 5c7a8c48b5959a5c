"""Builds gateway requests. The default dates are more than a week after the test clock's start."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from farelane.suppliers.details import Cabin
from farelane.suppliers.gateway import SupplierGateway
from farelane.suppliers.schemas import (
    Booking,
    BookingRequest,
    CarQuery,
    ConfirmationRequest,
    Document,
    DocumentType,
    FlightQuery,
    HotelQuery,
    MealQuery,
    Passenger,
    RefundQuote,
    SearchQuery,
    SearchRequest,
    Success,
    SupplierOffer,
    TrainQuery,
)

TRAVEL_DATE = date(2027, 3, 10)
DISTANT_DEADLINE = datetime(2030, 1, 1, tzinfo=UTC)
PASSENGER = Passenger(
    name="Lin Wei", mobile="13800138000", document=Document(type=DocumentType.PASSPORT, number="E12345678")
)
CAR_QUERY = CarQuery(
    pickup_place_id="SHA", pickup_latitude=31.2, pickup_longitude=121.3, drop_off_place_id="shanghai-lujiazui"
)
MEAL_QUERY = MealQuery(
    city_id="shanghai", latitude=31.24, longitude=121.5, dining_time="2027-03-10T18:30+08:00", diner_count=2
)


def create_train_query(departure_date: date = TRAVEL_DATE) -> TrainQuery:
    return TrainQuery(origin_city_id="beijing", destination_city_id="shanghai", departure_date=departure_date)


def create_flight_query(
    origin: str = "beijing",
    destination: str = "shanghai",
    *,
    departure_date: date = TRAVEL_DATE,
    cabin: Cabin = Cabin.ECONOMY,
) -> FlightQuery:
    return FlightQuery(
        origin_city_id=origin, destination_city_id=destination, departure_date=departure_date, cabin=cabin
    )


def create_hotel_query(
    city_id: str = "shanghai", *, check_in_date: date = TRAVEL_DATE, night_count: int = 1
) -> HotelQuery:
    return HotelQuery(
        city_id=city_id,
        check_in_date=check_in_date,
        check_out_date=check_in_date + timedelta(days=night_count),
    )


async def list_offers(
    gateway: SupplierGateway, query: SearchQuery, *, agreement_supplier_ids: tuple[str, ...] = ()
) -> list[SupplierOffer]:
    request = SearchRequest(query=query, agreement_codes=dict.fromkeys(agreement_supplier_ids, "CODE-1"))
    return (await gateway.search_offers(request)).offers


async def find_offer(
    gateway: SupplierGateway, price_fen: int, query: SearchQuery | None = None
) -> SupplierOffer:
    """Return the only offer at `price_fen`. The default `query` is Beijing to Shanghai."""
    offers = await list_offers(gateway, query or create_flight_query())
    [offer] = [offer for offer in offers if offer.price_fen == price_fen]
    return offer


def create_booking_request(offer: SupplierOffer, **overrides: object) -> BookingRequest:
    fields = {"offer_id": offer.id, "price_fen": offer.price_fen, "deadline": DISTANT_DEADLINE} | overrides
    return BookingRequest(operation_id=uuid4(), passenger=PASSENGER, **fields)


def create_confirmation(booking: Booking, quote: RefundQuote) -> ConfirmationRequest:
    return ConfirmationRequest(
        operation_id=uuid4(), deadline=DISTANT_DEADLINE, booking_id=booking.id, quote_id=quote.id
    )


async def book_offer(gateway: SupplierGateway, offer: SupplierOffer, **overrides: object) -> Booking:
    result = await gateway.create_booking(create_booking_request(offer, **overrides))
    assert isinstance(result, Success)
    return result.booking
