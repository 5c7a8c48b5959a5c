"""Keeps a file or an invoice number in at most one submitted, approved or paid claim of a company."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Row, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.expenses.errors import ReceiptAlreadyClaimedError, ReceiptClaimedByColleagueError
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimItem, Receipt

SELECT_HOLDERS = (
    select(Claim.user_id, Claim.reference)
    .join_from(ClaimItem, Claim, Claim.id == ClaimItem.claim_id)
    .where(Claim.status.not_in(EDITABLE_STATUSES))
)
SELECT_FILE_HOLDERS = SELECT_HOLDERS.add_columns(Receipt.upload_hash).join(ClaimItem.receipt)
SELECT_INVOICE_HOLDERS = SELECT_HOLDERS.add_columns(ClaimItem.invoice_number)


class Holder(NamedTuple):
    user_id: UUID
    reference: str


async def find_holding_claims(
    session: AsyncSession, company_id: UUID, items: list[ClaimItem]
) -> list[Holder | None]:
    """Return, for each of `items`, a claim that already holds its file or its invoice number."""
    rows: list[Row[UUID, str, str | None]] = []
    if hashes := [item.receipt.upload_hash for item in items if item.receipt]:
        rows += await session.execute(
            SELECT_FILE_HOLDERS.where(Receipt.company_id == company_id, Receipt.upload_hash.in_(hashes))
        )
    if numbers := [item.invoice_number for item in items if item.invoice_number]:
        rows += await session.execute(
            SELECT_INVOICE_HOLDERS.where(
                ClaimItem.company_id == company_id, ClaimItem.invoice_number.in_(numbers)
            )
        )
    holders = {key: Holder(user_id, reference) for user_id, reference, key in rows}
    return [next((holders[key] for key in item.document_keys if key in holders), None) for item in items]


async def reserve_documents(session: AsyncSession, claim: Claim, items: list[ClaimItem]) -> None:
    """The claimant's lock does not exclude a colleague, so each key is locked too, in sorted order."""
    keys = sorted({f"{claim.company_id}:{key}" for item in items for key in item.document_keys})
    if not keys:
        return
    key = func.unnest(literal(keys, ARRAY(Text))).column_valued()
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
    for item, holder in zip(items, await find_holding_claims(session, claim.company_id, items), strict=True):
        if holder:
            is_own = holder.user_id == claim.user_id
            error = (
                ReceiptAlreadyClaimedError(reference=holder.reference)
                if is_own
                else ReceiptClaimedByColleagueError()
            )
            error.field = f"items.{item.line_index}.receipt_id"
            raise error
