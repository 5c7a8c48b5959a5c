"""Keeps a file or an invoice number in at most one submitted, approved or paid claim of a company."""

from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.expenses.errors import ReceiptAlreadyClaimedError, ReceiptClaimedByColleagueError
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimItem, Receipt


async def find_holding_claims(
    session: AsyncSession, company_id: UUID, items: list[ClaimItem]
) -> list[Claim | None]:
    """Return, for each of `items`, a claim that already holds its file or its invoice number."""
    keys = [key for item in items for key in item.document_keys]
    if not keys:
        return [None] * len(items)
    matches = union_all(
        select(ClaimItem.claim_id, ClaimItem.invoice_number.label("key")).where(
            ClaimItem.company_id == company_id, ClaimItem.invoice_number.in_(keys)
        ),
        select(ClaimItem.claim_id, Receipt.upload_hash)
        .join(Receipt, Receipt.id == ClaimItem.receipt_id)
        .where(Receipt.company_id == company_id, Receipt.upload_hash.in_(keys)),
    ).subquery()
    rows = await session.execute(
        select(matches.c.key, Claim)
        .join_from(matches, Claim, Claim.id == matches.c.claim_id)
        .where(Claim.status.not_in(EDITABLE_STATUSES))
    )
    claims = dict(rows.all())
    return [next((claims[key] for key in item.document_keys if key in claims), None) for item in items]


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
