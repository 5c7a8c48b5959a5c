from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.rerouting import reroute_approvals
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot, format_person
from farelane.companies.access import lock_company
from farelane.companies.department_index import PATH_TOO_LONG
from farelane.companies.departments import (
    MAX_PATH_LENGTH,
    build_path,
    is_in_subtree,
    list_departments,
    split_path,
)
from farelane.companies.models import IS_CURRENT_EMPLOYEE, Department, User
from farelane.companies.permissions import APPROVING_ROLES
from farelane.companies.queries import validate_approver
from farelane.core.errors import ApiError, InvalidFieldError, require_found
from farelane.core.language import LocalizedText
from farelane.core.pinyin import build_name_keys
from farelane.core.schemas import normalize_key
from farelane.reports.saved_reports import replace_department_path
from farelane.workflows.organisation.auditing import audit_change
from farelane.workflows.organisation.members import count_members, detach_leavers
from farelane.workflows.organisation.schemas import DepartmentForm, DepartmentView

DUPLICATE_NAME = LocalizedText(en="“{path}” already exists.", zh="“{path}”已存在。")
UNKNOWN_PARENT = LocalizedText(en="Choose one of your company's departments.", zh="请选择本企业的部门。")
CIRCULAR_PARENT = LocalizedText(
    en="A department can't move under itself or one below it.", zh="不能将部门移到其自身或下级部门之下。"
)


class HasSubdepartmentsError(ApiError):
    code = "has_subdepartments"
    message = LocalizedText(
        en="Move or delete the departments below it first.", zh="请先移动或删除其下级部门。"
    )


def find_department(departments: Sequence[Department], department_id: UUID | None) -> Department | None:
    return next((department for department in departments if department.id == department_id), None)


async def list_department_views(session: AsyncSession, company_id: UUID) -> list[DepartmentView]:
    """Each department precedes those below it, and siblings are in pinyin order."""
    departments = sorted(
        await list_departments(session, company_id),
        key=lambda department: [(build_name_keys(name), name) for name in split_path(department.path)],
    )
    counts = await count_members(session, company_id, User.department_id)
    for department in reversed(departments):
        counts[department.parent_id] += counts[department.id]
    head_ids = select(Department.head_id).where(Department.company_id == company_id)
    heads = select(User).where(User.id.in_(head_ids), IS_CURRENT_EMPLOYEE, User.role.in_(APPROVING_ROLES))
    head_by_id: dict[UUID | None, User] = {head.id: head for head in await session.scalars(heads)}
    return [
        DepartmentView(
            id=department.id,
            name=department.name,
            path=department.path,
            parent_id=department.parent_id,
            depth=len(split_path(department.path)) - 1,
            head=head_by_id.get(department.head_id),
            employee_count=counts[department.id],
        )
        for department in departments
    ]


async def get_department_view(session: AsyncSession, department: Department) -> DepartmentView:
    views = await list_department_views(session, department.company_id)
    return next(view for view in views if view.id == department.id)


async def capture_department(session: AsyncSession, department: Department) -> Snapshot:
    head = await session.get(User, department.head_id) if department.head_id else None
    return {
        AuditField.DEPARTMENT: department.path,
        AuditField.HEAD: format_person(name=head.name, email=head.email) if head else None,
    }


async def audit_new_department(
    session: AsyncSession, department: Department, *, admin: User, now: datetime
) -> None:
    after = await capture_department(session, department)
    audit_change(session, AuditAction.DEPARTMENT_CREATED, department, admin=admin, after=after, now=now)


async def validate_form(session: AsyncSession, department: Department, form: DepartmentForm) -> str:
    """Return the path that `form` gives `department`. The caller holds the company's lock."""
    departments = await list_departments(session, department.company_id)
    parent = find_department(departments, form.parent_id)
    if form.parent_id and parent is None:
        raise InvalidFieldError("parent_id", UNKNOWN_PARENT)
    if parent and is_in_subtree(parent.path, department.path):
        raise InvalidFieldError("parent_id", CIRCULAR_PARENT)
    path = build_path(parent, form.name)
    other_keys = {normalize_key(other.path) for other in departments if other is not department}
    if path != department.path and normalize_key(path) in other_keys:
        raise InvalidFieldError("name", DUPLICATE_NAME.interpolate(path=path))
    if form.head_id and form.head_id != department.head_id:
        await validate_approver(
            session, company_id=department.company_id, user_id=form.head_id, field="head_id"
        )
    return path


def set_path(department: Department, path: str) -> None:
    if len(path) > MAX_PATH_LENGTH:
        raise InvalidFieldError("name", PATH_TOO_LONG)
    department.path = path


async def move_subtree(session: AsyncSession, root: Department, path: str) -> None:
    """Archived departments move too, so that reports still roll their orders up."""
    old_path = root.path
    for department in await session.scalars(
        select(Department).where(Department.company_id == root.company_id)
    ):
        if is_in_subtree(department.path, old_path):
            set_path(department, path + department.path.removeprefix(old_path))
    await replace_department_path(session, company_id=root.company_id, old_path=old_path, new_path=path)


async def lock_department(session: AsyncSession, *, company_id: UUID, department_id: UUID) -> Department:
    await lock_company(session, company_id)
    return require_found(find_department(await list_departments(session, company_id), department_id))


async def create_department(
    session: AsyncSession, *, admin: User, form: DepartmentForm, now: datetime
) -> Department:
    await lock_company(session, admin.company_id)
    department = Department(company_id=admin.company_id, parent_id=form.parent_id, name=form.name, path="")
    set_path(department, await validate_form(session, department, form))
    department.head_id = form.head_id
    session.add(department)
    await audit_new_department(session, department, admin=admin, now=now)
    return department


async def update_department(
    session: AsyncSession, *, admin: User, department_id: UUID, form: DepartmentForm, now: datetime
) -> Department:
    department = await lock_department(session, company_id=admin.company_id, department_id=department_id)
    path = await validate_form(session, department, form)
    before = await capture_department(session, department)
    if path != department.path:
        await move_subtree(session, department, path)
    department.name, department.parent_id, department.head_id = form.name, form.parent_id, form.head_id
    await reroute_approvals(session, admin.company_id, now=now)
    action, after = AuditAction.DEPARTMENT_UPDATED, await capture_department(session, department)
    audit_change(session, action, department, admin=admin, before=before, after=after, now=now)
    return department


async def delete_department(
    session: AsyncSession, *, admin: User, department_id: UUID, now: datetime
) -> None:
    """The row is archived, because orders keep the department that they were booked under."""
    department = await lock_department(session, company_id=admin.company_id, department_id=department_id)
    if any(other.parent_id == department.id for other in await list_departments(session, admin.company_id)):
        raise HasSubdepartmentsError
    before = await capture_department(session, department)
    await detach_leavers(session, admin.company_id, User.department_id, department.id)
    department.is_archived, department.head_id = True, None
    await reroute_approvals(session, admin.company_id, now=now)
    audit_change(session, AuditAction.DEPARTMENT_DELETED, department, admin=admin, before=before, now=now)
