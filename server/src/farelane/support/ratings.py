from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from farelane.companies.models import User
from farelane.core.database import generate_id
from farelane.core.errors import ForbiddenError
from farelane.suppliers.details import TravelType
from farelane.support.errors import OrderNotFinishedError
from farelane.support.models import Rating, Ticket
from farelane.support.schemas import OrderRating, RatingForm, RatingSummary, RatingView, SupplierRatingSummary
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import get_visible_order
from farelane.travel.orders.statuses import BOOKED_STATUSES


def is_finished(order: Order, now: datetime) -> bool:
    return order.status in BOOKED_STATUSES and order.ends_at <= now


async def get_order_rating(
    session: AsyncSession, *, viewer: User, order_id: UUID, now: datetime
) -> OrderRating:
    order = await get_visible_order(session, viewer=viewer, order_id=order_id)
    rating = await session.scalar(select(Rating).where(Rating.order_id == order_id))
    return OrderRating(
        rating=RatingView.model_validate(rating) if rating else None,
        can_rate=order.user_id == viewer.id and is_finished(order, now),
    )


async def rate_order(
    session: AsyncSession, *, user: User, order_id: UUID, form: RatingForm, now: datetime
) -> None:
    """Store the rating, which replaces an earlier one."""
    order = await get_visible_order(session, viewer=user, order_id=order_id)
    if order.user_id != user.id:
        raise ForbiddenError
    if not is_finished(order, now):
        raise OrderNotFinishedError
    values = {"score": form.score, "comment": form.comment, "rated_at": now}
    upsert = insert(Rating).values(
        id=generate_id(),
        company_id=order.company_id,
        order_id=order.id,
        user_id=user.id,
        supplier_id=order.offer.supplier.id,
        supplier_name=order.offer.supplier.name,
        travel_type=order.type,
        **values,
    )
    await session.execute(upsert.on_conflict_do_update(index_elements=[Rating.order_id], set_=values))


def list_summary_columns(
    score: SQLColumnExpression[Any], comment: SQLColumnExpression[str]
) -> list[Label[Any]]:
    """Return one aggregate for each field of `RatingSummary`."""
    return [
        func.coalesce(func.round(func.avg(score), 1), 0).label("average_score"),
        func.count().label("rating_count"),
        func.count().filter(comment != "").label("comment_count"),
        array(func.count().filter(score == value) for value in range(1, 6)).label("score_counts"),
    ]


async def summarize_ticket_ratings(session: AsyncSession, company_id: UUID) -> RatingSummary:
    statement = select(*list_summary_columns(Ticket.rating_score, Ticket.rating_comment)).where(
        Ticket.company_id == company_id, Ticket.rating_score.is_not(None)
    )
    return RatingSummary.model_validate((await session.execute(statement)).one())


async def summarize_ratings(session: AsyncSession, company_id: UUID) -> list[SupplierRatingSummary]:
    """Return one summary per supplier and travel type, lowest average first."""
    named = aliased(Rating)
    latest_name = (
        select(named.supplier_name)
        .where(named.company_id == company_id, named.supplier_id == Rating.supplier_id)
        .order_by(named.id.desc())
        .limit(1)
    )
    statement = (
        select(
            Rating.supplier_id,
            Rating.travel_type,
            latest_name.scalar_subquery().label("supplier_name"),
            *list_summary_columns(Rating.score, Rating.comment),
        )
        .where(Rating.company_id == company_id)
        .group_by(Rating.supplier_id, Rating.travel_type)
        .order_by(func.avg(Rating.score), Rating.supplier_id, Rating.travel_type)
    )
    return [SupplierRatingSummary.model_validate(row) for row in await session.execute(statement)]


def select_ratings(
    company_id: UUID, *, supplier_id: str, travel_type: TravelType | None, requires_comment: bool
) -> Select[Rating]:
    statement = (
        select(Rating)
        .options(joinedload(Rating.traveller), joinedload(Rating.order))
        .where(Rating.company_id == company_id)
    )
    if supplier_id:
        statement = statement.where(Rating.supplier_id == supplier_id)
    if travel_type:
        statement = statement.where(Rating.travel_type == travel_type)
    return statement.where(Rating.comment != "") if requires_comment else statement
