"""When a booking's refund fee rises, and when to warn of it. Pure functions."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta

from farelane.suppliers.schemas import SupplierOffer

WARNING_LEAD_TIME = timedelta(hours=3)
MIN_LEAD_TIME = timedelta(hours=1)
NIGHT_START_TIME = time(22)
NIGHT_END_TIME = time(8)
EVENING_WARNING_TIME = time(21)


@dataclass(frozen=True)
class FeeBoundary:
    # Carries the UTC offset of the service's city.
    deadline: datetime
    fee_fen: int
    # None if there is no refund after `deadline`.
    next_fee_fen: int | None


def list_fee_boundaries(offer: SupplierOffer) -> list[FeeBoundary]:
    """Return the ends of the tiers after which a refund returns less, in ascending order."""
    tiers = offer.refund_fee_tiers
    next_fees = [*(tier.fee_fen for tier in tiers[1:]), None]
    return [
        FeeBoundary(tier.until, tier.fee_fen, next_fee_fen)
        for tier, next_fee_fen in zip(tiers, next_fees, strict=False)
        if tier.fee_fen < (offer.price_fen if next_fee_fen is None else next_fee_fen)
    ]


def get_warning_time(deadline: datetime) -> datetime:
    """Return `WARNING_LEAD_TIME` before `deadline`, unless that is at night in the UTC offset of `deadline`.

    It then moves to the end of the night if `MIN_LEAD_TIME` remains, and otherwise to the evening before.
    """
    warning_time = deadline - WARNING_LEAD_TIME
    if NIGHT_END_TIME <= warning_time.time() < NIGHT_START_TIME:
        return warning_time
    is_after_midnight = warning_time.time() < NIGHT_END_TIME
    evening_date = warning_time.date() - timedelta(days=1 if is_after_midnight else 0)
    night_end = datetime.combine(evening_date + timedelta(days=1), NIGHT_END_TIME, deadline.tzinfo)
    if deadline - night_end >= MIN_LEAD_TIME:
        return night_end
    return datetime.combine(evening_date, EVENING_WARNING_TIME, deadline.tzinfo)
