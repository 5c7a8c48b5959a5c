"""A user's receipts that are in no claim."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.models import Claim, ClaimItem, Receipt
from farelane.expenses.receipts.errors import ReceiptInClaimError
from farelane.expenses.receipts.schemas import InboxReceipt, ReceiptView
from farelane.expenses.receipts.suggestions import suggest_item


def select_inbox_receipts(user: User) -> Select[Receipt]:
    is_claimed = exists().where(ClaimItem.receipt_id == Receipt.id)
    return select(Receipt).where(Receipt.user_id == user.id, ~is_claimed)


def build_inbox_receipt(receipt: Receipt) -> InboxReceipt:
    suggestion = suggest_item(receipt.invoice) if receipt.invoice else None
    return InboxReceipt(**dict(ReceiptView.model_validate(receipt)), suggestion=suggestion)


async def delete_receipt(session: AsyncSession, *, user: User, receipt_id: UUID) -> None:
    await lock_user(session, user.id)
    receipt = require_found(
        await session.scalar(select(Receipt).where(Receipt.id == receipt_id, Receipt.user_id == user.id))
    )
    references = select(Claim.reference).join(ClaimItem, ClaimItem.claim_id == Claim.id)
    if reference := await session.scalar(references.where(ClaimItem.receipt_id == receipt_id).limit(1)):
        raise ReceiptInClaimError(reference=reference)
    await session.delete(receipt)
    publish_topic(session, Topic.EXPENSES, [user.id])
