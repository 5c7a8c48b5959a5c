"""Partner restaurants around each bundled place. All names are invented."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import time, timedelta
from random import Random

from dev.gateway.geography import convert_to_local_time
from dev.gateway.products import Product, create_price_components
from dev.gateway.suppliers import DINING_AGENCY, create_entity
from farelane.cities.catalog import find_city
from farelane.cities.distances import compute_distance_metres
from farelane.cities.places import list_locations
from farelane.cities.schemas import Coordinates, Location
from farelane.core.language import LocalizedText
from farelane.suppliers.details import MealDetails, NamedEntity, Restaurant
from farelane.suppliers.schemas import FeeTier, MealQuery, PriceComponentKind, RateType

DURATION_MINUTES = 90
# A table is sold, and can be cancelled free of charge, until this long after the dining time.
GRACE_PERIOD = timedelta(minutes=45)
MAX_OFFSET_DEGREES = 0.008
BRANCH_NAME = LocalizedText(en="{brand}, {place}", zh="{brand}（{place}店）")
ADDRESS = LocalizedText(en="{number} Market Street, {place}, {city}", zh="{city}{place}商业街 {number} 号")


@dataclass(frozen=True)
class Brand:
    entity: NamedEntity
    cuisine: NamedEntity
    yuan_per_person: int
    opening_time: time = time(10)
    closing_time: time = time(22)

    def is_open(self, local_time: time) -> bool:
        return self.opening_time == self.closing_time or self.opening_time <= local_time < self.closing_time


# The first two never close, and have a branch at every place.
BRANDS = [
    Brand(
        create_entity("reed-lantern", "Reed Lantern Kitchen", "苇灯小馆"),
        create_entity("home-style", "Home-style", "家常菜"),
        68,
        time(),
        time(),
    ),
    Brand(
        create_entity("copper-cloud", "Copper Cloud Hotpot", "铜云火锅"),
        create_entity("hotpot", "Hotpot", "火锅"),
        138,
        time(),
        time(),
    ),
    Brand(
        create_entity("ninth-well", "Ninth Well Noodles", "九井面馆"),
        create_entity("noodles", "Noodles", "面食"),
        36,
        time(7),
        time(21),
    ),
    Brand(
        create_entity("pepper-ferry", "Pepper Ferry", "椒渡川菜"),
        create_entity("sichuan", "Sichuan", "川菜"),
        88,
    ),
    Brand(
        create_entity("pearl-steam", "Pearl Steam Teahouse", "珠汽茶楼"),
        create_entity("cantonese", "Cantonese", "粤菜"),
        100,
        time(8),
    ),
    Brand(
        create_entity("willow-wharf", "Willow Wharf", "柳埠江南菜"),
        create_entity("jiangnan", "Jiangnan", "江浙菜"),
        118,
    ),
    Brand(
        create_entity("moss-garden", "Moss Garden", "苔园素食"),
        create_entity("vegetarian", "Vegetarian", "素食"),
        58,
    ),
    Brand(create_entity("dune-oven", "Dune Oven", "沙丘馕坊"), create_entity("halal", "Halal", "清真菜"), 76),
    Brand(
        create_entity("pine-tide", "Pine Tide", "松汐料理"),
        create_entity("japanese", "Japanese", "日本料理"),
        228,
        time(11, 30),
    ),
]
UBIQUITOUS_BRAND_COUNT = 2
NEAREST_PLACE_COUNT = 3


def generate_restaurants(place: Location) -> Iterator[tuple[Brand, Restaurant]]:
    random = Random(f"restaurants {place.id}")
    for brand in BRANDS[:UBIQUITOUS_BRAND_COUNT] + random.sample(BRANDS[UBIQUITOUS_BRAND_COUNT:], 4):
        latitude, longitude = (
            round(degrees + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 5)
            for degrees in (place.coordinates.latitude, place.coordinates.longitude)
        )
        restaurant = Restaurant(
            id=f"{brand.entity.id}-{place.id}",
            name=BRANCH_NAME.interpolate(brand=brand.entity.name, place=place.name),
            cuisine=brand.cuisine,
            guest_rating=random.randint(40, 49) / 10,
            city=place.city,
            address=ADDRESS.interpolate(
                number=random.randint(1, 300), place=place.name, city=place.city.name
            ),
            coordinates=Coordinates(latitude=latitude, longitude=longitude),
            opening_time=brand.opening_time,
            closing_time=brand.closing_time,
        )
        yield brand, restaurant


def generate_meal_products(query: MealQuery) -> Iterator[Product]:
    """Yield the restaurants of the nearest places that are open at the dining time."""
    city = find_city(query.city_id)
    if city is None:
        return
    centre = Coordinates(latitude=query.latitude, longitude=query.longitude)
    dining_time = convert_to_local_time(query.dining_time, city)
    places = sorted(
        list_locations(city.id),
        key=lambda place: compute_distance_metres(centre, place.coordinates),
    )
    for place in places[:NEAREST_PLACE_COUNT]:
        for brand, restaurant in generate_restaurants(place):
            if brand.is_open(dining_time.time()):
                yield Product(
                    details=MealDetails(
                        restaurant=restaurant,
                        distance_metres=compute_distance_metres(centre, restaurant.coordinates),
                        dining_time=dining_time,
                        duration_minutes=DURATION_MINUTES,
                        diner_count=query.diner_count,
                    ),
                    supplier=DINING_AGENCY,
                    rate_type=RateType.CORPORATE,
                    price_components=create_price_components(
                        {PriceComponentKind.MEAL: brand.yuan_per_person * query.diner_count}
                    ),
                    refund_fee_tiers=[FeeTier(until=dining_time + GRACE_PERIOD, fee_fen=0)],
                    sales_end_at=dining_time + GRACE_PERIOD,
                )
