from typing import Annotated
from uuid import UUID

from pydantic import Field

from farelane.approvals.schemas import ApprovalProgress
from farelane.companies.schemas import Person
from farelane.core.errors import ErrorResponse
from farelane.core.language import LocalizedText
from farelane.core.schemas import Fen, Message, Name, RequestSchema, ResponseSchema, ShortText
from farelane.profiles.schemas import MaskedDocument
from farelane.suppliers.details import Details
from farelane.suppliers.schemas import SeatPreference, SupplierOffer
from farelane.travel.offers.schemas import Blocker, OfferView, TransferView
from farelane.travel.orders.models import Alternative
from farelane.travel.orders.schemas import OrderView
from farelane.travel.travellers.schemas import MAX_TRAVELLER_COUNT, TravellerReference
from farelane.travel.trips.schemas import TripReference

MAX_ITEM_COUNT = 20
# Employees, or the booker's guests. Each takes every item. Without any, the booker travels alone.
TravellerIds = Annotated[list[UUID], Field(max_length=MAX_TRAVELLER_COUNT)]


class ItemSelection(RequestSchema):
    offer_id: Name
    # This train is the second leg of a transfer, whose first leg is the previous item.
    is_connection: bool = False
    # For a meal over the cap: true pays the excess at the table, false asks approval for the full amount.
    pays_excess: bool = False
    # For a hotel: the travellers take one room for every two, in their order.
    shares_room: bool = False


class BookingItem(ItemSelection):
    # The offer's price that the user saw.
    price_fen: Fen
    # The excess of a meal that the user saw. A higher one needs another confirmation.
    traveller_paid_fen: Fen | None = None


class BookingSelection(RequestSchema):
    """Flights and trains are listed in the order of travel."""

    items: list[ItemSelection] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
    traveller_ids: TravellerIds = Field(default_factory=list)


class BookingChoices(RequestSchema):
    # The booker's points, which pay only for the booker's own travel.
    points_spent: int = Field(default=0, ge=0, strict=True)
    policy_reason: Message = ""
    # These two apply to trains only.
    seat_preference: SeatPreference | None = None
    mail_to_company: bool = False
    # For a ride.
    driver_note: ShortText = ""


class BookingForm(BookingChoices):
    items: list[BookingItem] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
    traveller_ids: TravellerIds = Field(default_factory=list)


class OrderForm(BookingChoices):
    """A booking of one item for one traveller."""

    offer_id: Name
    price_fen: Fen
    pays_excess: bool = False
    # The traveller, if it is not the user.
    employee_id: UUID | None = None


class MaskedPassenger(ResponseSchema):
    masked_mobile: str | None
    document: MaskedDocument


class Checkout(OfferView):
    """The terms of one order. In a shared room, `offer` and `verdict` are this traveller's share."""

    item_index: int
    traveller: TravellerReference
    trip: TripReference | None
    cost_centre_name: str | None
    # None if the travel type needs no document, if there is no suitable one, and for a trip companion.
    passenger: MaskedPassenger | None
    roommate_name: str | None
    blocker: Blocker | None
    # Names the traveller's order that this one overlaps or does not connect with. It refuses this one.
    overlap_message: LocalizedText | None
    overlap_order_id: UUID | None
    # Also true for an order in policy that is a guest's, or that waits for another order of the booking.
    needs_approval: bool
    # Who would be asked to approve. Empty without `needs_approval`, or when nobody can.
    assignees: list[Person]
    alternative: Alternative | None
    # Both are zero unless the user is the passenger.
    points_balance: int
    spendable_points: int
    price_after_points_fen: int


class CheckoutItem(ResponseSchema):
    """An item with its whole offer. After a re-quote, `offer_id` is that of the fresh offer."""

    offer_id: str
    offer: SupplierOffer
    is_connection: bool
    pays_excess: bool
    shares_room: bool
    # Set with `is_connection`.
    transfer: TransferView | None


class BookingCheckout(ResponseSchema):
    """Everything that the user confirms before booking."""

    items: list[CheckoutItem]
    # One for each item and traveller, in that order.
    orders: list[Checkout]
    # The totals of `orders`.
    company_paid_fen: int
    traveller_paid_fen: int
    spendable_points: int


class BookingDetail(ResponseSchema):
    id: UUID
    orders: list[OrderView]
    approvals: list[ApprovalProgress]
    # The orders that the user may open, refund and change. A trip companion's are not among them.
    managed_order_ids: list[UUID]


class CompanionOrder(ResponseSchema):
    """What the other travellers of a trip see of an order: neither its price nor a document."""

    id: UUID
    traveller: Person
    details: Details
    # It is still on sale, and the viewer has nothing for that journey or stay.
    can_book_same: bool


class AlternativeQuote(ResponseSchema):
    """`offer_id` opens the checkout of the offer at its current price."""

    offer_id: str


class OrderConflict(ErrorResponse):
    """`checkout` accompanies the code `offer_expired`."""

    checkout: Checkout | None = None


class BookingConflict(ErrorResponse):
    """`checkout` accompanies the code `offer_expired`."""

    checkout: BookingCheckout | None = None
