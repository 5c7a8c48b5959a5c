from farelane.core.schemas import ResponseSchema
from farelane.expenses.schemas import ClaimSummary
from farelane.travel.offers.schemas import OfferView
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.schemas import TripView


class DisruptionView(ResponseSchema):
    # A booking that its supplier cancelled or, with `delayed_order`, a connection that the delay misses.
    order: OrderView
    delayed_order: OrderView | None
    # The stay and the scheduled rides that depend on `order`.
    affected_orders: list[OrderView]


class Replacements(ResponseSchema):
    # The closest first.
    offers: list[OfferView]
    # True if choosing one changes the held ticket instead of booking another.
    is_change: bool


class Home(ResponseSchema):
    points_balance: int
    pending_approval_count: int
    unread_notification_count: int
    # The user's own tickets with an unread reply, and the unread open tickets that they are asked to answer.
    unread_ticket_count: int
    unread_inbox_ticket_count: int
    live_ride: OrderView | None
    disruptions: list[DisruptionView]
    # The earliest valid booking that is not `live_ride`, `tonights_stay` or a disruption's order.
    next_order: OrderView | None
    tonights_stay: OrderView | None
    # The user's newest draft or rejected claim.
    unsubmitted_claim: ClaimSummary | None
    upcoming_trips: list[TripView]
    # Past, rejected and cancelled trips count.
    has_trips: bool
