from uuid import UUID

from pydantic import Field

from farelane.companies.schemas import Person
from farelane.core.errors import ErrorResponse
from farelane.core.language import LocalizedText
from farelane.core.schemas import Fen, Message, Name, RequestSchema, ResponseSchema, ShortText
from farelane.profiles.schemas import MaskedDocument
from farelane.suppliers.schemas import SeatPreference
from farelane.travel.offers.schemas import Blocker, OfferView, TransferView
from farelane.travel.orders.models import Alternative
from farelane.travel.trips.schemas import TripReference


class AlternativeQuote(ResponseSchema):
    """`offer_id` opens the checkout of the alternative at its current price."""

    offer_id: str


class MaskedPassenger(ResponseSchema):
    masked_mobile: str | None
    document: MaskedDocument


class CheckoutTerms(ResponseSchema):
    """What the user confirms besides the offer."""

    trip: TripReference | None
    cost_centre_name: str | None
    # None if the travel type needs no document, or the user has no suitable one.
    passenger: MaskedPassenger | None
    blocker: Blocker | None
    # Names the traveller's train that overlaps this one. If set, the order is refused with `train_overlap`.
    overlap_message: LocalizedText | None
    # Who would be asked to approve. Empty for an offer in policy, or when nobody can.
    assignees: list[Person]
    # Both are zero when an admin books for an employee.
    points_balance: int
    spendable_points: int
    price_after_points_fen: int


class Checkout(CheckoutTerms, OfferView):
    """Everything that the user confirms before ordering."""

    alternative: Alternative | None


class TransferCheckout(CheckoutTerms, TransferView):
    """Everything that the user confirms before ordering both legs."""


class BookingForm(RequestSchema):
    # The traveller, if an admin books for an employee.
    employee_id: UUID | None = None
    # The price that the user saw: the offer's, or the sum of a transfer's legs.
    price_fen: Fen
    points_spent: int = Field(default=0, ge=0, strict=True)
    policy_reason: Message = ""
    # These two apply to trains only.
    seat_preference: SeatPreference | None = None
    mail_to_company: bool = False


class OrderForm(BookingForm):
    offer_id: Name
    # For a ride.
    driver_note: ShortText = ""
    # For a meal over the cap: true pays the excess at the table, false asks approval for the full amount.
    pays_excess: bool = False


class TransferForm(BookingForm):
    transfer_id: Name


class OrderConflict(ErrorResponse):
    """`checkout` accompanies the code `offer_expired`."""

    checkout: Checkout | None = None


class TransferConflict(ErrorResponse):
    """`checkout` accompanies the code `offer_expired`."""

    checkout: TransferCheckout | None = None
