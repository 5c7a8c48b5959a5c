"""What a claimant does with a claim."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind
from farelane.approvals.service import open_approval, withdraw_approvals
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.codes import generate_code
from farelane.core.errors import ForbiddenError, InvalidFieldError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.errors import ClaimNotEditableError, ClaimNotPendingError, EmptyClaimError
from farelane.expenses.lines import build_items, build_order_lines, delete_lines
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimStatus
from farelane.expenses.queries import get_visible_claim
from farelane.expenses.schemas import ClaimForm
from farelane.expenses.webhooks import enqueue_claim_event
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


async def create_claim(
    session: AsyncSession, *, user: User, form: ClaimForm, idempotency: IdempotentRequest, now: datetime
) -> UUID:
    claim = Claim(
        company_id=user.company_id, user_id=user.id, reference=generate_code(REFERENCE_LENGTH), created_at=now
    )
    previous_id = await reserve_idempotency_key(
        session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=claim.id, now=now
    )
    if previous_id:
        return previous_id
    await save_claim(session, claim, claimant=await lock_user(session, user.id), form=form, now=now)
    return claim.id


async def update_claim(
    session: AsyncSession, *, user: User, claim_id: UUID, form: ClaimForm, now: datetime
) -> None:
    claim = await lock_editable_claim(session, user=user, claim_id=claim_id)
    await delete_lines(session, claim, now=now)
    await save_claim(session, claim, claimant=claim.claimant, form=form, now=now)


async def save_claim(
    session: AsyncSession, claim: Claim, *, claimant: User, form: ClaimForm, now: datetime
) -> None:
    trip = await get_own_trip(session, user=claimant, trip_id=form.trip_id) if form.trip_id else None
    order_lines = await build_order_lines(session, claim, form.order_ids)
    items = await build_items(session, claim, claimant=claimant, form=form, trip=trip, now=now)
    reset_to_draft(claim)
    claim.purpose = form.purpose
    claim.trip_id = form.trip_id
    claim.reimbursable_fen = sum(item.amount_fen for item in form.items)
    claim.claimant = claimant
    claim.trip = trip
    session.add_all([claim, *order_lines, *items])
    if not form.is_draft:
        await submit_claim(
            session, claim, net_cost_fen=sum(line.saved_net_cost_fen for line in order_lines), now=now
        )
    publish_topic(session, Topic.EXPENSES, [claimant.id])


async def submit_claim(session: AsyncSession, claim: Claim, *, net_cost_fen: int, now: datetime) -> None:
    claim.status = ClaimStatus.SUBMITTED
    claim.submitted_net_cost_fen = net_cost_fen
    claim.submitted_at = now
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
        created_at=now,
    )
    await enqueue_claim_event(session, claim, ClaimStatus.SUBMITTED, now=now)
    await open_approval(session, approval, requester=claim.claimant, now=now)


async def withdraw_claim(session: AsyncSession, *, user: User, claim_id: UUID, now: datetime) -> None:
    claim = await lock_own_claim(session, user=user, claim_id=claim_id)
    if claim.status is not ClaimStatus.SUBMITTED:
        raise ClaimNotPendingError
    await withdraw_approvals(session, Approval.claim_id == claim_id, requester=claim.claimant, now=now)
    reset_to_draft(claim)
    publish_topic(session, Topic.EXPENSES, [user.id])


async def delete_claim(session: AsyncSession, *, user: User, claim_id: UUID, now: datetime) -> None:
    claim = await lock_editable_claim(session, user=user, claim_id=claim_id)
    await delete_lines(session, claim, now=now)
    # Past decisions stay in their deciders' history.
    await session.execute(update(Approval).where(Approval.claim_id == claim_id).values(claim_id=None))
    await session.delete(claim)
    publish_topic(session, Topic.EXPENSES, [user.id])
