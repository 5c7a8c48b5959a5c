"""Who sells each room, at which nightly price and on which terms."""

from dataclasses import dataclass, replace
from enum import Enum, auto
from random import Random

from dev.gateway.products import AGREEMENT_PRICE_FACTOR, round_price
from dev.gateway.suppliers import HOTEL_AGENCIES
from farelane.cities.schemas import City, CityTier
from farelane.suppliers.details import Hotel, NamedEntity, Room
from farelane.suppliers.schemas import RateType

NIGHTLY_YUAN_BY_STAR_COUNT = {2: 180, 3: 290, 4: 450, 5: 820}
TIER_PRICE_FACTORS = {
    CityTier.TIER_1: 1.15,
    CityTier.TIER_2: 0.9,
    CityTier.TIER_3: 0.7,
    CityTier.OUTSIDE_MAINLAND: 2.2,
}
ROOM_UPGRADE_FACTOR = 1.2
# Nightly prices in yuan that exist on every date, by city id and room id. No other rate of the city has
# one of these prices. Hotel `shanghai-1` is Harbourlight Hotel Lujiazui.
FIXED_PRICES = {"shanghai": {"shanghai-1-1": 450, "shanghai-1-2": 650, "shanghai-1-3": 820}}


class CancellationPolicy(Enum):
    FREE_UNTIL_CHECK_IN_DAY = auto()
    FREE_UNTIL_PREVIOUS_DAY = auto()
    NON_REFUNDABLE = auto()


@dataclass(frozen=True, kw_only=True)
class Rate:
    supplier: NamedEntity
    rate_type: RateType
    nightly_yuan: int
    has_breakfast: bool
    cancellation_policy: CancellationPolicy


def generate_rates(random: Random, city: City, hotel: Hotel, room: Room, room_index: int) -> list[Rate]:
    """Return the corporate rate of `room`, one or two public rates, then the agreement rates."""
    fixed_prices = FIXED_PRICES.get(city.id, {})

    def round_nightly_price(yuan: float) -> int:
        return round_price(yuan, step_yuan=1, reserved_prices=fixed_prices.values())

    list_price_yuan = (
        NIGHTLY_YUAN_BY_STAR_COUNT[hotel.star_count]
        * TIER_PRICE_FACTORS[city.tier]
        * ROOM_UPGRADE_FACTOR**room_index
        * Random(hotel.id).uniform(0.85, 1.15)
    )
    # Sellers and terms do not depend on the date, so a stay can be changed to the same rate on other dates.
    room_random = Random(room.id)
    corporate_supplier, *public_suppliers = room_random.sample(HOTEL_AGENCIES, room_random.randint(2, 3))
    corporate_rate = Rate(
        supplier=corporate_supplier,
        rate_type=RateType.CORPORATE,
        nightly_yuan=fixed_prices.get(room.id)
        or round_nightly_price(list_price_yuan * random.uniform(0.95, 1.05)),
        has_breakfast=hotel.star_count >= 3,
        cancellation_policy=CancellationPolicy.FREE_UNTIL_CHECK_IN_DAY,
    )
    rates = [corporate_rate]
    for supplier in public_suppliers:
        policy = room_random.choice(list(CancellationPolicy))
        factor = (
            random.uniform(0.9, 0.97)
            if policy is CancellationPolicy.NON_REFUNDABLE
            else random.uniform(1.03, 1.15)
        )
        rates.append(
            Rate(
                supplier=supplier,
                rate_type=RateType.PUBLIC,
                nightly_yuan=round_nightly_price(corporate_rate.nightly_yuan * factor),
                has_breakfast=room_random.random() < 0.4,
                cancellation_policy=policy,
            )
        )
    agreement_yuan = round_nightly_price(corporate_rate.nightly_yuan * AGREEMENT_PRICE_FACTOR)
    return rates + [
        replace(corporate_rate, supplier=supplier, rate_type=RateType.AGREEMENT, nightly_yuan=agreement_yuan)
        for supplier in (corporate_rate.supplier, hotel.chain)
        if supplier
    ]
