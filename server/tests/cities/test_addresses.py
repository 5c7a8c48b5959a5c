import pytest

from tests.responses import list_invalid_fields


async def test_typed_address_is_an_approximate_point_with_its_text(admin):
    place = await admin.get_json("/places/match", address="世纪大道100号", city_id="shanghai")

    assert (place["kind"], place["address"], place["is_approximate"]) == ("address", "世纪大道100号", True)


@pytest.mark.parametrize(
    ("address", "expected_city_id"),
    [
        ("世纪大道100号", "shanghai"),
        ("南京东路300号", "shanghai"),
        ("中山公园龙之梦", "shanghai"),
        ("北京市朝阳区建国路1号", "beijing"),
        ("杭州文三路90号", "hangzhou"),
        ("江苏省苏州市昆山市前进东路1号", "kunshan"),
        ("吉林省长春市人民大街1号", "changchun"),
        ("Messegelände 1, Hannover", "hannover"),
        ("300 Nanjing Road", "shanghai"),
    ],
)
async def test_only_a_city_that_the_address_names_replaces_the_given_city(admin, address, expected_city_id):
    place = await admin.get_json("/places/match", address=address, city_id="shanghai")

    assert place["city"]["id"] == expected_city_id


@pytest.mark.parametrize("address", ["浦东新区陆家嘴环路1000号", "1000 Lujiazui Ring Road"])
async def test_address_is_placed_at_the_district_that_it_names(admin, address):
    place = await admin.get_json("/places/match", address=address, city_id="shanghai")

    assert place["id"] == "shanghai-lujiazui"


async def test_address_without_a_city_asks_for_one(admin):
    response = await admin.client.get("/places/match", params={"address": "世纪大道100号"})

    assert list_invalid_fields(response) == ["city_id"]


async def test_pin_keeps_its_coordinates_and_text(admin):
    nearest = await admin.get_json("/places/nearest", latitude=31.2366, longitude=121.503, address="Tower 2")

    point = nearest["point"]
    assert (point["coordinates"]["latitude"], point["address"], point["is_approximate"]) == (
        31.2366,
        "Tower 2",
        False,
    )
