from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.companies.access import lock_company
from farelane.companies.models import Grade, User
from farelane.companies.queries import list_grades
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText
from farelane.core.schemas import normalize_key
from farelane.workflows.organisation.auditing import audit_change
from farelane.workflows.organisation.members import count_members, detach_leavers
from farelane.workflows.organisation.schemas import GradeForm, GradeUsage

DUPLICATE_NAME = LocalizedText(en="Another grade has this name.", zh="已有同名的职级。")


async def list_grade_usage(session: AsyncSession, company_id: UUID) -> list[GradeUsage]:
    counts = await count_members(session, company_id, User.grade_id)
    grades = await list_grades(session, company_id)
    return [GradeUsage(id=grade.id, name=grade.name, employee_count=counts[grade.id]) for grade in grades]


def capture_grade(grade: Grade) -> Snapshot:
    return {AuditField.NAME: grade.name}


async def validate_name(session: AsyncSession, grade: Grade, name: str) -> None:
    others = [other for other in await list_grades(session, grade.company_id) if other is not grade]
    if normalize_key(name) in {normalize_key(other.name) for other in others}:
        raise InvalidFieldError("name", DUPLICATE_NAME)


async def lock_grade(session: AsyncSession, *, company_id: UUID, grade_id: UUID) -> Grade:
    await lock_company(session, company_id)
    return require_found(
        next((row for row in await list_grades(session, company_id) if row.id == grade_id), None)
    )


async def create_grade(session: AsyncSession, *, admin: User, form: GradeForm, now: datetime) -> Grade:
    await lock_company(session, admin.company_id)
    grade = Grade(company_id=admin.company_id, name=form.name)
    await validate_name(session, grade, form.name)
    session.add(grade)
    audit_change(session, AuditAction.GRADE_CREATED, grade, admin=admin, now=now, after=capture_grade(grade))
    return grade


async def update_grade(
    session: AsyncSession, *, admin: User, grade_id: UUID, form: GradeForm, now: datetime
) -> Grade:
    grade = await lock_grade(session, company_id=admin.company_id, grade_id=grade_id)
    await validate_name(session, grade, form.name)
    before = capture_grade(grade)
    grade.name = form.name
    after = capture_grade(grade)
    audit_change(session, AuditAction.GRADE_UPDATED, grade, admin=admin, now=now, before=before, after=after)
    return grade


async def delete_grade(session: AsyncSession, *, admin: User, grade_id: UUID, now: datetime) -> None:
    grade = await lock_grade(session, company_id=admin.company_id, grade_id=grade_id)
    await detach_leavers(session, admin.company_id, User.grade_id, grade.id)
    await session.delete(grade)
    audit_change(session, AuditAction.GRADE_DELETED, grade, admin=admin, now=now, before=capture_grade(grade))
