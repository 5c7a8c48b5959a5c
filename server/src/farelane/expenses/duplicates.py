"""Keeps a file or an invoice number in at most one submitted, approved or paid claim of a company."""

from collections import Counter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.expenses.errors import ReceiptAlreadyClaimedError, ReceiptClaimedByColleagueError
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimItem, ClaimStatus, Receipt

SELECT_USES = select(Claim.user_id, Claim.reference, Claim.status).join_from(
    ClaimItem, Claim, Claim.id == ClaimItem.claim_id
)
SELECT_FILE_USES = SELECT_USES.add_columns(Receipt.upload_hash).join(ClaimItem.receipt)
SELECT_INVOICE_USES = SELECT_USES.add_columns(ClaimItem.invoice_number)


class DocumentUse(NamedTuple):
    """The claim of a stored item that has `key` among its `document_keys`."""

    user_id: UUID
    reference: str
    status: ClaimStatus
    key: str


def build_document_lock(company_id: UUID, key: SQLColumnExpression[str]) -> ColumnElement[None]:
    """The claimant's lock does not exclude a colleague. Lock files, then invoice numbers, each sorted."""
    return func.pg_advisory_xact_lock(func.hashtextextended(literal(f"{company_id}:") + key, 0))


async def lock_invoice_numbers(session: AsyncSession, company_id: UUID, items: list[ClaimItem]) -> None:
    if numbers := sorted({item.invoice_number for item in items if item.invoice_number}):
        number = func.unnest(literal(numbers, ARRAY(Text)), type_=Text).column_valued()
        await session.execute(select(build_document_lock(company_id, number)))


async def list_document_uses(
    session: AsyncSession, company_id: UUID, items: list[ClaimItem]
) -> list[DocumentUse]:
    statements = []
    if hashes := [item.receipt.upload_hash for item in items if item.receipt]:
        statements.append(
            SELECT_FILE_USES.where(Receipt.company_id == company_id, Receipt.upload_hash.in_(hashes))
        )
    if numbers := [item.invoice_number for item in items if item.invoice_number]:
        statements.append(
            SELECT_INVOICE_USES.where(
                ClaimItem.company_id == company_id, ClaimItem.invoice_number.in_(numbers)
            )
        )
    return [DocumentUse(*row) for statement in statements for row in await session.execute(statement)]


def find_holder(item: ClaimItem, uses: list[DocumentUse]) -> DocumentUse | None:
    """Return a use that keeps `item` from being submitted."""
    keys = item.document_keys
    return next((use for use in uses if use.key in keys and use.status not in EDITABLE_STATUSES), None)


def require_unclaimed(items: list[ClaimItem], uses: list[DocumentUse], *, claimant_id: UUID) -> None:
    for item in items:
        if holder := find_holder(item, uses):
            error = (
                ReceiptAlreadyClaimedError(reference=holder.reference)
                if holder.user_id == claimant_id
                else ReceiptClaimedByColleagueError()
            )
            error.field = f"items.{item.line_index}.receipt_id"
            raise error


def mark_duplicates(items: list[ClaimItem], uses: list[DocumentUse]) -> None:
    key_counts = Counter[str | None](use.key for use in uses)
    key_counts.update(key for item in items for key in item.document_keys)
    for item in items:
        item.is_duplicate_file = item.receipt is not None and key_counts[item.receipt.upload_hash] > 1
        item.is_duplicate_invoice = key_counts[item.invoice_number] > 1
