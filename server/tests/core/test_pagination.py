import pytest

from tests.factories import create_trip
from tests.responses import list_invalid_fields


async def test_row_added_between_pages_causes_no_repeat_or_gap(admin):
    trips = [await create_trip(admin) for _ in range(4)]
    first_page = await admin.get_json("/trips", limit=2)
    await create_trip(admin)

    second_page = await admin.get_json("/trips", limit=2, cursor=first_page["next_cursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert (ids, second_page["next_cursor"]) == ([trip["id"] for trip in reversed(trips)], None)


@pytest.mark.parametrize(("name", "value"), [("limit", 0), ("limit", 101), ("cursor", "abc")])
async def test_invalid_page_parameter_is_a_field_error(admin, name, value):
    assert list_invalid_fields(await admin.client.get("/orders", params={name: value})) == [name]
