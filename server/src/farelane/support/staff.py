"""Who answers a ticket: the company's agents or, without one, its admins. Nobody answers their own."""

from sqlalchemy import ColumnElement, and_, exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import Viewer
from farelane.companies.models import Role, User
from farelane.support.models import Ticket

STAFF_ROLES = (Role.AGENT, Role.ADMIN)


async def list_staff(session: AsyncSession, ticket: Ticket) -> list[User]:
    """Return everyone who may answer `ticket`."""
    statement = select(User).where(
        User.company_id == ticket.company_id,
        User.role.in_(STAFF_ROLES),
        User.is_active,
        User.id != ticket.requester_id,
    )
    return list(await session.scalars(statement))


def filter_responders(staff: list[User]) -> list[User]:
    """Return those of `staff` who are asked to answer."""
    return [user for user in staff if user.role is Role.AGENT] or staff


def build_staff_filter(viewer: Viewer) -> ColumnElement[bool]:
    """Match the tickets that `viewer` may answer."""
    if viewer.role not in STAFF_ROLES:
        return false()
    return and_(Ticket.company_id == viewer.company_id, Ticket.requester_id != viewer.id)


def build_responder_filter(viewer: Viewer) -> ColumnElement[bool]:
    """Match the tickets that `viewer` is asked to answer."""
    if viewer.role is not Role.ADMIN:
        return build_staff_filter(viewer)
    has_agent = exists().where(
        User.company_id == viewer.company_id,
        User.role == Role.AGENT,
        User.is_active,
        User.id != Ticket.requester_id,
    )
    return and_(build_staff_filter(viewer), ~has_agent.correlate(Ticket))
