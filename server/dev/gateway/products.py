"""What each travel type's generator produces."""

from collections.abc import Container
from dataclasses import dataclass
from datetime import datetime
from random import Random

from farelane.suppliers.details import Details, NamedEntity
from farelane.suppliers.schemas import FeeTier, PriceComponent, PriceComponentKind, RateType

FEN_PER_YUAN = 100
AGREEMENT_PRICE_FACTOR = 0.88


@dataclass(frozen=True, kw_only=True)
class Product:
    """An offer without its id and expiry. Except for a ride's times, it depends on the query alone."""

    details: Details
    supplier: NamedEntity
    rate_type: RateType
    is_direct_store: bool = False
    price_components: list[PriceComponent]
    refund_fee_tiers: list[FeeTier]
    sales_end_at: datetime


def create_price_components(yuan_by_kind: dict[PriceComponentKind, int]) -> list[PriceComponent]:
    return [PriceComponent(kind=kind, amount_fen=yuan * FEN_PER_YUAN) for kind, yuan in yuan_by_kind.items()]


def round_price(yuan: float, *, step_yuan: int, reserved_prices: Container[int]) -> int:
    """Round to a multiple of `step_yuan` that is not among the `reserved_prices` of the fixed offers."""
    price = round(yuan / step_yuan) * step_yuan
    while price in reserved_prices:
        price += step_yuan
    return price


def generate_phone_number(random: Random) -> str:
    """No exchange starts with 0, so the number cannot be reached."""
    return f"+86 21 0000 {random.randint(1000, 9999)}"
