"""Deactivating an employee, and reactivating or inviting one again."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import ApprovalAssignee
from farelane.audit.actions import AuditAction
from farelane.auth.models import SignIn
from farelane.companies.models import IS_CURRENT_EMPLOYEE, EmployeeStatus, User
from farelane.expenses.models import Claim, ClaimStatus
from farelane.expenses.views import SELECT_CLAIM_VIEWS, build_claim_view
from farelane.travel.fulfilment.leavers import end_open_requests
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.schemas import OrderView
from farelane.travel.orders.statuses import ACTIVE_STATUSES
from farelane.workflows.employees.auditing import capture_employee
from farelane.workflows.employees.errors import LastAdminError, NotInvitedError
from farelane.workflows.employees.schemas import DeactivationPreview
from farelane.workflows.employees.service import audit_employee, get_employee, is_last_admin, lock_employee
from farelane.workflows.onboarding.service import (
    delete_join_request,
    is_active_member,
    lock_email,
    set_status,
)

OPEN_CLAIM_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.APPROVED)


async def preview_deactivation(
    session: AsyncSession, *, company_id: UUID, employee_id: UUID, now: datetime
) -> DeactivationPreview:
    employee = await get_employee(session, company_id=company_id, employee_id=employee_id)
    orders = await session.scalars(
        select_orders()
        .where(Order.user_id == employee_id, Order.ends_at > now, Order.status.in_(ACTIVE_STATUSES))
        .order_by(Order.starts_at)
    )
    claims = await session.scalars(
        SELECT_CLAIM_VIEWS.where(
            Claim.user_id == employee_id, Claim.status.in_(OPEN_CLAIM_STATUSES)
        ).order_by(Claim.id)
    )
    report_count = select(func.count()).where(
        User.approver_id == employee_id, User.id != employee_id, IS_CURRENT_EMPLOYEE
    )
    assigned_count = select(func.count()).where(
        ApprovalAssignee.user_id == employee_id, ApprovalAssignee.is_pending
    )
    return DeactivationPreview(
        future_orders=[OrderView.model_validate(order) for order in orders],
        open_claims=[build_claim_view(claim) for claim in claims],
        assigned_approval_count=(await session.execute(assigned_count)).scalar_one(),
        report_count=(await session.execute(report_count)).scalar_one(),
        is_last_admin=await is_last_admin(session, employee),
    )


async def revoke_sign_ins(session: AsyncSession, emails: Collection[str]) -> None:
    """Pass only active employees: the sign-ins of an invited address can belong to another company."""
    await session.execute(delete(SignIn).where(SignIn.email.in_(emails)))


async def deactivate_employee(
    session: AsyncSession, *, admin: User, employee_id: UUID, now: datetime
) -> None:
    employee = await lock_employee(session, company_id=admin.company_id, employee_id=employee_id)
    if await is_last_admin(session, employee):
        raise LastAdminError
    if employee.is_active:
        await revoke_sign_ins(session, [employee.email])
    before = await capture_employee(session, employee)
    await end_open_requests(session, [employee.id], now=now)
    await set_status(session, employee, EmployeeStatus.DEACTIVATED, now=now)
    await audit_employee(
        session, AuditAction.EMPLOYEE_DEACTIVATED, employee, admin=admin, before=before, now=now
    )


async def reactivate_employee(
    session: AsyncSession, *, admin: User, employee_id: UUID, now: datetime
) -> None:
    """Someone who never accepted, or who now belongs to another company, is invited instead."""
    company_id = admin.company_id
    email = (await get_employee(session, company_id=company_id, employee_id=employee_id)).email
    await lock_email(session, email)
    employee = await lock_employee(session, company_id=company_id, employee_id=employee_id)
    if employee.status is not EmployeeStatus.DEACTIVATED:
        return
    before = await capture_employee(session, employee)
    if employee.has_joined and not await is_active_member(session, email):
        await delete_join_request(session, email)
        await set_status(session, employee, EmployeeStatus.ACTIVE, now=now)
    else:
        await set_status(session, employee, EmployeeStatus.INVITED, now=now)
    await audit_employee(
        session, AuditAction.EMPLOYEE_REACTIVATED, employee, admin=admin, before=before, now=now
    )


async def resend_invitation(
    session: AsyncSession, *, company_id: UUID, employee_id: UUID, now: datetime
) -> None:
    employee = await lock_employee(session, company_id=company_id, employee_id=employee_id)
    if employee.status is not EmployeeStatus.INVITED:
        raise NotInvitedError
    await set_status(session, employee, EmployeeStatus.INVITED, now=now)
