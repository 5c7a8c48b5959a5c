from farelane.core.schemas import ResponseSchema
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.schemas import TripView


class Home(ResponseSchema):
    points_balance: int
    pending_approval_count: int
    unread_notification_count: int
    # The user's own tickets with an unread reply, and the unread open tickets that they are asked to answer.
    unread_ticket_count: int
    unread_inbox_ticket_count: int
    next_order: OrderView | None
    upcoming_trips: list[TripView]
