from tests.clock import get_future_date
from tests.factories import find_flight


async def find_next_weeks_flight(member):
    return await find_flight(member, departure_date=get_future_date(7))
