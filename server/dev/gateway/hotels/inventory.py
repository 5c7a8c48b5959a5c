"""A city's hotels and rooms, which are the same for every date. All names are invented."""

from dataclasses import dataclass
from functools import lru_cache
from random import Random

from dev.gateway.geography import summarize_city
from dev.gateway.products import generate_phone_number
from dev.gateway.suppliers import HARBOURLIGHT, LANTERN_BAY, MAPLEWICK
from farelane.cities.catalog import get_city
from farelane.cities.schemas import City, CityTier, Coordinates
from farelane.core.language import LocalizedText
from farelane.suppliers.details import Amenity, Hotel, NamedEntity, Room


@dataclass(frozen=True)
class Brand:
    en: str
    zh: str
    star_count: int
    chain: NamedEntity | None = None


# A city with n hotels has the first n brands.
BRANDS = [
    Brand("Harbourlight Hotel", "港辉酒店", 4, HARBOURLIGHT),
    Brand("Maplewick Express", "枫驿快捷酒店", 2, MAPLEWICK),
    Brand("Lantern Bay Hotel", "灯湾酒店", 3, LANTERN_BAY),
    Brand("Jade Heron Grand", "碧鹭大酒店", 5),
    Brand("Quiet Reed Hotel", "静苇酒店", 3),
    Brand("Pebble Lane Inn", "石巷旅舍", 2),
    Brand("Maplewick Hotel", "枫驿酒店", 3, MAPLEWICK),
    Brand("Harbourlight Grand", "港辉大酒店", 5, HARBOURLIGHT),
    Brand("Inkstone Court", "砚庭酒店", 4),
    Brand("Lantern Bay Inn", "灯湾轻居", 2, LANTERN_BAY),
    Brand("Lantern Bay Suites", "灯湾套房酒店", 4, LANTERN_BAY),
    Brand("Paper Kite Hotel", "纸鸢酒店", 3),
    Brand("Maplewick Select", "枫驿精选酒店", 4, MAPLEWICK),
    Brand("Cedar Moon Palace", "杉月公馆", 5),
    Brand("Harbourlight Studios", "港辉公寓酒店", 3, HARBOURLIGHT),
    Brand("Rain Eaves House", "雨檐客舍", 3),
]
HOTEL_COUNTS = {CityTier.TIER_1: 16, CityTier.TIER_2: 12, CityTier.TIER_3: 6, CityTier.OUTSIDE_MAINLAND: 12}
STREETS = [
    LocalizedText(en="Garden Road", zh="花园路"),
    LocalizedText(en="Riverside Avenue", zh="滨河大道"),
    LocalizedText(en="Market Street", zh="市场街"),
    LocalizedText(en="Park Road", zh="公园路"),
    LocalizedText(en="College Road", zh="学院路"),
]
ADDRESS = LocalizedText(en="{number} {street}, {district}", zh="{district}{street}{number}号")
OPTIONAL_AMENITIES = [Amenity.LAUNDRY, Amenity.PARKING, Amenity.RESTAURANT, Amenity.GYM, Amenity.MEETING_ROOM]
KING_BED = LocalizedText(en="1 king bed", zh="1张大床")
TWIN_BEDS = LocalizedText(en="2 single beds", zh="2张单人床")
# In ascending order of price.
ROOM_TYPES = [
    (LocalizedText(en="Standard King", zh="标准大床房"), KING_BED),
    (LocalizedText(en="Deluxe Twin", zh="豪华双床房"), TWIN_BEDS),
    (LocalizedText(en="Executive King", zh="行政大床房"), KING_BED),
]
MAX_DISTRICT_OFFSET_DEGREES = 0.004
# Applies instead in a city with one district, whose hotels would otherwise share a block.
MAX_CITY_OFFSET_DEGREES = 0.025


def generate_hotel(city: City, index: int) -> Hotel:
    hotel_id = f"{city.id}-{index + 1}"
    random = Random(hotel_id)
    brand = BRANDS[index]
    district = city.districts[index % len(city.districts)]
    max_offset = MAX_DISTRICT_OFFSET_DEGREES if len(city.districts) > 1 else MAX_CITY_OFFSET_DEGREES
    latitude, longitude = (
        round(degrees + random.uniform(-1, 1) * max_offset, 5)
        for degrees in (district.coordinates.latitude, district.coordinates.longitude)
    )
    amenities = {Amenity.WIFI, *random.sample(OPTIONAL_AMENITIES, brand.star_count - 1)}
    if brand.star_count == 5:
        amenities.add(Amenity.POOL)
    return Hotel(
        id=hotel_id,
        name=LocalizedText(
            en=f"{brand.en} {district.name.en}", zh=f"{brand.zh}（{city.name.zh}{district.name.zh}店）"
        ),
        chain=brand.chain,
        star_count=brand.star_count,
        guest_rating=round(3.6 + 0.15 * brand.star_count + random.uniform(0, 0.55), 1),
        city=summarize_city(city),
        district=NamedEntity(id=district.id, name=district.name),
        address=ADDRESS.interpolate(
            number=random.randint(1, 899), street=random.choice(STREETS), district=district.name
        ),
        coordinates=Coordinates(latitude=latitude, longitude=longitude),
        amenities=[amenity for amenity in Amenity if amenity in amenities],
        review_count=random.randint(60, 900) * brand.star_count,
        phone=generate_phone_number(random),
    )


@lru_cache
def generate_hotels(city_id: str) -> list[Hotel]:
    city = get_city(city_id)
    return [generate_hotel(city, index) for index in range(HOTEL_COUNTS[city.tier])]


def generate_rooms(hotel: Hotel) -> list[Room]:
    room_count = 3 if hotel.star_count >= 4 else 2
    return [
        Room(
            id=f"{hotel.id}-{index + 1}",
            name=name,
            bed=bed,
            area_square_metres=7 * hotel.star_count + 6 * index + 4,
        )
        for index, (name, bed) in enumerate(ROOM_TYPES[:room_count])
    ]
