"""The sales window, and the refund and change fees of a train ticket."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from farelane.suppliers.schemas import FeeTier, SupplierOffer

RAILWAY_TIME_ZONE = ZoneInfo("Asia/Shanghai")
# Includes the current day.
SALES_WINDOW_DAY_COUNT = 15
FEE_STEP_FEN = 50
MIN_FEE_FEN = 2_00
FREE_REFUND_LEAD_TIME = timedelta(days=8)
# Percent of the fare, by the minimum time before departure.
REFUND_PERCENTS = {FREE_REFUND_LEAD_TIME: 0, timedelta(hours=48): 5, timedelta(hours=24): 10, timedelta(): 20}
LATER_DATE_CHANGE_PERCENTS = {timedelta(hours=48): 0, timedelta(hours=24): 5, timedelta(): 15}
DEPARTED_CHANGE_PERCENT = 40


def get_sales_opening(departure_date: date) -> datetime:
    return datetime.combine(
        departure_date - timedelta(days=SALES_WINDOW_DAY_COUNT - 1), time(), RAILWAY_TIME_ZONE
    )


def calculate_fee_fen(price_fen: int, percent: int) -> int:
    """Round to the nearest `FEE_STEP_FEN`, halves up. The fee never exceeds `price_fen`."""
    if percent == 0:
        return 0
    step_count = (price_fen * percent + FEE_STEP_FEN * 50) // (FEE_STEP_FEN * 100)
    return min(price_fen, max(MIN_FEE_FEN, step_count * FEE_STEP_FEN))


def create_refund_tiers(price_fen: int, departs_at: datetime) -> list[FeeTier]:
    return [
        FeeTier(until=departs_at - lead_time, fee_fen=calculate_fee_fen(price_fen, percent))
        for lead_time, percent in REFUND_PERCENTS.items()
    ]


def create_changed_refund_tiers(old: SupplierOffer, new: SupplierOffer, now: datetime) -> list[FeeTier]:
    """A ticket changed after departure has no refund. One changed in its last 8 days has no free refund."""
    if now > old.details.starts_at:
        return []
    if now <= old.details.starts_at - FREE_REFUND_LEAD_TIME:
        return new.refund_fee_tiers
    return [tier for tier in new.refund_fee_tiers if tier.fee_fen > 0]


def create_change_tiers(old: SupplierOffer, new: SupplierOffer) -> list[FeeTier]:
    """The fee applies to the lower fare, and only to a change to a later date."""
    departs_at = old.details.starts_at
    percent_by_deadline = {
        departs_at - lead_time: percent for lead_time, percent in LATER_DATE_CHANGE_PERCENTS.items()
    }
    percent_by_deadline[datetime.combine(departs_at.date(), time.max, departs_at.tzinfo)] = (
        DEPARTED_CHANGE_PERCENT
    )
    is_later_date = new.details.starts_at.date() > departs_at.date()
    price_fen = min(old.price_fen, new.price_fen)
    return [
        FeeTier(until=until, fee_fen=calculate_fee_fen(price_fen, percent if is_later_date else 0))
        for until, percent in percent_by_deadline.items()
    ]
