from enum import StrEnum

from farelane.orders.views import OrderView
from farelane.suppliers.schemas import FeeTier


class OrphanReason(StrEnum):
    TRIP_CANCELLED = "trip_cancelled"
    EMPLOYEE_DEACTIVATED = "employee_deactivated"


class OrphanedOrder(OrderView):
    """A valid booking whose trip is cancelled or whose traveller is deactivated."""

    orphan_reason: OrphanReason
    # None if the order is not refundable now.
    fee_tier: FeeTier | None
    # The price less the fee of `fee_tier`. The supplier's quote has the final amount.
    refund_fen: int
