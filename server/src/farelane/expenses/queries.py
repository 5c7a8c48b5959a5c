from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.approvals.models import Approval
from farelane.approvals.queries import build_assigned_filter
from farelane.companies.access import (
    build_visibility_filter,
    list_finance_staff,
)
from farelane.companies.models import User
from farelane.companies.permissions import Permission, build_audience_id, has_permission
from farelane.core.errors import require_found
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.errors import ClaimInBatchError
from farelane.expenses.models import Claim, ClaimOrder, ClaimStatus
from farelane.travel.orders.models import ORDER_NET_COST_FEN, Order
from farelane.travel.orders.queries import select_orders


def select_claims() -> Select[Claim]:
    """Select the models with what their notifications and webhooks read."""
    return (
        select(Claim)
        .options(joinedload(Claim.claimant), joinedload(Claim.trip))
        .execution_options(populate_existing=True)
    )


def build_shared_claim_filter(viewer: User) -> ColumnElement[bool]:
    """A draft is private to its claimant."""
    return or_(Claim.user_id == viewer.id, Claim.status != ClaimStatus.DRAFT)


def build_claim_visibility_filter(viewer: User) -> ColumnElement[bool]:
    return and_(
        build_visibility_filter(viewer, company_id=Claim.company_id, user_id=Claim.user_id)
        | build_assigned_filter(viewer, Approval.claim_id == Claim.id),
        build_shared_claim_filter(viewer),
    )


async def get_visible_claim(session: AsyncSession, *, viewer: User, claim_id: UUID) -> Claim:
    statement = select_claims().where(Claim.id == claim_id, build_claim_visibility_filter(viewer))
    return require_found(await session.scalar(statement))


async def lock_unbatched_claim(session: AsyncSession, claim_id: UUID) -> Claim:
    """Take it after the claimant's lock. Batches and voucher exports lock only the claims' rows."""
    statement = select_claims().where(Claim.id == claim_id).with_for_update(of=Claim, key_share=True)
    claim = require_found(await session.scalar(statement))
    if claim.payment_batch_id and claim.status is ClaimStatus.APPROVED:
        raise ClaimInBatchError
    return claim


def get_cost_centre_id(claim: Claim) -> UUID | None:
    """`claim` must have been loaded by `select_claims`."""
    return (claim.trip.cost_centre_id if claim.trip else None) or claim.claimant.cost_centre_id


def build_confirmed_order_filter(user_id: UUID) -> ColumnElement[bool]:
    return and_(Order.user_id == user_id, Order.confirmed_at.is_not(None))


def select_claimable_orders(user: User, trip_id: UUID | None) -> Select[Order]:
    is_claimed = select(ClaimOrder.order_id).where(ClaimOrder.order_id == Order.id).exists()
    statement = select_orders().where(
        build_confirmed_order_filter(user.id), ~is_claimed, ORDER_NET_COST_FEN != 0
    )
    return statement.where(Order.trip_id == trip_id) if trip_id else statement


def filter_payers(staff: list[User], claimant_id: UUID) -> list[User]:
    """Return the `staff` who may record the payment: the claimant only if there is no other."""
    return [user for user in staff if user.id != claimant_id] or staff


def is_payer(viewer: User, staff: list[User], claimant_id: UUID) -> bool:
    return any(payer.id == viewer.id for payer in filter_payers(staff, claimant_id))


async def can_record_payment(session: AsyncSession, viewer: User, claim: Claim) -> bool:
    if not has_permission(viewer, Permission.MANAGE_FINANCE) or claim.status is not ClaimStatus.APPROVED:
        return False
    return is_payer(viewer, await list_finance_staff(session, viewer.company_id), claim.user_id)


def publish_expenses(session: AsyncSession, company_id: UUID, *user_ids: UUID) -> None:
    """Tell the company's finance staff and `user_ids` to refetch their claims."""
    staff_id = build_audience_id(company_id, Permission.MANAGE_FINANCE)
    publish_topic(session, Topic.EXPENSES, [staff_id, *user_ids])
