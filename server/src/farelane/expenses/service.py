"""What a claimant does with a claim."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind
from farelane.approvals.queries import find_latest_progress
from farelane.approvals.schemas import ApprovalProgress
from farelane.approvals.service import open_approval, withdraw_approvals
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.codes import generate_code
from farelane.core.errors import ForbiddenError, InvalidFieldError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.detail import build_claim_detail, get_claim_detail
from farelane.expenses.duplicates import (
    list_document_uses,
    lock_invoice_numbers,
    mark_duplicates,
    require_unclaimed,
)
from farelane.expenses.errors import ClaimNotEditableError, ClaimNotPendingError, EmptyClaimError
from farelane.expenses.input_vat import set_input_vat
from farelane.expenses.item_checks import flag_items
from farelane.expenses.items import build_items, check_completeness
from farelane.expenses.lines import build_order_lines, delete_lines
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimFlag, ClaimItem, ClaimStatus
from farelane.expenses.per_diem import build_per_diem_items
from farelane.expenses.queries import get_visible_claim
from farelane.expenses.schemas import ClaimDetail, ClaimForm
from farelane.expenses.webhooks import enqueue_claim_event
from farelane.notifications.models import TargetType
from farelane.notifications.service import mark_actions_read
from farelane.policies.queries import get_user_policy
from farelane.runtime import Runtime
from farelane.travel.trips.models import Trip
from farelane.travel.trips.queries import build_own_trip_filter

REFERENCE_LENGTH = 10
UNKNOWN_TRIP = LocalizedText(en="Choose one of your own trips.", zh="请选择你本人的行程。")


async def get_own_trip(session: AsyncSession, *, user: User, trip_id: UUID) -> Trip:
    trip = await session.scalar(select(Trip).where(Trip.id == trip_id, build_own_trip_filter(user)))
    if trip is None:
        raise InvalidFieldError("trip_id", UNKNOWN_TRIP)
    return trip


async def lock_own_claim(session: AsyncSession, *, user: User, claim_id: UUID) -> Claim:
    await lock_user(session, user.id)
    claim = await get_visible_claim(session, viewer=user, claim_id=claim_id)
    if claim.user_id != user.id:
        raise ForbiddenError
    return claim


async def lock_editable_claim(session: AsyncSession, *, user: User, claim_id: UUID) -> Claim:
    claim = await lock_own_claim(session, user=user, claim_id=claim_id)
    if claim.status not in EDITABLE_STATUSES:
        raise ClaimNotEditableError
    return claim


def reset_to_draft(claim: Claim) -> None:
    claim.status = ClaimStatus.DRAFT
    claim.submitted_net_cost_fen = None
    claim.submitted_at = None


def initialize_claim(user: User, now: datetime) -> Claim:
    reference = generate_code(REFERENCE_LENGTH)
    return Claim(company_id=user.company_id, user_id=user.id, reference=reference, created_at=now)


async def create_claim(
    session: AsyncSession, runtime: Runtime, *, user: User, form: ClaimForm, idempotency: IdempotentRequest
) -> ClaimDetail:
    now = runtime.get_now()
    claim = initialize_claim(user, now)
    previous_id = await reserve_idempotency_key(
        session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=claim.id, now=now
    )
    if previous_id:
        return await get_claim_detail(session, viewer=user, claim_id=previous_id)
    approval = await save_claim(
        session, runtime, claim, claimant=await lock_user(session, user.id), form=form
    )
    progress = ApprovalProgress.model_validate(approval) if approval else None
    return await build_claim_detail(session, claim, progress, viewer=user)


async def update_claim(
    session: AsyncSession, runtime: Runtime, *, user: User, claim_id: UUID, form: ClaimForm
) -> ClaimDetail:
    claim = await lock_editable_claim(session, user=user, claim_id=claim_id)
    await delete_lines(session, claim)
    await session.refresh(claim, ["items"])
    await save_claim(session, runtime, claim, claimant=claim.claimant, form=form)
    if not form.is_draft:
        await mark_actions_read(session, TargetType.CLAIM, [claim_id])
    progress = await find_latest_progress(session, Approval.claim_id, claim_id)
    return await build_claim_detail(session, claim, progress, viewer=user)


async def build_claim_items(
    session: AsyncSession, runtime: Runtime, claim: Claim, form: ClaimForm
) -> list[ClaimItem]:
    if not form.items and not form.per_diem_dates:
        return []
    now = runtime.get_now()
    rules = await get_user_policy(session, claim.claimant)
    items = await build_items(session, claim, form.items, rules, locks_files=not form.is_draft)
    if not form.is_draft:
        check_completeness(items, now)
        await lock_invoice_numbers(session, claim.company_id, items)
    uses = await list_document_uses(session, claim.company_id, items)
    if not form.is_draft:
        require_unclaimed(items, uses, claimant_id=claim.user_id)
    await flag_items(session, items, claimant=claim.claimant, trip=claim.trip, settings=runtime.settings)
    set_input_vat(items)
    items += await build_per_diem_items(
        session, claim, form.per_diem_dates, rules=rules, first_index=len(items), now=now
    )
    mark_duplicates(items, uses)
    return items


async def save_claim(
    session: AsyncSession, runtime: Runtime, claim: Claim, *, claimant: User, form: ClaimForm
) -> Approval | None:
    """Return the approval that a submission opens. The caller holds the claimant's lock."""
    claim.trip = await get_own_trip(session, user=claimant, trip_id=form.trip_id) if form.trip_id else None
    claim.trip_id, claim.trip_purpose = form.trip_id, claim.trip.purpose if claim.trip else None
    claim.claimant, claim.claimant_name, claim.payer_name = claimant, claimant.name, None
    order_lines = await build_order_lines(session, claim, form.order_ids)
    items = await build_claim_items(session, runtime, claim, form)
    reset_to_draft(claim)
    claim.purpose = form.purpose
    claim.has_orders = bool(order_lines)
    claim.net_cost_fen = sum(line.saved_net_cost_fen for line in order_lines)
    claim.items = items
    claim.reimbursable_fen = sum(item.amount_fen for item in items)
    claim.flags = [flag for flag in ClaimFlag if any(flag in item.flags for item in items)]
    session.add_all([claim, *order_lines, *items])
    publish_topic(session, Topic.EXPENSES, [claimant.id])
    return None if form.is_draft else await submit_claim(session, claim, now=runtime.get_now())


async def submit_claim(session: AsyncSession, claim: Claim, *, now: datetime) -> Approval:
    claim.status = ClaimStatus.SUBMITTED
    claim.submitted_net_cost_fen = claim.net_cost_fen
    claim.submitted_at = now
    if claim.return_note:
        claim.return_note = claim.return_note.model_copy(update={"is_resubmitted": True})
    if claim.total_fen <= 0:
        raise EmptyClaimError
    approval = Approval(
        company_id=claim.company_id,
        kind=ApprovalKind.CLAIM,
        requester_id=claim.user_id,
        excluded_user_ids=[claim.user_id],
        claim_id=claim.id,
        title=claim.title,
        amount_fen=claim.total_fen,
        claim_flags=list(claim.flags),
        created_at=now,
    )
    await enqueue_claim_event(session, claim, ClaimStatus.SUBMITTED, now=now)
    # Routing reads none of the pending rows, which one flush can then write together.
    with session.no_autoflush:
        await open_approval(session, approval, requester=claim.claimant, now=now)
    return approval


async def withdraw_claim(session: AsyncSession, *, user: User, claim_id: UUID, now: datetime) -> None:
    claim = await lock_own_claim(session, user=user, claim_id=claim_id)
    if claim.status is not ClaimStatus.SUBMITTED:
        raise ClaimNotPendingError
    await withdraw_approvals(session, Approval.claim_id == claim_id, requester=claim.claimant, now=now)
    reset_to_draft(claim)
    publish_topic(session, Topic.EXPENSES, [user.id])


async def delete_claim(session: AsyncSession, *, user: User, claim_id: UUID) -> None:
    claim = await lock_editable_claim(session, user=user, claim_id=claim_id)
    await delete_lines(session, claim)
    # Past decisions stay in their deciders' history.
    await session.execute(update(Approval).where(Approval.claim_id == claim_id).values(claim_id=None))
    await session.delete(claim)
    await mark_actions_read(session, TargetType.CLAIM, [claim_id])
    publish_topic(session, Topic.EXPENSES, [user.id])
