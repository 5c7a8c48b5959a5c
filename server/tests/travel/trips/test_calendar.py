from datetime import date, datetime

import pytest
from icalendar import Calendar

from dev.api_client import book_offer, refund_order
from tests.factories import book_flight, book_train, create_approved_trip, find_room

PURPOSE = "Audit; 上海, phase 2"


@pytest.fixture
async def trip(admin, approver, colleague):
    return await create_approved_trip(
        colleague, admin, purpose=PURPOSE, traveller_ids=[colleague.id, approver.id]
    )


async def list_events(member, trip):
    response = await member.client.get(f"/trips/{trip['id']}/calendar")
    return Calendar.from_ical(response.content).events


async def test_trip_is_an_event_of_whole_days_with_its_purpose_unchanged(colleague, trip):
    [event] = await list_events(colleague, trip)

    assert (event.summary, event.start, event.end) == (PURPOSE, date(2027, 3, 5), date(2027, 3, 8))


async def test_ticket_has_its_times_and_a_stay_its_nights(colleague, trip):
    await book_train(colleague)
    await book_offer(colleague, await find_room(colleague))

    assert [(event.start, event.end) for event in (await list_events(colleague, trip))[1:]] == [
        (datetime.fromisoformat("2027-03-05T08:00+08:00"), datetime.fromisoformat("2027-03-05T12:30+08:00")),
        (date(2027, 3, 5), date(2027, 3, 6)),
    ]


async def test_refunded_order_is_omitted(colleague, trip):
    await refund_order(colleague, await book_flight(colleague))

    assert [event.uid for event in await list_events(colleague, trip)] == [trip["id"]]


async def test_another_travellers_order_is_omitted(approver, colleague, trip):
    await book_flight(colleague)

    assert [event.uid for event in await list_events(approver, trip)] == [trip["id"]]
