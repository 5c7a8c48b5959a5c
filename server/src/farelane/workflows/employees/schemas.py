from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from farelane.companies.departments import DepartmentPath
from farelane.companies.models import EmployeeStatus, Role
from farelane.companies.schemas import Person
from farelane.core.schemas import Email, Name, RequestSchema, ResponseSchema, ShortText, collapse_whitespace
from farelane.expenses.schemas import ClaimView
from farelane.profiles.documents import normalize_mobile
from farelane.travel.orders.schemas import OrderView


def normalize_directory_mobile(typed_number: str) -> str:
    """A mainland number is kept without its country code, as HR files have it."""
    return normalize_mobile(typed_number).removeprefix("+86") if typed_number else ""


EmployeeNumber = Annotated[str, StringConstraints(max_length=40), AfterValidator(collapse_whitespace)]
Mobile = Annotated[ShortText, AfterValidator(normalize_directory_mobile)]


class Colleague(Person):
    email: str
    employee_number: str
    department: str
    status: EmployeeStatus


class EmployeeForm(RequestSchema):
    name: Name
    role: Role
    approver_id: UUID | None
    # A path. Its missing departments are created.
    department: DepartmentPath
    cost_centre_id: UUID | None
    # Each of these keeps its value if it is omitted.
    employee_number: EmployeeNumber = ""
    mobile: Mobile = ""
    grade_id: UUID | None = None
    legal_entity_id: UUID | None = None


class NewEmployeeForm(EmployeeForm):
    email: Email


class DeactivationPreview(ResponseSchema):
    # The bookings and requests that have not ended, by start. Deactivation leaves them as they are.
    future_orders: list[OrderView]
    # The submitted and the approved, unpaid claims, oldest first. They can still be decided and paid.
    open_claims: list[ClaimView]
    # The pending approvals that the employee is asked to decide, which move to the admins.
    assigned_approval_count: int
    # The employees who have this one as their approver.
    report_count: int
    # The last admin cannot be deactivated.
    is_last_admin: bool


class SetupStep(StrEnum):
    POLICY = "policy"
    COST_CENTRES = "cost_centres"
    EMPLOYEES = "employees"
    APPROVERS = "approvers"
    SUPPORT_CONTACTS = "support_contacts"


class SetupItem(ResponseSchema):
    step: SetupStep
    is_done: bool


class SetupChecklist(ResponseSchema):
    items: list[SetupItem]
    done_count: int
    # False once every step is done, or an admin has dismissed the checklist.
    is_visible: bool


class AdminOverview(ResponseSchema):
    setup_checklist: SetupChecklist
    employee_count: int
    invited_count: int
    join_request_count: int
    cost_centre_count: int
    agreement_count: int
    pending_approval_count: int
    orphaned_order_count: int
    integration_count: int
    # The webhook deliveries that failed their last retry and await an admin.
    flagged_delivery_count: int
