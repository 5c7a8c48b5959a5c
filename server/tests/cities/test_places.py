import pytest

from tests.responses import get_error


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("陆家嘴", "shanghai-lujiazui"),
        ("上海陆家嘴", "shanghai-lujiazui"),
        ("浦东机场", "PVG"),
        ("北京南站", "beijing-south-station"),
        ("上海虹桥火车站", "shanghai-hongqiao-station"),
        ("ｐｖｇ", "PVG"),
        ("sha", "SHA"),
        ("hongqiao station", "shanghai-hongqiao-station"),
        ("JINGAN temple", "shanghai-jingan-temple"),
        ("guangzhou", "CAN"),
    ],
)
async def test_typed_text_finds_the_place_first(admin, text, expected_id):
    assert (await admin.get_json("/places", text=text))[0]["id"] == expected_id


async def test_places_of_the_given_city_rank_first(admin):
    places = await admin.get_json("/places", text="guomao", city_id="haikou")

    assert [place["id"] for place in places] == ["haikou-guomao", "beijing-guomao-cbd"]


async def test_empty_text_lists_the_places_of_the_city(admin):
    assert len(await admin.get_json("/places", city_id="shanghai")) == 11


async def test_coordinates_give_the_nearest_place_and_its_city(admin):
    place = (await admin.get_json("/places/nearest", latitude=39.909, longitude=116.456))["place"]

    assert (place["id"], place["city"]["id"]) == ("beijing-guomao-cbd", "beijing")


async def test_coordinates_far_from_every_place_are_refused(admin):
    response = await admin.client.get("/places/nearest", params={"latitude": 0, "longitude": 0})

    assert get_error(response) == (422, "outside_service_area")


async def test_city_centre_is_nearer_than_the_station_that_shares_its_coordinates(admin):
    place = (await admin.get_json("/places/nearest", latitude=31.378, longitude=120.954))["place"]

    assert place["id"] == "kunshan-city-centre"


@pytest.mark.parametrize(
    ("latitude", "longitude", "expected_city_id"),
    [(31.38, 121.25, "shanghai"), (31.45, 121.11, "taicang"), (31.3, 121.05, "kunshan")],
)
async def test_suburb_belongs_to_the_large_city_and_a_neighbour_keeps_its_own_area(
    admin, latitude, longitude, expected_city_id
):
    nearest = await admin.get_json("/places/nearest", latitude=latitude, longitude=longitude)

    assert nearest["place"]["city"]["id"] == expected_city_id
