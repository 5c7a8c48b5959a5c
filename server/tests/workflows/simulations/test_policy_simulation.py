from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev import api_client as api
from farelane.core.database import Base
from farelane.suppliers.details import Cabin, SeatClass
from tests import factories
from tests.factories import search_offers

HOTEL_TIERS = ["tier_1", "tier_2", "tier_3", "outside_mainland"]
POLICY_CHANGES = st.fixed_dictionaries(
    {
        "flight_max_cabin": st.sampled_from(Cabin),
        "flight_max_domestic_price_fen": st.integers(500_00, 5000_00),
        "flight_max_international_price_fen": st.integers(3000_00, 15000_00),
        "hotel_max_per_night_fen": st.fixed_dictionaries(
            dict.fromkeys(HOTEL_TIERS, st.integers(200_00, 900_00))
        ),
        "train_max_seat": st.sampled_from(SeatClass),
        "car_max_per_ride_fen": st.integers(30_00, 200_00),
        "meal_max_per_person_fen": st.integers(40_00, 200_00),
        "meal_max_diner_count": st.integers(1, 4),
        "flight_min_advance_days": st.none() | st.integers(1, 8),
        "flight_max_above_lowest_fen": st.none() | st.integers(0, 300_00),
    }
)
QUERIES = [
    factories.FLIGHT_QUERY,
    factories.FLIGHT_QUERY | {"cabin": "business"},
    factories.FLIGHT_QUERY | factories.LOS_ANGELES_ROUTE,
    factories.HOTEL_QUERY | {"check_out_date": "2027-03-08"},
    factories.HOTEL_QUERY | {"city_id": "guilin"},
    factories.TRAIN_QUERY,
    factories.RIDE_QUERY,
    factories.MEAL_QUERY,
]


async def simulate_policy(admin, **changes):
    return await admin.send_json(
        "POST", "/admin/policy/simulation", await admin.get_json("/policy") | changes
    )


async def book_as_new_member(server, admin, query, offer_index, *, pays_excess):
    member = await factories.create_member(server, admin, uuid4().hex)
    await member.send_json("PATCH", "/me/traveller-details", {"document": factories.PASSPORT})
    views = [
        view
        for view in await search_offers(member, **query)
        if view["offer"]["details"].get("availability", "available") == "available"
    ]
    view = views[offer_index % len(views)]
    return await api.book_offer(member, view, policy_reason="Client visit", pays_excess=pays_excess)


async def read_all_rows(engine):
    async with engine.connect() as connection:
        return {
            name: (await connection.execute(select(table).order_by(*table.primary_key))).all()
            for name, table in Base.metadata.tables.items()
        }


@pytest.mark.parametrize("query", QUERIES)
# Each example creates its own company, so the examples can share `server`.
@settings(max_examples=6, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(changes=POLICY_CHANGES, offer_index=st.integers(0, 50), pays_excess=st.booleans())
async def test_simulated_verdict_equals_the_verdict_of_booking_under_that_policy(
    server, query, changes, offer_index, pays_excess
):
    admin = await factories.create_admin(server, f"{uuid4().hex}.example")
    order = await book_as_new_member(server, admin, query, offer_index, pays_excess=pays_excess)
    if order["status"] == "pending_approval":
        await api.decide_approval(admin, order)
    # A ride is confirmed once a driver accepts it.
    await factories.sync_order(server, admin, order, seconds=30)

    simulation = await simulate_policy(admin, **changes)

    server.clock.advance(timedelta(seconds=-30))
    await factories.update_policy(admin, **changes)
    has_paid_excess = order["verdict"]["traveller_paid_fen"] > 0
    rebooked = await book_as_new_member(server, admin, query, offer_index, pays_excess=has_paid_excess)
    assert rebooked["offer"]["price_fen"] == order["offer"]["price_fen"]
    verdict = rebooked["verdict"]
    assert simulation["order_count"] == 1
    assert simulation["proposed"] == {
        "out_of_policy_count": int(not verdict["in_policy"]),
        "excess_fen": 0 if verdict["in_policy"] else max(0, rebooked["price_fen"] - verdict["cap_fen"]),
        "points": verdict["points"],
        "missing_request_count": 0,
    }


async def test_meal_whose_traveller_paid_the_excess_stays_in_policy_under_a_lower_cap(admin):
    await api.book_offer(admin, await factories.find_meal(admin, 276_00), pays_excess=True)

    simulation = await simulate_policy(admin, meal_max_per_person_fen=50_00)

    assert (simulation["order_count"], simulation["proposed"]["out_of_policy_count"]) == (1, 0)


async def test_simulation_changes_no_row(admin, traveller, engine):
    await factories.book_flight(traveller)
    rows = await read_all_rows(engine)

    await simulate_policy(admin, flight_max_domestic_price_fen=100_00)

    assert await read_all_rows(engine) == rows


async def test_travellers_are_ranked_by_impact_and_unaffected_ones_are_omitted(admin, traveller, colleague):
    await factories.book_flight(traveller, 800_00)
    await factories.book_flight(colleague, 1480_00)
    await api.book_offer(admin, await factories.find_room(admin))

    simulation = await simulate_policy(admin, flight_max_domestic_price_fen=700_00)

    assert simulation["change"] == {
        "out_of_policy_count": 2,
        "excess_fen": 880_00,
        "points": -172,
        "missing_request_count": 0,
    }
    assert [row["traveller"]["id"] for row in simulation["most_affected"]] == [colleague.id, traveller.id]


async def test_refunded_pending_and_other_companies_orders_are_excluded(server, admin, traveller):
    await api.refund_order(traveller, await factories.book_flight(traveller))
    await factories.request_out_of_policy_room(traveller)
    await factories.book_flight(await factories.create_admin(server, "rival.example"))

    assert (await simulate_policy(admin))["order_count"] == 0


@pytest.mark.parametrize(("age_days", "expected_count"), [(90, 1), (91, 0)])
async def test_order_counts_for_90_days(admin, clock, age_days, expected_count):
    clock.advance(timedelta(days=-age_days, minutes=1))
    await api.book_offer(admin, await factories.find_flight(admin))
    clock.advance(timedelta(days=age_days, minutes=-1))

    assert (await simulate_policy(admin))["order_count"] == expected_count
