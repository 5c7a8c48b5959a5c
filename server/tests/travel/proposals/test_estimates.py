from dev.gateway.modes import GatewayModes
from tests.factories import FLIGHT_QUERY, RETURN_QUERY, search_offers
from tests.travel.trips.factories import build_plan_form


async def estimate_budget(member, **fields):
    return await member.send_json("POST", "/trips/estimate", build_plan_form(member, **fields))


async def get_median_fare(member, query):
    offers = await search_offers(member, **query)
    fares = [view["offer"]["price_fen"] for view in offers if view["verdict"]["in_policy"]]
    return fares[len(fares) // 2]


async def test_transport_is_the_median_fare_in_policy_of_each_leg(colleague):
    expected_fen = await get_median_fare(colleague, FLIGHT_QUERY) + await get_median_fare(
        colleague, RETURN_QUERY
    )

    assert (await estimate_budget(colleague))["transport_fen"] == expected_fen


async def test_each_night_counts_at_its_citys_cap_for_each_traveller(colleague):
    caps = (await colleague.get_json("/policy"))["hotel_max_per_night_fen"]

    estimate = await estimate_budget(
        colleague, destination_city_ids=["shanghai", "chengdu"], traveller_count=3
    )

    assert estimate["hotel_fen"] == (caps["tier_1"] + caps["tier_2"]) * 3


async def test_flight_cap_replaces_the_fares_while_the_gateway_fails(server, colleague):
    cap_fen = (await colleague.get_json("/policy"))["flight_max_domestic_price_fen"]
    server.gateway.modes = GatewayModes(read="fail")

    estimate = await estimate_budget(colleague)

    assert (estimate["transport_fen"], estimate["has_live_fares"]) == (2 * cap_fen, False)
