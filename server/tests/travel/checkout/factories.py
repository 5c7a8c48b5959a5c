from tests.factories import FLIGHT_QUERY

RETURN_QUERY = FLIGHT_QUERY | {
    "origin_city_id": "shanghai",
    "destination_city_id": "beijing",
    "departure_date": "2027-03-07",
}


async def find_return_flight(member):
    offers = (await member.get_json("/offers", **RETURN_QUERY))["offers"]
    return next(view for view in offers if view["verdict"]["in_policy"])


async def list_booking_statuses(booker, booking):
    return [order["status"] for order in (await booker.get_json(f"/bookings/{booking['id']}"))["orders"]]
