"""An employee, or an admin, decides who arranges the employee's travel."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import get_company_user, lock_user
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import ApiError, ForbiddenError
from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.notifications.service import NotificationContent, notify_users
from farelane.profiles.models import ArrangerGrant

GRANTED_TITLE = LocalizedText(
    en="{arranger} can now book travel for {employee}", zh="{arranger} 现在可以为 {employee} 代订"
)
GRANTED_BODY = LocalizedText(
    en="An arranger can book, change and refund, and has no other rights.",
    zh="代订人可以预订、改签和退订，没有其他权限。",
)


class InvalidArrangerError(ApiError):
    status_code = 422
    code = "invalid_arranger"
    message = LocalizedText(
        en="An arranger must be another active employee.", zh="代订人须为本人以外的在职员工。"
    )


async def get_managed_employee(session: AsyncSession, *, actor: User, employee_id: UUID) -> User:
    employee = await get_company_user(session, company_id=actor.company_id, user_id=employee_id)
    if actor.id != employee.id and not has_permission(actor, Permission.MANAGE_COMPANY):
        raise ForbiddenError
    return employee


async def list_arrangers(session: AsyncSession, employee: User) -> list[User]:
    arranger_ids = select(ArrangerGrant.arranger_id).where(ArrangerGrant.employee_id == employee.id)
    return list(await session.scalars(select(User).where(User.id.in_(arranger_ids)).order_by(User.name)))


async def set_arranger(
    session: AsyncSession,
    *,
    actor: User,
    employee_id: UUID,
    arranger_id: UUID,
    is_granted: bool,
    now: datetime,
) -> None:
    """Does nothing if the grant is already in the state `is_granted`."""
    employee = await get_managed_employee(session, actor=actor, employee_id=employee_id)
    arranger = await get_company_user(session, company_id=actor.company_id, user_id=arranger_id)
    await lock_user(session, employee.id)
    previous_arrangers = await list_arrangers(session, employee)
    if is_granted == (arranger in previous_arrangers):
        return
    if is_granted:
        add_grant(session, actor=actor, employee=employee, arranger=arranger, now=now)
    else:
        await session.execute(
            delete(ArrangerGrant).filter_by(employee_id=employee.id, arranger_id=arranger.id)
        )
    record_audit_entry(
        session,
        AuditAction.EMPLOYEE_UPDATED,
        actor=actor,
        subject=Subject(employee.id, employee.name),
        before={AuditField.ARRANGERS: [user.name for user in previous_arrangers]},
        after={AuditField.ARRANGERS: [user.name for user in await list_arrangers(session, employee)]},
        now=now,
    )


def add_grant(session: AsyncSession, *, actor: User, employee: User, arranger: User, now: datetime) -> None:
    if arranger.id == employee.id or not arranger.is_active:
        raise InvalidArrangerError
    session.add(
        ArrangerGrant(company_id=employee.company_id, employee_id=employee.id, arranger_id=arranger.id)
    )
    content = NotificationContent(
        kind=NotificationKind.INFORMATION,
        title=GRANTED_TITLE.interpolate(arranger=arranger.name, employee=employee.name),
        body=GRANTED_BODY,
    )
    recipients = [user for user in (employee, arranger) if user.id != actor.id and user.is_active]
    notify_users(session, recipients, content, now=now)
