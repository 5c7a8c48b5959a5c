import re
import unicodedata
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from farelane.accounting.models import VoucherSource
from farelane.billing.schemas import BillStatus
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.periods import MONTH_PATTERN
from farelane.core.schemas import RequestSchema, ResponseSchema, ShortText

INVALID_CODE = LocalizedText(
    en="Use up to 40 letters, digits, dots and hyphens.",
    zh="编码最多 40 位，只能包含字母、数字、点和连字符。",
)


def normalize_code(typed_code: str) -> str:
    code = unicodedata.normalize("NFKC", typed_code)
    if not re.fullmatch(r"[A-Za-z0-9._-]{0,40}", code):
        raise FieldValueError(INVALID_CODE)
    return code


class MappingSection(StrEnum):
    ACCOUNT = "account"
    COST_CENTRE = "cost_centre"
    CATEGORY = "category"
    BOOK = "book"


class MappingEntry(ResponseSchema):
    key: str
    section: MappingSection
    name: LocalizedText
    code: str
    is_custom: bool


class MappingEntryForm(RequestSchema):
    key: ShortText
    # Empty restores the default. For a VAT account, it books the tax as an expense instead.
    code: Annotated[ShortText, AfterValidator(normalize_code)]


class VoucherExportForm(RequestSchema):
    source: VoucherSource
    month: str = Field(pattern=MONTH_PATTERN)
    # None for the records without a legal entity.
    legal_entity_id: UUID | None = None


class VoucherExportView(ResponseSchema):
    id: UUID
    reference: str
    source: VoucherSource
    month: str
    entity_name: str
    voucher_count: int
    total_fen: int
    creator_name: str
    created_at: datetime
    voided_at: datetime | None


class PendingVouchers(ResponseSchema):
    """What the next export of this source and entity would book."""

    source: VoucherSource
    legal_entity_id: UUID | None
    entity_name: str
    record_count: int
    total_fen: int


class MonthEnd(ResponseSchema):
    month: str
    title: LocalizedText
    # None for the company's first month, and for the current month.
    previous_month: str | None
    next_month: str | None
    # None for a settled month that had no entries.
    bill_status: BillStatus | None
    bill_total_fen: int
    settlement_date: date
    # Submitted by the end of the month, and not yet decided.
    undecided_claim_count: int
    # Approved by the end of the month, and neither paid nor in a batch.
    unpaid_claim_count: int
    unpaid_fen: int
    flagged_claim_count: int
    # The open batches that hold a claim which was approved by the end of the month.
    open_batch_count: int
    pending_vouchers: list[PendingVouchers]
    exports: list[VoucherExportView]
    # The files in the archive, and the deductible tax of the month's approved claims.
    receipt_count: int
    claim_tax_fen: int
