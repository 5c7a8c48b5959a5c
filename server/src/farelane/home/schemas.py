from farelane.core.schemas import ResponseSchema
from farelane.orders.views import OrderView
from farelane.trips.schemas import TripView


class Home(ResponseSchema):
    points_balance: int
    pending_approval_count: int
    unread_notification_count: int
    next_order: OrderView | None
    upcoming_trips: list[TripView]
