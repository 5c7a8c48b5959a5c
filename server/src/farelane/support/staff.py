"""Who answers a ticket: the company's agents or, without one, its admins. Nobody answers their own."""

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.companies.models import Role, User
from farelane.companies.permissions import ROLES_BY_PERMISSION, Permission
from farelane.support.models import Ticket

STAFF_ROLES = ROLES_BY_PERMISSION[Permission.ANSWER_TICKETS]
AGENT = aliased(User)


def build_staff_filter(user: type[User] = User) -> ColumnElement[bool]:
    """Match the pairs of a ticket and a `user` who may answer it."""
    return and_(
        user.company_id == Ticket.company_id,
        user.role.in_(STAFF_ROLES),
        user.is_active,
        user.id != Ticket.requester_id,
    )


def build_responder_filter() -> ColumnElement[bool]:
    """Match the pairs of a ticket and a user who is asked to answer it."""
    has_agent = exists().where(build_staff_filter(AGENT), AGENT.role == Role.AGENT).correlate(Ticket)
    return and_(build_staff_filter(), or_(User.role == Role.AGENT, ~has_agent))


async def list_ticket_users(
    session: AsyncSession, ticket: Ticket, pair_filter: ColumnElement[bool]
) -> list[User]:
    return list(await session.scalars(select(User).join(Ticket, pair_filter).where(Ticket.id == ticket.id)))


def build_viewer_filter(viewer: User, pair_filter: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the tickets that `pair_filter` pairs with `viewer`."""
    is_paired = exists().where(User.id == viewer.id, pair_filter).correlate(Ticket)
    return and_(Ticket.company_id == viewer.company_id, is_paired)
