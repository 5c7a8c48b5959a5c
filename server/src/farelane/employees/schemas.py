from uuid import UUID

from farelane.companies.models import Role
from farelane.companies.schemas import Person
from farelane.core.schemas import Name, RequestSchema, ResponseSchema, ShortText


class Colleague(Person):
    email: str
    department: str


class EmployeeForm(RequestSchema):
    name: Name
    role: Role
    approver_id: UUID | None
    department: ShortText
    cost_centre_id: UUID | None


class AdminOverview(ResponseSchema):
    employee_count: int
    join_request_count: int
    cost_centre_count: int
    agreement_count: int
    pending_approval_count: int
