import re
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from farelane.billing.models import MailingAddress
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Name, RequestSchema, ResponseSchema, ShortText, compact_code

INVALID_TRACKING_NUMBER = LocalizedText(
    en="A tracking number has 6 to 40 digits and letters.", zh="快递单号由 6 至 40 位数字和字母组成。"
)


def normalize_tracking_number(typed_number: str) -> str:
    number = compact_code(typed_number)
    if not re.fullmatch(r"[0-9A-Z]{6,40}", number):
        raise FieldValueError(INVALID_TRACKING_NUMBER)
    return number


class TrackingForm(RequestSchema):
    carrier: ShortText = ""
    tracking_number: Annotated[Name, AfterValidator(normalize_tracking_number)]


class TicketBatchStatus(StrEnum):
    PREPARING = "preparing"
    MAILED = "mailed"
    RECEIVED = "received"


class TicketBatchView(ResponseSchema):
    id: UUID
    month: str
    title: LocalizedText
    status: TicketBatchStatus
    ticket_count: int
    total_fen: int
    mailing_address: MailingAddress | None
    carrier: str
    tracking_number: str | None
    received_at: datetime | None
    receiver_name: str | None
    created_at: datetime
    can_record_tracking: bool
    can_record_receipt: bool


class BatchTicketView(ResponseSchema):
    # The order's id.
    id: UUID
    order_reference: str
    order_title: LocalizedText
    confirmation_number: str
    traveller_name: str
    departure_date: date
    price_fen: int
