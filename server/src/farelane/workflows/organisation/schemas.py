from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from farelane.companies.credit_codes import normalize_credit_code
from farelane.companies.departments import split_path
from farelane.companies.schemas import GradeView, LegalEntityView, Person
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Name, RequestSchema, ResponseSchema, normalize_name

NAME_HAS_SEPARATOR = LocalizedText(
    en="A name can't contain “/”. Choose the parent department instead.",
    zh="名称不能包含“/”，请改为选择上级部门。",
)


def validate_department_name(name: str) -> str:
    if split_path(name) != [name]:
        raise FieldValueError(NAME_HAS_SEPARATOR)
    return name


class DepartmentForm(RequestSchema):
    name: Annotated[Name, AfterValidator(validate_department_name)]
    parent_id: UUID | None = None
    head_id: UUID | None = None


class DepartmentView(ResponseSchema):
    id: UUID
    name: str
    path: str
    parent_id: UUID | None
    # 0 at the top of the tree.
    depth: int
    # None also if the head has left, or has lost the role.
    head: Person | None
    # The active and invited employees, including those of the departments below.
    employee_count: int


class GradeForm(RequestSchema):
    name: Name


class GradeUsage(GradeView):
    employee_count: int


class LegalEntityForm(RequestSchema):
    name: Name
    credit_code: Annotated[Name, AfterValidator(normalize_credit_code), AfterValidator(normalize_name)]


class LegalEntityUsage(LegalEntityView):
    employee_count: int
