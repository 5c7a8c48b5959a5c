from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from farelane.companies.access import (
    Viewer,
    ViewerParameters,
    bind_viewer,
    build_visibility_filter,
    list_admins,
)
from farelane.companies.models import Role, User
from farelane.core.errors import require_found
from farelane.expenses.models import CLAIM_NET_COST_FEN, Claim, ClaimOrder, ClaimStatus
from farelane.travel.orders.models import ORDER_NET_COST_FEN, Order
from farelane.travel.orders.queries import ORDER_VIEW
from farelane.travel.orders.schemas import OrderView


@cache
def select_claims() -> Select[Claim]:
    """Select claims with everything that `ClaimView` reads."""
    return (
        select(Claim)
        .options(
            joinedload(Claim.claimant),
            joinedload(Claim.payer),
            joinedload(Claim.trip),
            with_expression(Claim.net_cost_fen, CLAIM_NET_COST_FEN),
        )
        .execution_options(populate_existing=True)
    )


def build_claim_visibility_filter(viewer: Viewer) -> ColumnElement[bool]:
    """A draft is private to its claimant."""
    return and_(
        build_visibility_filter(viewer, company_id=Claim.company_id, user_id=Claim.user_id),
        or_(Claim.user_id == viewer.id, Claim.status != ClaimStatus.DRAFT),
    )


@cache
def select_visible_claim(role: Role) -> Select[Claim]:
    is_visible = build_claim_visibility_filter(ViewerParameters(role))
    return select_claims().where(Claim.id == bindparam("claim_id"), is_visible)


async def find_visible_claim(session: AsyncSession, *, viewer: User, claim_id: UUID) -> Claim | None:
    return await session.scalar(select_visible_claim(viewer.role), bind_viewer(viewer, claim_id=claim_id))


async def get_visible_claim(session: AsyncSession, *, viewer: User, claim_id: UUID) -> Claim:
    return require_found(await find_visible_claim(session, viewer=viewer, claim_id=claim_id))


async def load_claim(session: AsyncSession, claim_id: UUID) -> Claim:
    return (await session.scalars(select_claims().where(Claim.id == claim_id))).one()


def build_confirmed_order_filter(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return and_(Order.user_id == user_id, Order.confirmed_at.is_not(None))


def select_claimable_orders(user: User, trip_id: UUID | None) -> Select[OrderView]:
    is_claimed = select(ClaimOrder.order_id).where(ClaimOrder.order_id == Order.id).exists()
    statement = select(ORDER_VIEW).where(
        build_confirmed_order_filter(user.id), ~is_claimed, ORDER_NET_COST_FEN != 0
    )
    return statement.where(Order.trip_id == trip_id) if trip_id else statement


def filter_payers(admins: list[User], claim: Claim) -> list[User]:
    """Return the `admins` who may record the payment: the claimant only if there is no other."""
    return [admin for admin in admins if admin.id != claim.user_id] or admins


def is_payable_by(claim: Claim, viewer: User, admins: list[User]) -> bool:
    payer_ids = [payer.id for payer in filter_payers(admins, claim)]
    return claim.status is ClaimStatus.APPROVED and viewer.id in payer_ids


async def can_record_payment(session: AsyncSession, *, viewer: User, claim: Claim) -> bool:
    return viewer.role is Role.ADMIN and is_payable_by(
        claim, viewer, await list_admins(session, viewer.company_id)
    )
