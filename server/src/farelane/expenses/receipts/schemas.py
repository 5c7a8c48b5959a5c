from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from farelane.core.schemas import ResponseSchema
from farelane.expenses.documents.document import ReceiptType
from farelane.expenses.documents.invoice import Invoice
from farelane.expenses.models import ExpenseCategory


class ReceiptVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ReceiptView(ResponseSchema):
    id: UUID
    content_type: ReceiptType
    byte_count: int
    width: int | None
    height: int | None
    page_count: int | None
    # Read from the file, and not verified with the tax platform. None if nothing was read.
    invoice: Invoice | None
    created_at: datetime


class ItemSuggestion(ResponseSchema):
    category: ExpenseCategory
    expense_date: date | None
    amount_fen: int | None
    unit_count: int
    description: str


class InboxReceipt(ReceiptView):
    # None without an invoice.
    suggestion: ItemSuggestion | None
