from datetime import UTC, datetime, timedelta

from tests.factories import find_flight


async def find_next_weeks_flight(member):
    """For the production app, which uses the real clock."""
    return await find_flight(member, departure_date=str(datetime.now(UTC).date() + timedelta(days=7)))
