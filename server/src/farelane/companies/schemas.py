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
