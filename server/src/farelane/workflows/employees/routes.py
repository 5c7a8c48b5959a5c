from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import exists, select

from farelane.audit.revision import REVISION_CHECK
from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.auth.rate_limits import RateLimit, count_request
from farelane.companies.access import lock_company
from farelane.companies.models import IS_CURRENT_EMPLOYEE, EmployeeStatus, Role, User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import ForbiddenError
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery
from farelane.core.schemas import ShortText
from farelane.ledger.models import ReportEntry
from farelane.profiles.schemas import EmployeeView
from farelane.profiles.service import select_employees
from farelane.reports.scope import build_team_filter
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.workflows.employees import activation, overview, service
from farelane.workflows.employees.schemas import (
    AdminOverview,
    Colleague,
    DeactivationPreview,
    EmployeeForm,
    NewEmployeeForm,
)

RESEND_LIMIT = RateLimit(3, timedelta(hours=1))

router = APIRouter(tags=["employees"])


@router.get("/colleagues")
async def list_colleagues(
    user: CurrentUser,
    page: PageQuery,
    session: ReadSession,
    search: ShortText = "",
    role: Annotated[list[Role] | None, Query()] = None,
    includes_invited: bool = False,
    is_in_reports: bool = False,
) -> Page[Colleague]:
    """An invited colleague can be chosen as an approver, but not as a traveller.

    `is_in_reports` lists those who have an order in the caller's reports instead, leavers included.
    """
    is_listed = IS_CURRENT_EMPLOYEE if includes_invited else User.is_active
    if is_in_reports:
        if not has_permission(user, Permission.VIEW_REPORTS):
            raise ForbiddenError
        is_listed = exists().where(ReportEntry.user_id == User.id, build_team_filter(user))
    statement = select(User).where(is_listed, User.role.in_(role or Role))
    if search:
        statement = statement.where(service.build_colleague_filter(user.company_id, search))
    rows = await service.fetch_user_page(session, statement, company_id=user.company_id, page=page)
    return Page[Colleague].model_validate(rows)


@router.get("/admin/overview")
async def get_admin_overview(admin: CurrentAdmin, session: ReadSession, runtime: AppRuntime) -> AdminOverview:
    return await overview.get_admin_overview(session, admin.company_id, now=runtime.get_now())


@router.delete("/admin/setup-checklist", status_code=204)
async def dismiss_setup_checklist(admin: CurrentAdmin, session: Transaction) -> None:
    (await lock_company(session, admin.company_id)).is_setup_checklist_dismissed = True


@router.get("/admin/employees")
async def list_employees(
    admin: CurrentAdmin,
    page: PageQuery,
    session: ReadSession,
    search: ShortText = "",
    status: EmployeeStatus | None = None,
) -> Page[EmployeeView]:
    statement = select_employees().where(service.FILTER_BY_STATUS[status]) if status else select_employees()
    if search:
        statement = statement.where(service.build_employee_filter(admin.company_id, search))
    rows = await service.fetch_user_page(session, statement, company_id=admin.company_id, page=page)
    return Page[EmployeeView].model_validate(rows)


@router.post("/admin/employees", status_code=201)
async def add_employee(
    form: NewEmployeeForm,
    admin: CurrentAdmin,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> EmployeeView:
    employee_id = await service.add_employee(
        session, admin=admin, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await get_employee(employee_id, admin, session)


@router.get("/admin/employees/{employee_id}")
async def get_employee(employee_id: UUID, admin: CurrentAdmin, session: ReadSession) -> EmployeeView:
    employee = await service.get_employee(session, company_id=admin.company_id, employee_id=employee_id)
    return EmployeeView.model_validate(employee)


@router.put("/admin/employees/{employee_id}", dependencies=[REVISION_CHECK])
async def update_employee(
    employee_id: UUID, form: EmployeeForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> EmployeeView:
    await service.update_employee(
        session, admin=admin, employee_id=employee_id, form=form, now=runtime.get_now()
    )
    return await get_employee(employee_id, admin, session)


@router.get("/admin/employees/{employee_id}/deactivation-preview")
async def preview_deactivation(
    employee_id: UUID, admin: CurrentAdmin, session: ReadSession, runtime: AppRuntime
) -> DeactivationPreview:
    return await activation.preview_deactivation(
        session, company_id=admin.company_id, employee_id=employee_id, now=runtime.get_now()
    )


@router.post("/admin/employees/{employee_id}/deactivate")
async def deactivate_employee(
    employee_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> EmployeeView:
    await activation.deactivate_employee(session, admin=admin, employee_id=employee_id, now=runtime.get_now())
    return await get_employee(employee_id, admin, session)


@router.post("/admin/employees/{employee_id}/reactivate")
async def reactivate_employee(
    employee_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> EmployeeView:
    await activation.reactivate_employee(session, admin=admin, employee_id=employee_id, now=runtime.get_now())
    return await get_employee(employee_id, admin, session)


@router.post("/admin/employees/{employee_id}/resend-invitation", status_code=204)
async def resend_invitation(
    employee_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await count_request(runtime, RESEND_LIMIT, key=f"invitation:{admin.id}:{employee_id}")
    await activation.resend_invitation(
        session, company_id=admin.company_id, employee_id=employee_id, now=runtime.get_now()
    )
