"""What every `SupplierGateway` does, tested on the fake directly and through the HTTP adapter."""

import asyncio
from datetime import date, timedelta
from uuid import uuid4

import httpx
import pytest

from dev.gateway.http_app import create_gateway_app
from dev.gateway.modes import GatewayModes
from farelane.suppliers.details import TravelType
from farelane.suppliers.gateway import GatewayError
from farelane.suppliers.http_gateway import HttpGateway
from farelane.suppliers.schemas import (
    BookingOptions,
    BookingStatus,
    CancellationRequest,
    NotFound,
    Pending,
    RateType,
    Rejection,
    RejectionReason,
    RideState,
    SearchRequest,
)
from tests.suppliers.factories import (
    CAR_QUERY,
    DISTANT_DEADLINE,
    MEAL_QUERY,
    book_offer,
    create_booking_request,
    create_confirmation,
    create_flight_query,
    create_hotel_query,
    create_train_query,
    find_offer,
    list_offers,
)

QUERIES = [
    pytest.param(create_flight_query(), id="flight"),
    pytest.param(create_hotel_query(night_count=3), id="hotel"),
]


@pytest.fixture(params=["direct", "http"])
async def subject(request, gateway):
    if request.param == "direct":
        yield gateway
        return
    transport = httpx.ASGITransport(create_gateway_app(gateway, token="token"))
    headers = {"Authorization": "Bearer token"}
    async with httpx.AsyncClient(
        transport=transport, base_url="http://gateway.example", headers=headers
    ) as client:
        yield HttpGateway(client)


@pytest.fixture
async def offer(subject):
    return await find_offer(subject, 800_00)


@pytest.fixture
async def other_offer(subject):
    return await find_offer(subject, 900_00)


@pytest.fixture
async def booking(subject, offer):
    return await book_offer(subject, offer)


async def test_every_travel_type_has_suppliers(subject):
    assert {supplier.travel_type for supplier in await subject.list_suppliers()} == set(TravelType)


@pytest.mark.parametrize("query", QUERIES)
async def test_price_components_sum_to_the_price(subject, query):
    offers = await list_offers(subject, query)

    assert {
        offer.price_fen - sum(part.amount_fen for part in offer.price_components) for offer in offers
    } == {0}


@pytest.mark.parametrize("query", QUERIES)
async def test_agreement_rates_come_only_from_suppliers_with_a_code(subject, query):
    supplier = next(item for item in await subject.list_suppliers() if item.travel_type is query.type)

    offers = await list_offers(subject, query, agreement_supplier_ids=(supplier.id,))

    assert {offer.supplier.id for offer in offers if offer.rate_type is RateType.AGREEMENT} == {supplier.id}


async def test_flight_times_carry_the_offsets_of_their_cities(subject):
    details = (await list_offers(subject, create_flight_query("shanghai", "los-angeles")))[0].details

    assert details.starts_at.utcoffset() == timedelta(hours=8)
    assert details.ends_at.utcoffset() == timedelta(hours=-8)


async def test_search_reports_a_failed_supplier_and_keeps_the_other_offers(subject, gateway, offer):
    all_offers = await list_offers(subject, create_flight_query())
    gateway.modes = GatewayModes(failed_supplier_ids=[offer.supplier.id])

    result = await subject.search_offers(SearchRequest(query=create_flight_query(), agreement_codes={}))

    assert result.failed_suppliers == [offer.supplier]
    assert [item.id for item in result.offers] == [
        item.id for item in all_offers if item.supplier != offer.supplier
    ]


async def test_failed_search_raises_gateway_error(subject, gateway):
    gateway.modes = GatewayModes(read="fail")

    with pytest.raises(GatewayError):
        await list_offers(subject, create_flight_query())


async def test_repricing_renews_an_expired_offer(subject, offer, clock):
    clock.advance(timedelta(hours=1))

    repriced = await subject.reprice_offer(offer.id)

    assert repriced.expires_at > clock.get_now() > offer.expires_at
    assert repriced.model_dump(exclude={"expires_at"}) == offer.model_dump(exclude={"expires_at"})


@pytest.mark.parametrize(
    "offer_id", ["", "unknown", "flight~beijing", "hotel~atlantis~2027-03-10~2027-03-11~0"]
)
async def test_unknown_offer_is_sold_out(subject, offer_id):
    assert await subject.reprice_offer(offer_id) == Rejection(reason=RejectionReason.SOLD_OUT)


@pytest.mark.parametrize("query", QUERIES)
async def test_booking_is_confirmed(subject, query):
    booking = await book_offer(subject, (await list_offers(subject, query))[0])

    assert booking.status is BookingStatus.CONFIRMED


async def test_booking_lookup_omits_unknown_ids(subject, booking):
    assert await subject.get_bookings(["unknown", booking.id]) == [booking]


async def test_booking_at_another_price_is_rejected(subject, offer):
    result = await subject.create_booking(create_booking_request(offer, price_fen=offer.price_fen - 1))

    assert result == Rejection(reason=RejectionReason.PRICE_CHANGED)


async def test_write_after_its_deadline_is_rejected(subject, offer, clock):
    request = create_booking_request(offer, deadline=clock.get_now() - timedelta(seconds=1))

    assert await subject.create_booking(request) == Rejection(reason=RejectionReason.DEADLINE_PASSED)


async def test_repeat_after_the_deadline_returns_the_first_result(subject, offer, clock):
    request = create_booking_request(offer, deadline=clock.get_now() + timedelta(minutes=1))
    first_result = await subject.create_booking(request)
    clock.advance(timedelta(minutes=2))

    assert await subject.create_booking(request) == first_result


async def test_concurrent_repeats_book_once(subject, gateway, offer):
    request = create_booking_request(offer)

    results = await asyncio.gather(*(subject.create_booking(request) for _ in range(6)))

    assert [result.booking for result in results] == await gateway.list_bookings() * 6


async def test_operation_lookup_returns_the_write_result(subject, offer):
    request = create_booking_request(offer)
    result = await subject.create_booking(request)

    assert await subject.get_operation(request.operation_id) == result


async def test_unknown_operation_is_not_found(subject):
    assert await subject.get_operation(uuid4()) == NotFound()


async def test_pending_write_is_pending_on_lookup(subject, gateway, offer):
    gateway.modes = GatewayModes(write="pending")
    request = create_booking_request(offer)

    assert await subject.create_booking(request) == Pending()
    assert await subject.get_operation(request.operation_id) == Pending()


@pytest.mark.parametrize(("hours_left", "fee_fen"), [(169, 0), (167, 80_00), (47, 160_00), (3, 320_00)])
async def test_refund_fee_follows_the_offer_tiers(subject, offer, booking, clock, hours_left, fee_fen):
    clock.set_now(offer.details.starts_at - timedelta(hours=hours_left))

    assert (await subject.quote_refund(booking.id)).fee_fen == fee_fen


async def test_booking_is_not_refundable_after_the_last_tier(subject, offer, booking, clock):
    clock.set_now(offer.refund_fee_tiers[-1].until + timedelta(seconds=1))

    assert await subject.quote_refund(booking.id) == Rejection(reason=RejectionReason.NOT_REFUNDABLE)


async def test_quote_expires_at_the_next_tier_boundary(subject, offer, booking, clock):
    boundary = offer.refund_fee_tiers[0].until
    clock.set_now(boundary - timedelta(minutes=1))

    assert (await subject.quote_refund(booking.id)).expires_at == boundary


async def test_expired_quote_is_rejected(subject, booking, clock):
    quote = await subject.quote_refund(booking.id)
    clock.set_now(quote.expires_at + timedelta(seconds=1))

    result = await subject.confirm_refund(create_confirmation(booking, quote))

    assert result == Rejection(reason=RejectionReason.QUOTE_EXPIRED)


async def test_refund_ends_the_booking(subject, booking):
    await subject.confirm_refund(create_confirmation(booking, await subject.quote_refund(booking.id)))

    assert [item.status for item in await subject.get_bookings([booking.id])] == [BookingStatus.REFUNDED]


async def test_concurrent_refunds_refund_once(subject, booking):
    quotes = await asyncio.gather(*(subject.quote_refund(booking.id) for _ in range(6)))

    results = await asyncio.gather(
        *(subject.confirm_refund(create_confirmation(booking, quote)) for quote in quotes)
    )

    assert sorted(result.status for result in results) == ["rejected"] * 5 + ["succeeded"]


async def test_change_keeps_the_booking_id_and_replaces_the_flight(subject, booking, other_offer):
    quote = await subject.quote_change(booking.id, other_offer.id)

    result = await subject.confirm_change(create_confirmation(booking, quote))

    assert result.booking.id == booking.id
    assert result.booking.flight_status.estimated_departure_time == other_offer.details.starts_at


async def test_refund_after_a_change_uses_the_new_offer_tiers(subject, booking, other_offer):
    quote = await subject.quote_change(booking.id, other_offer.id)
    await subject.confirm_change(create_confirmation(booking, quote))

    assert (await subject.quote_refund(booking.id)).fee_fen == 90_00


async def test_change_invalidates_an_earlier_refund_quote(subject, booking, other_offer):
    refund_quote = await subject.quote_refund(booking.id)
    change_quote = await subject.quote_change(booking.id, other_offer.id)
    await subject.confirm_change(create_confirmation(booking, change_quote))

    result = await subject.confirm_refund(create_confirmation(booking, refund_quote))

    assert result == Rejection(reason=RejectionReason.QUOTE_EXPIRED)


async def test_change_quote_does_not_confirm_a_refund(subject, booking, other_offer):
    quote = await subject.quote_change(booking.id, other_offer.id)

    result = await subject.confirm_refund(create_confirmation(booking, quote))

    assert result == Rejection(reason=RejectionReason.QUOTE_EXPIRED)


@pytest.mark.parametrize("query", [create_hotel_query(), create_flight_query("beijing", "chengdu")])
async def test_change_to_another_route_or_travel_type_is_rejected(subject, booking, query):
    new_offer = (await list_offers(subject, query))[0]

    assert await subject.quote_change(booking.id, new_offer.id) == Rejection(
        reason=RejectionReason.NOT_CHANGEABLE
    )


async def test_issued_ticket_cannot_be_cancelled(subject, booking):
    request = CancellationRequest(operation_id=uuid4(), deadline=DISTANT_DEADLINE, booking_id=booking.id)

    assert await subject.cancel_booking(request) == Rejection(reason=RejectionReason.DECLINED)


WAITLIST_OPTIONS = BookingOptions(accepts_waitlist=True)


@pytest.fixture
async def waitlist_offer(subject):
    return await find_offer(subject, 626_00, create_train_query())


def create_cancellation(booking):
    return CancellationRequest(operation_id=uuid4(), deadline=DISTANT_DEADLINE, booking_id=booking.id)


@pytest.mark.parametrize("query", [create_train_query(), CAR_QUERY, MEAL_QUERY], ids=["train", "car", "meal"])
async def test_offer_of_a_train_ride_or_meal_is_repriced_by_its_id(subject, query):
    offer = (await list_offers(subject, query))[0]

    repriced = await subject.reprice_offer(offer.id)

    assert (repriced.id, repriced.details.title) == (offer.id, offer.details.title)
    assert repriced.price_fen == offer.price_fen == sum(part.amount_fen for part in offer.price_components)


async def test_search_beyond_the_sales_window_reports_the_opening(subject):
    request = SearchRequest(query=create_train_query(date(2027, 3, 20)), agreement_codes={})

    result = await subject.search_offers(request)

    assert (result.offers, result.sales_open_at.isoformat()) == ([], "2027-03-06T00:00:00+08:00")


async def test_sold_out_train_is_rejected_without_consent_to_wait(subject, waitlist_offer):
    result = await subject.create_booking(create_booking_request(waitlist_offer))

    assert result == Rejection(reason=RejectionReason.SOLD_OUT)


async def test_waitlist_gets_its_seat_when_it_is_confirmed(subject, waitlist_offer, clock):
    booking = await book_offer(subject, waitlist_offer, options=WAITLIST_OPTIONS)
    clock.advance(timedelta(seconds=30))

    [confirmed] = await subject.get_bookings([booking.id])

    assert (booking.status, booking.seat) == (BookingStatus.WAITLISTED, None)
    assert (confirmed.status, bool(confirmed.seat)) == (BookingStatus.CONFIRMED, True)


async def test_cancelled_waitlist_is_never_confirmed(subject, waitlist_offer, clock):
    booking = await book_offer(subject, waitlist_offer, options=WAITLIST_OPTIONS)

    await subject.cancel_booking(create_cancellation(booking))
    clock.advance(timedelta(hours=1))

    assert (await subject.get_bookings([booking.id]))[0].status is BookingStatus.CANCELLED


async def test_cancellation_of_a_confirmed_waitlist_is_declined(subject, waitlist_offer, clock):
    booking = await book_offer(subject, waitlist_offer, options=WAITLIST_OPTIONS)
    clock.advance(timedelta(seconds=30))

    assert await subject.cancel_booking(create_cancellation(booking)) == Rejection(
        reason=RejectionReason.DECLINED
    )


async def test_completed_ride_keeps_its_final_fare(subject, gateway, clock):
    offer = (await list_offers(subject, CAR_QUERY))[0]
    booking = await book_offer(subject, offer)
    clock.advance(timedelta(hours=2))
    gateway.modes = GatewayModes(final_fare_change_fen=7_00)
    await subject.get_bookings([booking.id])
    gateway.modes = GatewayModes()

    status = (await subject.get_bookings([booking.id]))[0].ride_status

    assert (status.state, status.final_fare_fen) == (RideState.COMPLETED, offer.price_fen + 7_00)


async def test_meal_keeps_its_voucher_code(subject):
    booking = await book_offer(subject, (await list_offers(subject, MEAL_QUERY))[0])

    assert len(booking.voucher_code) == 8
    assert await subject.get_bookings([booking.id]) == [booking]
