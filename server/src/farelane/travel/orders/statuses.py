from enum import StrEnum

from farelane.suppliers.details import TravelType


class OrderStatus(StrEnum):
    PENDING_APPROVAL = "pending_approval"
    PROCESSING = "processing"
    # A train waitlist, or a ride that has no driver yet. Nothing is charged.
    WAITLISTED = "waitlisted"
    CONFIRMED = "confirmed"
    TICKETED = "ticketed"
    CHANGED = "changed"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"
    FAILED = "failed"
    # The supplier changed the price, and the booker was shown the new one. Lists omit such an order.
    REPRICED = "repriced"


class CancellationReason(StrEnum):
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    APPROVAL_EXPIRED = "approval_expired"
    WAITLIST_EXPIRED = "waitlist_expired"
    WAITLIST_CANCELLED = "waitlist_cancelled"
    NO_DRIVER = "no_driver"
    SUPPLIER_CANCELLED = "supplier_cancelled"


class AmendmentStatus(StrEnum):
    QUOTED = "quoted"
    PENDING_APPROVAL = "pending_approval"
    PROCESSING = "processing"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    FAILED = "failed"


BOOKED_STATUSES = frozenset({OrderStatus.CONFIRMED, OrderStatus.TICKETED, OrderStatus.CHANGED})
ACTIVE_STATUSES = BOOKED_STATUSES | {
    OrderStatus.PENDING_APPROVAL,
    OrderStatus.PROCESSING,
    OrderStatus.WAITLISTED,
}
OPEN_AMENDMENT_STATUSES = frozenset({AmendmentStatus.PENDING_APPROVAL, AmendmentStatus.PROCESSING})

BOOKED_STATUS_BY_TYPE = {
    TravelType.FLIGHT: OrderStatus.TICKETED,
    TravelType.HOTEL: OrderStatus.CONFIRMED,
    TravelType.TRAIN: OrderStatus.TICKETED,
    TravelType.CAR: OrderStatus.CONFIRMED,
    TravelType.MEAL: OrderStatus.CONFIRMED,
}

TRANSITIONS: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.PENDING_APPROVAL: {OrderStatus.PROCESSING, OrderStatus.CANCELLED, OrderStatus.FAILED},
    OrderStatus.PROCESSING: {
        OrderStatus.CONFIRMED,
        OrderStatus.TICKETED,
        OrderStatus.WAITLISTED,
        OrderStatus.FAILED,
        OrderStatus.REPRICED,
    },
    OrderStatus.WAITLISTED: {OrderStatus.CONFIRMED, OrderStatus.TICKETED, OrderStatus.CANCELLED},
    OrderStatus.CONFIRMED: {OrderStatus.CHANGED, OrderStatus.REFUNDED, OrderStatus.CANCELLED},
    OrderStatus.TICKETED: {OrderStatus.CHANGED, OrderStatus.REFUNDED, OrderStatus.CANCELLED},
    OrderStatus.CHANGED: {OrderStatus.CHANGED, OrderStatus.REFUNDED, OrderStatus.CANCELLED},
    OrderStatus.REFUNDED: set(),
    OrderStatus.CANCELLED: set(),
    OrderStatus.FAILED: set(),
    OrderStatus.REPRICED: set(),
}
