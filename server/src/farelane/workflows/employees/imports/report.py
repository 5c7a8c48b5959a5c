from farelane.companies.models import EmployeeStatus
from farelane.core.language import LocalizedText
from farelane.workflows.employees.imports.columns import COLUMN_LABELS, ROLE_LABELS, STATUS_LABELS, Column
from farelane.workflows.employees.imports.directory import Directory, EmployeeState
from farelane.workflows.employees.imports.plan import ImportPlan
from farelane.workflows.employees.imports.schemas import EmployeeChange, FieldChange, ImportReport

MAX_ITEM_COUNT = 1000


def describe_employee(directory: Directory, employee: EmployeeState) -> dict[Column, LocalizedText | str]:
    return {
        Column.NAME: employee.name,
        Column.EMAIL: employee.email,
        Column.ROLE: ROLE_LABELS[employee.role],
        Column.DEPARTMENT: employee.department,
        Column.APPROVER: directory.get_approver_email(employee),
        Column.COST_CENTRE: directory.get_cost_centre_code(employee),
        Column.STATUS: STATUS_LABELS[employee.status],
    }


def localize_value(value: LocalizedText | str) -> LocalizedText | None:
    return LocalizedText.from_text(value) if value else None


def describe_change(plan: ImportPlan, before: EmployeeState | None, after: EmployeeState) -> EmployeeChange:
    """The fields of an addition omit its name, address and status."""
    new_values = describe_employee(plan.after, after)
    if before:
        old_values = describe_employee(plan.before, before)
    else:
        assigned_columns = (Column.ROLE, Column.DEPARTMENT, Column.APPROVER, Column.COST_CENTRE)
        old_values = new_values | dict.fromkeys(assigned_columns, "")
    fields = [
        FieldChange(
            label=COLUMN_LABELS[column],
            before=localize_value(old_values[column]),
            after=localize_value(value),
        )
        for column, value in new_values.items()
        if value != old_values[column]
    ]
    row_number = plan.row_number_by_id.get(after.id)
    return EmployeeChange(row_number=row_number, name=after.name, email=after.email, fields=fields)


def build_report(plan: ImportPlan) -> ImportReport:
    file, additions, updates = plan.file, plan.list_additions(), plan.list_updates()
    updates.sort(key=lambda pair: plan.row_number_by_id.get(pair[0].id, 0))
    errors = sorted(file.errors, key=lambda error: (error.row_number, error.column_letter.rjust(2)))
    changed_ids = {employee.id for employee in additions} | {after.id for _, after in updates}
    used_indexes = set(file.table.index_by_column.values())
    return ImportReport(
        added_count=len(additions),
        updated_count=len(updates),
        unchanged_count=len(plan.row_number_by_id.keys() - changed_ids),
        deactivated_count=sum(
            before.status is not after.status and after.status is EmployeeStatus.DEACTIVATED
            for before, after in updates
        ),
        skipped_count=len(file.values_by_row_number) - len(plan.row_number_by_id),
        error_count=len(errors),
        can_apply=bool(changed_ids) and not errors,
        additions=[describe_change(plan, None, employee) for employee in additions[:MAX_ITEM_COUNT]],
        updates=[describe_change(plan, before, after) for before, after in updates[:MAX_ITEM_COUNT]],
        errors=errors[:MAX_ITEM_COUNT],
        ignored_headings=[
            heading[:200]
            for index, heading in enumerate(file.table.headings)
            if heading and index not in used_indexes
        ],
    )
