import asyncio
from collections.abc import AsyncIterator, Iterable
from datetime import datetime
from itertools import islice
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.rerouting import reroute_approvals
from farelane.audit.models import AuditEntry
from farelane.companies.access import lock_company
from farelane.companies.models import EmployeeStatus, User
from farelane.core.language import Language
from farelane.core.pinyin import build_name_keys
from farelane.core.topics import Topic, publish_topic
from farelane.runtime import Runtime
from farelane.travel.fulfilment.leavers import end_open_requests
from farelane.workflows.employees.activation import revoke_sign_ins
from farelane.workflows.employees.imports.auditing import generate_audit_rows
from farelane.workflows.employees.imports.directory import STORED_FIELDS, EmployeeState, load_directory
from farelane.workflows.employees.imports.errors import InvalidRowsError
from farelane.workflows.employees.imports.plan import ImportPlan
from farelane.workflows.employees.imports.records import parse_file
from farelane.workflows.employees.imports.references import create_plan
from farelane.workflows.employees.imports.report import build_report, describe_employee
from farelane.workflows.employees.imports.schemas import ImportMode, ImportOptions, ImportReport
from farelane.workflows.onboarding.service import build_status_values

# Preparing a statement's parameters occupies the event loop, so large writes are split.
BATCH_ROW_COUNT = 1000


async def import_employees(
    session: AsyncSession, *, admin: User, content: bytes, options: ImportOptions, now: datetime
) -> ImportReport:
    rows = await asyncio.to_thread(parse_file, content, options.encoding)
    is_applying = options.mode is ImportMode.APPLY
    if is_applying:
        await lock_company(session, admin.company_id)
    directory = await load_directory(session, admin.company_id)
    plan = await asyncio.to_thread(create_plan, rows, directory, restores_leavers=options.restores_leavers)
    report = await asyncio.to_thread(build_report, plan)
    if is_applying and report.error_count:
        error = InvalidRowsError()
        error.attachments["report"] = report
        raise error
    if is_applying and report.can_apply:
        await write_plan(session, plan, admin=admin, now=now)
        await reroute_approvals(session, admin.company_id, now=now)
        audit_rows = generate_audit_rows(plan, report, admin=admin, now=now)
        await write_rows(session, insert(AuditEntry).execution_options(render_nulls=True), audit_rows)
        publish_topic(session, Topic.PROFILE, [admin.company_id])
    return report


def build_values(employee: EmployeeState) -> dict[str, Any]:
    return {name: getattr(employee, name) for name in STORED_FIELDS} | {
        "name_keys": build_name_keys(employee.name)
    }


async def write_rows(session: AsyncSession, statement: Executable, rows: Iterable[dict[str, Any]]) -> None:
    remaining_rows = iter(rows)
    while batch := list(islice(remaining_rows, BATCH_ROW_COUNT)):
        await session.execute(statement, batch)


async def write_plan(session: AsyncSession, plan: ImportPlan, *, admin: User, now: datetime) -> None:
    session.add_all([*plan.new_departments, *plan.new_grades])
    shared_values = build_status_values(EmployeeStatus.INVITED, now) | {
        "company_id": admin.company_id,
        "language": admin.language,
        "points_balance": 0,
        "created_at": now,
    }
    new_rows = (build_values(state) | shared_values for state in plan.list_additions())
    await write_rows(session, insert(User).execution_options(render_nulls=True), new_rows)
    updates = plan.list_updates()
    await write_rows(session, update(User), (build_values(after) for _, after in updates))
    status_changes = [(before, after) for before, after in updates if before.status is not after.status]
    status_rows = (build_status_values(after.status, now) | {"id": after.id} for _, after in status_changes)
    await write_rows(session, update(User), status_rows)
    leavers = [before for before, _ in status_changes if before.status is EmployeeStatus.ACTIVE]
    await revoke_sign_ins(session, [leaver.email for leaver in leavers])
    await end_open_requests(session, [leaver.id for leaver in leavers], now=now)


async def generate_export_rows(
    runtime: Runtime, company_id: UUID, language: Language, *, only_employee_id: UUID | None = None
) -> AsyncIterator[list[str]]:
    async with runtime.read_sessions() as session:
        directory = await load_directory(session, company_id)
    for employee in directory.employee_by_id.values():
        if only_employee_id in (None, employee.id):
            values = describe_employee(directory, employee).values()
            yield [value if isinstance(value, str) else value.translate(language) for value in values]
