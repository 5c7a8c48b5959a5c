from tests.factories import HOTEL_QUERY

XUJIAHUI = {"place_id": "shanghai-xujiahui"}


async def search_hotels(member, **query):
    return await member.get_json("/offers", **HOTEL_QUERY | query)


def list_hotels(result):
    return [view["offer"]["details"]["hotel"] for view in result["offers"]]


async def test_hotels_near_a_place_are_in_order_of_distance(admin):
    result = await search_hotels(admin, **XUJIAHUI)

    distances = [result["distance_metres_by_hotel_id"][hotel["id"]] for hotel in list_hotels(result)]
    assert distances == sorted(distances)
    assert list_hotels(result)[0]["district"]["id"] == "shanghai-xujiahui"


async def test_place_does_not_change_the_prices(admin):
    results = [await search_hotels(admin), await search_hotels(admin, **XUJIAHUI)]

    first, second = (
        {view["offer"]["id"]: view["offer"]["price_fen"] for view in item["offers"]} for item in results
    )
    assert first == second


async def test_name_matches_every_word_in_either_language(admin):
    result = await search_hotels(admin, hotel_name="港辉 lujiazui")

    assert {hotel["name"]["en"] for hotel in list_hotels(result)} == {"Harbourlight Hotel Lujiazui"}


async def test_name_does_not_make_a_more_expensive_hotel_the_lowest_price(admin):
    result = await search_hotels(admin, hotel_name="Jade Heron")

    assert {view["is_lowest_price"] for view in result["offers"]} == {False}
