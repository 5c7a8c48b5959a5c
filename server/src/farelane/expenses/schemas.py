import re
import unicodedata
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from farelane.approvals.schemas import ApprovalProgress
from farelane.cities.catalog import CityId
from farelane.cities.schemas import CitySummary
from farelane.companies.schemas import Person
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.pagination import Page
from farelane.core.schemas import CalendarDate, Message, RequestSchema, ResponseSchema, ShortText
from farelane.expenses.models import (
    ClaimFlag,
    ClaimStatus,
    ExpenseCategory,
    ForeignAmount,
    Mileage,
    PerDiem,
    ReturnNote,
)
from farelane.expenses.options.currencies import CurrencyCode
from farelane.expenses.options.schemas import CompanyCategoryView
from farelane.expenses.receipts.schemas import ReceiptView
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.schemas import TripReference

MAX_LINE_COUNT = 200
MAX_ITEM_FEN = 1_000_000_00
MAX_DISTANCE_KM = 5000
MAX_PER_DIEM_DAY_COUNT = 366
TOO_MANY_LINES = LocalizedText(
    en="A claim can have at most {count} orders and receipts.", zh="一张报销单最多 {count} 条订单和票据。"
)
ITEM_AMOUNT_OUT_OF_RANGE = LocalizedText(
    en="Enter an amount from ¥0.01 to {maximum}.", zh="请输入 ¥0.01 至 {maximum} 之间的金额。"
).interpolate(maximum=format_fen(MAX_ITEM_FEN))
DISTANCE_OUT_OF_RANGE = LocalizedText(
    en="Enter a distance above 0 and up to {maximum} km.", zh="请输入大于 0 且不超过 {maximum} 公里的里程。"
).interpolate(maximum=MAX_DISTANCE_KM)
PER_DIEM_ITEM = LocalizedText(en="Choose per diem by its dates.", zh="出差补贴请按日期选择。")


def validate_item_amount(amount_fen: int) -> int:
    if not 0 < amount_fen <= MAX_ITEM_FEN:
        raise FieldValueError(ITEM_AMOUNT_OUT_OF_RANGE)
    return amount_fen


def validate_distance(distance_metres: int) -> int:
    if not 0 < distance_metres <= MAX_DISTANCE_KM * 1000:
        raise FieldValueError(DISTANCE_OUT_OF_RANGE)
    return distance_metres


def validate_item_category(category: ExpenseCategory) -> ExpenseCategory:
    if category is ExpenseCategory.PER_DIEM:
        raise FieldValueError(PER_DIEM_ITEM)
    return category


def normalize_invoice_number(value: str | None) -> str | None:
    """Remove width, case, spaces and punctuation, so that one invoice has one spelling."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", value or "")).upper() or None


class ForeignAmountForm(RequestSchema):
    currency: CurrencyCode
    # In units of the currency's last decimal, such as cents or yen.
    amount_minor: int = Field(ge=1, le=10**13, strict=True)


class ClaimItemForm(RequestSchema):
    expense_date: CalendarDate
    category: Annotated[ExpenseCategory, AfterValidator(validate_item_category)]
    # Ignored unless `category` is `other`.
    company_category_id: UUID | None = None
    # Required on submission, except for mileage. With `foreign_amount` it is the amount on the card
    # statement, and omitting it selects the company's rate.
    amount_fen: Annotated[int, Field(strict=True), AfterValidator(validate_item_amount)] | None = None
    foreign_amount: ForeignAmountForm | None = None
    distance_metres: Annotated[int, Field(strict=True), AfterValidator(validate_distance)] | None = None
    # The nights of a hotel stay or the diners of a meal.
    unit_count: int = Field(default=1, ge=1, le=366, strict=True)
    # The city of a hotel or the destination of a flight, which selects its cap.
    city_id: CityId | None = None
    description: ShortText = ""
    # A number that was read from the receipt replaces it.
    invoice_number: Annotated[
        Annotated[str, Field(max_length=50)] | None, AfterValidator(normalize_invoice_number)
    ] = None
    # Required on submission, except for mileage.
    receipt_id: UUID | None = None

    @field_validator("company_category_id")
    @classmethod
    def ignore_unless_other(cls, category_id: UUID | None, info: ValidationInfo) -> UUID | None:
        return category_id if info.data.get("category") is ExpenseCategory.OTHER else None


class ClaimPreviewForm(RequestSchema):
    trip_id: UUID | None = None
    items: list[ClaimItemForm] = Field(max_length=MAX_LINE_COUNT)


class ClaimForm(RequestSchema):
    purpose: ShortText = ""
    trip_id: UUID | None = None
    order_ids: list[UUID] = Field(max_length=MAX_LINE_COUNT)
    items: list[ClaimItemForm] = Field(max_length=MAX_LINE_COUNT)
    # Days of `trip_id`.
    per_diem_dates: list[CalendarDate] = Field(default=[], max_length=MAX_PER_DIEM_DAY_COUNT)
    # False submits the claim for approval.
    is_draft: bool

    @field_validator("items")
    @classmethod
    def validate_line_count(cls, items: list[ClaimItemForm], info: ValidationInfo) -> list[ClaimItemForm]:
        if len(items) + len(info.data.get("order_ids", [])) > MAX_LINE_COUNT:
            raise FieldValueError(TOO_MANY_LINES.interpolate(count=MAX_LINE_COUNT))
        return items


class ClaimReturnForm(RequestSchema):
    comment: Annotated[Message, Field(min_length=1)]


class ClaimPaymentForm(RequestSchema):
    # For example, the number of the bank transfer.
    payment_reference: ShortText = ""


class PerDiemDay(ResponseSchema):
    expense_date: date
    city: CitySummary
    per_diem: PerDiem
    amount_fen: int
    # The claimant's other claim that has this day.
    claim_reference: str | None


class ItemAssessment(ResponseSchema):
    # Zero in a draft's item that lacks an amount or a rate.
    amount_fen: int
    foreign_amount: ForeignAmount | None
    mileage: Mileage | None
    cap_fen: int | None
    # The amount above `cap_fen`, or zero.
    excess_fen: int
    flags: list[ClaimFlag]


class ClaimPreview(ResponseSchema):
    items: list[ItemAssessment]


class ClaimItemView(ItemAssessment):
    id: UUID
    expense_date: date
    category: ExpenseCategory
    company_category: CompanyCategoryView | None
    per_diem: PerDiem | None
    # The deductible input VAT in `amount_fen`.
    tax_fen: int
    unit_count: int
    city_id: str | None
    description: str
    invoice_number: str | None
    receipt: ReceiptView | None
    is_duplicate_file: bool
    is_duplicate_invoice: bool
    # Another claim with the same file or invoice number, if the viewer may open one.
    duplicate_claim_id: UUID | None = None


class ClaimOrderView(ResponseSchema):
    order: OrderView
    amount_fen: int
    # The change in net cost since submission. Negative after a refund.
    adjustment_fen: int


class ClaimSummary(ResponseSchema):
    id: UUID
    reference: str
    title: LocalizedText
    status: ClaimStatus
    total_fen: int
    company_paid_fen: int
    reimbursable_fen: int
    return_note: ReturnNote | None
    submitted_at: datetime | None
    created_at: datetime


class ClaimView(ClaimSummary):
    claimant: Person
    trip: TripReference | None
    adjustment_fen: int
    adjusted_total_fen: int
    flags: list[ClaimFlag]
    payer: Person | None
    payment_reference: str
    paid_at: datetime | None


class PayableClaimView(ClaimView):
    can_record_payment: bool


class ClaimDetail(PayableClaimView):
    purpose: str
    orders: list[ClaimOrderView]
    items: list[ClaimItemView]
    over_cap_count: int
    duplicate_count: int
    approval: ApprovalProgress | None
    # Also whether it can be deleted.
    can_edit: bool
    can_withdraw: bool
    can_return: bool
    payment_batch_id: UUID | None


class PayoutView(PayableClaimView):
    # The bank and the last four digits. None if the claimant has entered no account.
    account_label: str | None
    # No batch has paid to the account since it was changed.
    is_account_changed: bool


class PayoutQueue(Page[PayoutView]):
    # Both cover all pages.
    claim_count: int
    reimbursable_fen: int
