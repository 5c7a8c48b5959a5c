"""Prepares a traveller's claim when their trip has ended."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.cities.catalog import get_local_date
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.expenses.models import Claim, ExpenseCategory, Receipt, TripDraftCheck
from farelane.expenses.per_diem import list_per_diem_days
from farelane.expenses.queries import select_claimable_orders
from farelane.expenses.receipts.inbox import select_inbox_receipts
from farelane.expenses.receipts.suggestions import suggest_item
from farelane.expenses.schemas import MAX_ITEM_FEN, MAX_LINE_COUNT, ClaimForm, ClaimItemForm
from farelane.expenses.service import initialize_claim, save_claim
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.policies.queries import get_user_policy
from farelane.runtime import Runtime
from farelane.travel.trips.models import Trip

READY_TITLE = LocalizedText(en="Your expense claim is ready", zh="你的报销单已生成")
READY_BODY = LocalizedText(en="{purpose} · Check it and submit it.", zh="{purpose} · 请核对后提交。")


def build_receipt_form(receipt: Receipt, trip: Trip) -> ClaimItemForm | None:
    """Return None unless the receipt is of the trip's dates. Without an invoice, its upload date counts."""
    suggestion = suggest_item(receipt.invoice) if receipt.invoice else None
    day = (suggestion and suggestion.expense_date) or get_local_date(trip.origin_city_id, receipt.created_at)
    if not trip.start_date <= day <= trip.end_date:
        return None
    if suggestion is None:
        return ClaimItemForm(expense_date=day, category=ExpenseCategory.OTHER, receipt_id=receipt.id)
    return ClaimItemForm(
        expense_date=day,
        category=suggestion.category,
        amount_fen=suggestion.amount_fen if (suggestion.amount_fen or 0) <= MAX_ITEM_FEN else None,
        unit_count=suggestion.unit_count,
        description=suggestion.description,
        receipt_id=receipt.id,
    )


async def build_draft_form(session: AsyncSession, *, user: User, trip: Trip, now: datetime) -> ClaimForm:
    orders = await session.scalars(select_claimable_orders(user, trip.id).limit(MAX_LINE_COUNT))
    order_ids = [order.id for order in orders]
    receipts = await session.scalars(select_inbox_receipts(user).order_by(Receipt.id))
    # An invoice that was added in two formats is claimed once.
    forms = {
        receipt.invoice.full_number if receipt.invoice else receipt.id: form
        for receipt in receipts
        if (form := build_receipt_form(receipt, trip))
    }
    rules = await get_user_policy(session, user)
    days = await list_per_diem_days(session, user_id=user.id, trip=trip, rules=rules, claim_id=None, now=now)
    return ClaimForm(
        trip_id=trip.id,
        order_ids=order_ids,
        items=sorted(forms.values(), key=lambda form: form.expense_date)[: MAX_LINE_COUNT - len(order_ids)],
        per_diem_dates=[day.expense_date for day in days if day.amount_fen > 0 and not day.claim_reference],
        is_draft=True,
    )


async def draft_trip_claim(session: AsyncSession, runtime: Runtime, *, trip: Trip, user_id: UUID) -> None:
    """Runs once for each traveller, so a deleted draft stays deleted.

    There is no draft if nothing is owed, or if the traveller has started a claim for the trip.
    """
    now = runtime.get_now()
    user = await lock_user(session, user_id)
    check = insert(TripDraftCheck).values(trip_id=trip.id, user_id=user_id, company_id=user.company_id)
    if await session.scalar(check.on_conflict_do_nothing().returning(TripDraftCheck.trip_id)) is None:
        return
    if await session.scalar(select(exists().where(Claim.user_id == user_id, Claim.trip_id == trip.id))):
        return
    form = await build_draft_form(session, user=user, trip=trip, now=now)
    if not form.items and not form.per_diem_dates:
        return
    claim = initialize_claim(user, now)
    await save_claim(session, runtime, claim, claimant=user, form=form)
    content = NotificationContent(
        kind=NotificationKind.ACTION_REQUIRED,
        title=READY_TITLE,
        body=READY_BODY.interpolate(purpose=trip.purpose),
        target_type=TargetType.CLAIM,
        target_id=claim.id,
    )
    notify_users(session, [user], content, now=now)
