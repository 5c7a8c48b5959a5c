"""An employee whom an admin adds is inactive until the owner of the address accepts."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.rerouting import reroute_approvals
from farelane.companies.access import lock_user
from farelane.companies.models import EmployeeStatus, Role, User
from farelane.core.language import Language
from farelane.core.topics import Topic, publish_topic
from farelane.workflows.onboarding.errors import DeactivatedMemberError


def build_status_values(status: EmployeeStatus, now: datetime) -> dict[str, Any]:
    """Return the column values that give a user `status`. An invitation also queues its mail."""
    invited_at = now if status is EmployeeStatus.INVITED else None
    return {
        "is_active": status is EmployeeStatus.ACTIVE,
        "invited_at": invited_at,
        "invitation_mail_due_at": invited_at,
    }


async def set_status(session: AsyncSession, user: User, status: EmployeeStatus, *, now: datetime) -> None:
    """The caller holds the locks of the company and the user and, to activate, that of the address."""
    async with reroute_approvals(session, user, is_company_wide=user.role is Role.ADMIN, now=now):
        for name, value in build_status_values(status, now).items():
            setattr(user, name, value)
    publish_topic(session, Topic.PROFILE, [user.id])


async def activate_invited_user(
    session: AsyncSession, user_id: UUID, *, language: Language, now: datetime
) -> User:
    """The caller holds the locks of the address and the company."""
    user = await lock_user(session, user_id)
    if user.status is not EmployeeStatus.INVITED:
        raise DeactivatedMemberError
    user.has_joined = True
    user.language = language
    await set_status(session, user, EmployeeStatus.ACTIVE, now=now)
    return user
