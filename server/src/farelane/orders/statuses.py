from enum import StrEnum

from farelane.suppliers.details import TravelType


class OrderStatus(StrEnum):
    PENDING_APPROVAL = "pending_approval"
    PROCESSING = "processing"
    CONFIRMED = "confirmed"
    TICKETED = "ticketed"
    CHANGED = "changed"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"
    FAILED = "failed"


class CancellationReason(StrEnum):
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    APPROVAL_EXPIRED = "approval_expired"
    SUPPLIER_CANCELLED = "supplier_cancelled"


class AmendmentStatus(StrEnum):
    QUOTED = "quoted"
    PENDING_APPROVAL = "pending_approval"
    PROCESSING = "processing"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    FAILED = "failed"


BOOKED_STATUSES = frozenset({OrderStatus.CONFIRMED, OrderStatus.TICKETED, OrderStatus.CHANGED})
OPEN_AMENDMENT_STATUSES = frozenset({AmendmentStatus.PENDING_APPROVAL, AmendmentStatus.PROCESSING})

BOOKED_STATUS_BY_TYPE = {
    TravelType.FLIGHT: OrderStatus.TICKETED,
    TravelType.HOTEL: OrderStatus.CONFIRMED,
    TravelType.TRAIN: OrderStatus.TICKETED,
}

TRANSITIONS: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.PENDING_APPROVAL: {OrderStatus.PROCESSING, OrderStatus.CANCELLED, OrderStatus.FAILED},
    OrderStatus.PROCESSING: {OrderStatus.CONFIRMED, OrderStatus.TICKETED, OrderStatus.FAILED},
    OrderStatus.CONFIRMED: {OrderStatus.CHANGED, OrderStatus.REFUNDED, OrderStatus.CANCELLED},
    OrderStatus.TICKETED: {OrderStatus.CHANGED, OrderStatus.REFUNDED, OrderStatus.CANCELLED},
    OrderStatus.CHANGED: {OrderStatus.CHANGED, OrderStatus.REFUNDED, OrderStatus.CANCELLED},
    OrderStatus.REFUNDED: set(),
    OrderStatus.CANCELLED: set(),
    OrderStatus.FAILED: set(),
}
