from tests.factories import RETURN_QUERY, search_offers


async def find_return_flight(member):
    offers = await search_offers(member, **RETURN_QUERY)
    return next(view for view in offers if view["verdict"]["in_policy"])


async def list_booking_statuses(booker, booking):
    return [order["status"] for order in (await booker.get_json(f"/bookings/{booking['id']}"))["orders"]]
