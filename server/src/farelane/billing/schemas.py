import re
import unicodedata
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from farelane.billing.models import Buyer, LineCategory, MailingAddress
from farelane.companies.credit_codes import normalize_credit_code
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Name, RequestSchema, ResponseSchema, ShortText, compact_code
from farelane.ledger.models import EntryKind
from farelane.suppliers.details import TravelType

INVALID_PHONE = LocalizedText(
    en="Enter a mobile number, or a landline with its area code.", zh="请输入手机号或带区号的座机号。"
)
INVALID_FAPIAO_NUMBER = LocalizedText(
    en="“{number}” isn't a fapiao number, which has 8 or 20 digits.",
    zh="“{number}”不是有效的发票号码，发票号码为 8 位或 20 位数字。",
)


def normalize_phone(typed_number: str) -> str:
    number = unicodedata.normalize("NFKC", typed_number)
    if not re.fullmatch(r"\+?[0-9]{7,20}", re.sub(r"[\s()-]", "", number)):
        raise FieldValueError(INVALID_PHONE)
    return number


def normalize_fapiao_numbers(typed_numbers: list[str]) -> list[str]:
    numbers = list(dict.fromkeys(filter(None, map(compact_code, typed_numbers))))
    for number in numbers:
        if not re.fullmatch(r"[0-9]{8}|[0-9]{20}", number):
            raise FieldValueError(INVALID_FAPIAO_NUMBER.interpolate(number=number))
    return numbers


class MailingAddressForm(RequestSchema):
    recipient: Name
    phone: Annotated[Name, AfterValidator(normalize_phone)]
    address: Name


class BillingSettingsForm(RequestSchema):
    settlement_day: int = Field(ge=1, le=28, strict=True)
    legal_name: ShortText
    credit_code: Annotated[ShortText, AfterValidator(normalize_credit_code)]
    mailing_address: MailingAddressForm | None


class BillingSettings(ResponseSchema):
    settlement_day: int
    legal_name: str
    credit_code: str
    mailing_address: MailingAddress | None
    time_zone: str
    next_settlement_date: date


class InvoiceIssueForm(RequestSchema):
    fapiao_numbers: Annotated[
        list[ShortText], Field(max_length=50), AfterValidator(normalize_fapiao_numbers)
    ] = Field(default_factory=list)


class BillStatus(StrEnum):
    PREVIEW = "preview"
    # Closed, with an invoice that is not yet marked issued.
    PENDING = "pending"
    ISSUED = "issued"


class BillSummary(ResponseSchema):
    month: str
    title: LocalizedText
    status: BillStatus
    total_fen: int
    line_count: int
    order_count: int
    # The local date on which the month closed or, for a preview, is due to close.
    settlement_date: date
    invoice_number: str | None


class Subtotal(ResponseSchema):
    name: LocalizedText
    amount_fen: int
    line_count: int


class TravelTypeSubtotal(Subtotal):
    travel_type: TravelType


class CostCentreSubtotal(Subtotal):
    cost_centre_id: UUID | None


class LegalEntitySubtotal(Subtotal):
    legal_entity_id: UUID | None
    credit_code: str


class CategorySubtotal(Subtotal):
    category: LineCategory


class Reconciliation(ResponseSchema):
    """The bill's total equals both the sum of `categories` and
    `ledger_spend_fen + posted_earlier_fen - billed_later_fen`.
    """

    categories: list[CategorySubtotal]
    # The ledger's sum for the month by posting date, which is the spend that reports show.
    ledger_spend_fen: int
    # Entries on this bill that were posted in an earlier month and missed its bill.
    posted_earlier_fen: int
    # Entries posted in this month that missed this bill.
    billed_later_fen: int


class BillDetail(BillSummary):
    buyer: Buyer
    issued_at: datetime | None
    fapiao_numbers: list[str]
    by_travel_type: list[TravelTypeSubtotal]
    by_cost_centre: list[CostCentreSubtotal]
    # Empty if no line has a legal entity.
    by_legal_entity: list[LegalEntitySubtotal]
    reconciliation: Reconciliation
    can_download: bool
    can_mark_issued: bool


class BillLineView(ResponseSchema):
    id: UUID
    kind: EntryKind
    category: LineCategory
    amount_fen: int
    # Carries the UTC offset of the company's time zone.
    posted_at: datetime
    order_id: UUID
    order_reference: str
    order_title: LocalizedText
    travel_type: TravelType
    traveller_name: str
    department: str
    legal_entity_name: str | None
    cost_centre_name: str | None
    trip_purpose: str | None
    # The input VAT in `amount_fen`, calculated from the price.
    estimated_tax_fen: int
    supplier_name: LocalizedText | None
    # The supplier's confirmation number.
    ticket_number: str | None
    employee_number: str | None
    cost_centre_code: str | None
