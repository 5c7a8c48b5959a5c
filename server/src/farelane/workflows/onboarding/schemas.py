from datetime import datetime
from uuid import UUID

from farelane.core.schemas import Name, RequestSchema, ResponseSchema


class NewCompanyForm(RequestSchema):
    company_name: Name
    name: Name


class JoinForm(RequestSchema):
    invite_code: Name
    name: Name


class JoinRequestView(ResponseSchema):
    id: UUID
    name: str
    email: str
    created_at: datetime
