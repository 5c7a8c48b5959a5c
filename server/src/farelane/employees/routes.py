from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.companies.models import Role, User
from farelane.core.pagination import Page, PageQuery
from farelane.core.schemas import ShortText
from farelane.employees import service
from farelane.employees.schemas import AdminOverview, Colleague, EmployeeForm
from farelane.profiles.schemas import EmployeeView
from farelane.profiles.service import select_employees
from farelane.runtime import AppRuntime, Transaction

router = APIRouter(tags=["employees"])


@router.get("/colleagues")
async def list_colleagues(
    user: CurrentUser,
    page: PageQuery,
    session: Transaction,
    search: ShortText = "",
    role: Annotated[list[Role] | None, Query()] = None,
) -> Page[Colleague]:
    statement = select(User).where(User.is_active, User.role.in_(role or Role))
    rows = await service.search_users(
        session, statement, company_id=user.company_id, search=search, page=page
    )
    return Page[Colleague].model_validate(rows)


@router.get("/admin/overview")
async def get_admin_overview(admin: CurrentAdmin, session: Transaction) -> AdminOverview:
    return await service.get_admin_overview(session, admin.company_id)


@router.get("/admin/employees")
async def list_employees(
    admin: CurrentAdmin, page: PageQuery, session: Transaction, search: ShortText = ""
) -> Page[EmployeeView]:
    rows = await service.search_users(
        session, select_employees(), company_id=admin.company_id, search=search, page=page
    )
    return Page[EmployeeView].model_validate(rows)


@router.get("/admin/employees/{employee_id}")
async def get_employee(employee_id: UUID, admin: CurrentAdmin, session: Transaction) -> EmployeeView:
    employee = await service.get_employee(session, company_id=admin.company_id, employee_id=employee_id)
    return EmployeeView.model_validate(employee)


@router.put("/admin/employees/{employee_id}")
async def update_employee(
    employee_id: UUID, form: EmployeeForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> EmployeeView:
    await service.update_employee(
        session, company_id=admin.company_id, employee_id=employee_id, form=form, now=runtime.get_now()
    )
    return await get_employee(employee_id, admin, session)
