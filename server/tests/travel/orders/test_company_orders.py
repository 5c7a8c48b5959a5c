import pytest

from tests import factories
from tests.factories import list_ids

PATH = "/admin/orders"


@pytest.fixture
async def orders(traveller, colleague):
    return {
        "flight": await factories.book_flight(traveller),
        "room": await factories.request_out_of_policy_room(colleague),
    }


async def test_list_has_every_employees_orders_newest_first(admin, orders):
    assert await list_ids(admin, PATH) == [orders["room"]["id"], orders["flight"]["id"]]


async def test_search_matches_the_reference_the_traveller_and_either_title(admin, orders):
    flight = orders["flight"]

    for search in (flight["reference"].lower(), "TRAVELLER", "traveller@", "beijing", "北京"):
        assert await list_ids(admin, PATH, search=search) == [flight["id"]], search


@pytest.mark.parametrize("search", ["Shanghai", "上海"])
async def test_search_matches_the_city_of_a_hotel(admin, orders, search):
    assert await list_ids(admin, PATH, search=search, type="hotel") == [orders["room"]["id"]]


async def test_search_matches_the_suppliers_confirmation_number(admin, orders):
    search = orders["flight"]["booking"]["confirmation_number"]

    assert await list_ids(admin, PATH, search=search) == [orders["flight"]["id"]]


@pytest.mark.parametrize("search", ["colleague beijing", "%"])
async def test_search_requires_every_word_literally(admin, orders, search):
    assert await list_ids(admin, PATH, search=search) == []


async def test_type_limits_the_list(admin, orders):
    assert await list_ids(admin, PATH, type="flight") == [orders["flight"]["id"]]


async def test_status_limits_the_list(admin, orders):
    assert await list_ids(admin, PATH, status=["pending_approval", "failed"]) == [orders["room"]["id"]]
