import pytest

from dev.api_client import book_offer, decide_approval, refund_order
from tests.csv_files import read_csv
from tests.factories import (
    TRAIN_QUERY,
    TRAVEL_DATE,
    book_flight,
    book_train,
    create_admin,
    create_approved_trip,
    create_guest,
    create_trip,
    find_flight,
    find_room,
    list_items,
    request_guest_order,
    search_offers,
)

PATH = "/admin/traveller-locations"
QUERY = {"city_id": "shanghai", "date": TRAVEL_DATE}


async def list_presences(admin, **query):
    return [row["presence"] for row in await admin.get_json(PATH, **QUERY | query)]


@pytest.mark.parametrize(
    ("city_id", "day", "expected"),
    [
        ("shanghai", "2027-03-04", []),
        ("shanghai", "2027-03-05", ["arriving"]),
        ("shanghai", "2027-03-06", ["staying"]),
        ("shanghai", "2027-03-07", ["leaving"]),
        ("shanghai", "2027-03-08", []),
        ("chengdu", "2027-03-06", []),
        ("chengdu", "2027-03-08", ["staying"]),
        ("beijing", "2027-03-05", ["leaving"]),
    ],
)
async def test_presence_follows_the_legs_of_an_approved_trip(admin, colleague, city_id, day, expected):
    await create_approved_trip(
        colleague,
        admin,
        destination_city_ids=["shanghai", "chengdu"],
        onward_dates=["2027-03-07"],
        end_date="2027-03-09",
    )

    assert await list_presences(admin, city_id=city_id, date=day) == expected


async def test_ticket_takes_precedence_over_the_planned_date(admin, colleague):
    await create_approved_trip(colleague, admin, start_date="2027-03-03")
    await book_train(colleague)

    assert [await list_presences(admin, date=day) for day in ("2027-03-04", TRAVEL_DATE)] == [
        [],
        ["arriving"],
    ]


async def test_bookings_without_a_trip_give_the_ticket_hotel_and_mobile(admin, colleague):
    await book_train(colleague)
    stay = (await book_offer(colleague, await find_room(colleague)))["offer"]["details"]

    [row] = await admin.get_json(PATH, **QUERY)

    assert ([ticket["train_number"] for ticket in row["tickets"]], row["hotel"]["name"], row["mobile"]) == (
        ["G1"],
        stay["hotel"]["name"],
        "13800138000",
    )


async def test_traveller_on_an_overnight_train_is_arriving_despite_a_booked_room(admin, colleague):
    offers = await search_offers(colleague, **TRAIN_QUERY)
    overnight_offers = [
        view for view in offers if view["offer"]["details"]["arrival"]["local_time"][:10] > TRAVEL_DATE
    ]
    await book_offer(
        colleague,
        next(view for view in overnight_offers if view["offer"]["details"]["availability"] == "available"),
    )
    await book_offer(colleague, await find_room(colleague))

    assert await list_presences(admin) == ["arriving"]


async def test_guest_is_listed_with_their_own_mobile_and_their_host(admin, colleague):
    guest = await create_guest(colleague)
    await decide_approval(admin, await request_guest_order(colleague, guest, await find_flight(colleague)))

    [row] = await admin.get_json(PATH, **QUERY)

    assert (row["traveller"]["name"], row["mobile"], row["host_name"]) == (
        "Sun Li",
        "13900139000",
        "Colleague",
    )


async def test_pending_trip_and_refunded_ticket_locate_nobody(admin, colleague):
    await create_trip(colleague)
    await refund_order(colleague, await book_flight(colleague))

    assert await list_presences(admin) == []


async def test_another_companys_traveller_is_not_listed(server, admin, colleague):
    await create_approved_trip(colleague, admin)
    await book_flight(colleague)

    assert await list_presences(await create_admin(server, "other.example")) == []


async def test_export_keeps_a_purpose_that_looks_like_a_formula_as_text(admin, colleague):
    await create_approved_trip(colleague, admin, purpose="=1+1")

    [row] = read_csv(await admin.client.get(f"{PATH}.csv", params=QUERY))

    assert (row["Status"], row["Trip"]) == ("Arriving", "'=1+1")


@pytest.mark.parametrize(
    ("suffix", "expected_action"), [("", "locations_viewed"), (".csv", "locations_exported")]
)
async def test_lookup_is_audited_with_its_date(admin, suffix, expected_action):
    await admin.client.get(PATH + suffix, params=QUERY)

    entry = (await list_items(admin, "/admin/audit-log"))[0]

    assert (entry["action"], entry["changes"][0]["after"]) == (expected_action, TRAVEL_DATE)
