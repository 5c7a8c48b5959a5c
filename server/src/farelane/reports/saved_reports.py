from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import lock_user
from farelane.companies.departments import is_in_subtree
from farelane.companies.models import User
from farelane.core.errors import ApiError, InvalidFieldError, require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.reports.models import SavedReport
from farelane.reports.schemas import SavedReportForm
from farelane.reports.scope import validate_filter_ids

MAX_SAVED_REPORT_COUNT = 50
DUPLICATE_NAME = LocalizedText(en="You already have a view with this name.", zh="已有同名的报表视图。")


class TooManySavedReportsError(ApiError):
    code = "too_many_saved_reports"
    message = LocalizedText(
        en="You can save at most {count} views. Delete one first.",
        zh="最多保存 {count} 个视图，请先删除一个。",
    )


async def list_saved_reports(session: AsyncSession, user: User) -> Sequence[SavedReport]:
    statement = select(SavedReport).where(SavedReport.user_id == user.id).order_by(SavedReport.name)
    return (await session.scalars(statement)).all()


async def lock_saved_report(session: AsyncSession, *, user: User, report_id: UUID) -> SavedReport:
    await lock_user(session, user.id)
    statement = select(SavedReport).where(SavedReport.id == report_id, SavedReport.user_id == user.id)
    return require_found(await session.scalar(statement))


async def validate_form(session: AsyncSession, *, user: User, report_id: UUID, form: SavedReportForm) -> None:
    """The caller holds the user's lock."""
    await validate_filter_ids(session, viewer=user, filters=form.definition, field_prefix="definition.")
    other_names = [
        report.name for report in await list_saved_reports(session, user) if report.id != report_id
    ]
    if form.name in other_names:
        raise InvalidFieldError("name", DUPLICATE_NAME)
    if len(other_names) >= MAX_SAVED_REPORT_COUNT:
        raise TooManySavedReportsError(count=MAX_SAVED_REPORT_COUNT)


async def create_saved_report(
    session: AsyncSession, *, user: User, form: SavedReportForm, idempotency: IdempotentRequest, now: datetime
) -> SavedReport:
    report = SavedReport(
        company_id=user.company_id,
        user_id=user.id,
        name=form.name,
        definition=form.definition,
        created_at=now,
    )
    previous_id = await reserve_idempotency_key(
        session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=report.id, now=now
    )
    if previous_id:
        return require_found(await session.get(SavedReport, previous_id))
    await lock_user(session, user.id)
    await validate_form(session, user=user, report_id=report.id, form=form)
    session.add(report)
    return report


async def update_saved_report(
    session: AsyncSession, *, user: User, report_id: UUID, form: SavedReportForm
) -> SavedReport:
    report = await lock_saved_report(session, user=user, report_id=report_id)
    await validate_form(session, user=user, report_id=report_id, form=form)
    report.name, report.definition = form.name, form.definition
    return report


async def delete_saved_report(session: AsyncSession, *, user: User, report_id: UUID) -> None:
    await session.delete(await lock_saved_report(session, user=user, report_id=report_id))


async def replace_department_path(
    session: AsyncSession, *, company_id: UUID, old_path: str, new_path: str
) -> None:
    """Keep the filters on a department, or on those below it, after it is renamed or moved."""
    for report in await session.scalars(select(SavedReport).where(SavedReport.company_id == company_id)):
        paths = [
            new_path + path.removeprefix(old_path) if is_in_subtree(path, old_path) else path
            for path in report.definition.departments
        ]
        report.definition = report.definition.model_copy(update={"departments": paths})
