from uuid import UUID

from farelane.core.schemas import ResponseSchema


class Person(ResponseSchema):
    id: UUID
    name: str


class CompanySummary(ResponseSchema):
    id: UUID
    name: str
    is_activated: bool


class CostCentreView(ResponseSchema):
    id: UUID
    code: str
    name: str
    is_active: bool


class GradeView(ResponseSchema):
    id: UUID
    name: str


class LegalEntityView(ResponseSchema):
    id: UUID
    name: str
    credit_code: str


class InvoiceTitle(ResponseSchema):
    """The buyer that a fapiao must name."""

    name: str
    # Empty if the company has not entered it.
    credit_code: str
