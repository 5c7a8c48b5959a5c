import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from farelane.companies.schemas import Person
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import (
    Message,
    Name,
    RequestSchema,
    ResponseSchema,
    ShortText,
    normalize_email,
    reject_nul,
)
from farelane.profiles.documents import compact_number
from farelane.suppliers.details import TravelType
from farelane.support.models import TicketStatus
from farelane.travel.orders.schemas import OrderView

INVALID_HOTLINE = LocalizedText(
    en="Enter a phone number, such as 400-820-1234.", zh="请输入电话号码，例如 400-820-1234。"
)

MessageText = Annotated[str, StringConstraints(min_length=1, max_length=5000), AfterValidator(reject_nul)]


def normalize_hotline(value: str) -> str:
    """Keep the typed grouping of the digits. An empty value removes the hotline."""
    if value and not re.fullmatch(r"\+?[0-9]{3,20}", compact_number(value)):
        raise FieldValueError(INVALID_HOTLINE)
    return unicodedata.normalize("NFKC", value)


def normalize_optional_email(value: str) -> str:
    return value and normalize_email(value)


class TicketForm(RequestSchema):
    subject: Name
    text: MessageText
    order_id: UUID | None = None


class MessageForm(RequestSchema):
    text: MessageText


class OrderReference(ResponseSchema):
    id: UUID
    reference: str
    type: TravelType
    title: LocalizedText


class TicketFields(ResponseSchema):
    id: UUID
    subject: str
    status: TicketStatus
    requester: Person
    # The messages from the other side that the viewer's side has not read.
    unread_count: int
    # None unless the ticket is open.
    waiting_since: datetime | None
    # The linked order starts within 24 hours or is under way.
    is_imminent: bool
    last_message_excerpt: str
    last_message_at: datetime
    rating_score: int | None
    rating_comment: str
    created_at: datetime


class TicketView(TicketFields):
    order: OrderReference | None


class TicketMessageView(ResponseSchema):
    id: UUID
    author: Person
    is_from_staff: bool
    is_own: bool
    text: str
    created_at: datetime


class TicketDetail(TicketFields):
    order: OrderView | None
    # Oldest first.
    messages: list[TicketMessageView]
    is_own: bool
    # Whether the viewer may also open the order's own screen.
    can_open_order: bool
    can_close: bool
    can_reopen: bool
    can_rate: bool


class SupportContactsForm(RequestSchema):
    hotline: Annotated[ShortText, AfterValidator(normalize_hotline)]
    email: Annotated[ShortText, AfterValidator(normalize_optional_email)]


class SupportContacts(ResponseSchema):
    """A channel that the company has not set has an empty value and no URL."""

    hotline: str
    hotline_url: str | None
    email: str
    email_url: str | None


class RatingForm(RequestSchema):
    score: int = Field(ge=1, le=5, strict=True)
    comment: Message = ""


class RatingView(ResponseSchema):
    id: UUID
    score: int
    comment: str
    rated_at: datetime


class OrderRating(ResponseSchema):
    rating: RatingView | None
    can_rate: bool


class RatingDetail(RatingView):
    supplier_name: LocalizedText
    traveller: Person
    order: OrderReference


class RatingSummary(ResponseSchema):
    # Rounded to one decimal place. 0 if `rating_count` is 0.
    average_score: float
    rating_count: int
    comment_count: int
    # The number of ratings with a score of 1, 2, 3, 4 and 5.
    score_counts: list[int]


class SupplierRatingSummary(RatingSummary):
    supplier_id: str
    supplier_name: LocalizedText
    travel_type: TravelType
