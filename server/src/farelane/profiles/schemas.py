from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, computed_field, field_validator

from farelane.companies.models import EmployeeStatus, Role
from farelane.companies.permissions import APPROVING_ROLES, Permission
from farelane.companies.schemas import (
    CompanySummary,
    CostCentreView,
    GradeView,
    InvoiceTitle,
    LegalEntityView,
    Person,
)
from farelane.core.language import Language
from farelane.core.schemas import Name, RequestSchema, ResponseSchema
from farelane.profiles.documents import normalize_document_number, normalize_legal_name, normalize_mobile
from farelane.suppliers.schemas import DocumentType


class Approver(Person):
    role: Role = Field(exclude=True)
    status: EmployeeStatus = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_in_effect(self) -> bool:
        """False once the approver has left or lost their approving role."""
        return self.status is not EmployeeStatus.DEACTIVATED and self.role in APPROVING_ROLES


class EmployeeView(ResponseSchema):
    id: UUID
    name: str
    email: str
    role: Role
    status: EmployeeStatus
    is_active: bool
    is_invitation_undeliverable: bool
    employee_number: str
    mobile: str
    # The department's path, or empty.
    department: str
    grade: GradeView | None
    legal_entity: LegalEntityView | None
    approver: Approver | None
    cost_centre: CostCentreView | None


class Profile(EmployeeView):
    company: CompanySummary
    language: Language
    points_balance: int
    permissions: list[Permission]
    invoice_title: InvoiceTitle


class Invitation(ResponseSchema):
    id: UUID
    company_name: str
    role: Role


class Account(ResponseSchema):
    email: str
    # None until the address belongs to a company.
    profile: Profile | None
    # The company whose admins have yet to confirm this address.
    requested_company_name: str | None
    # The company whose admins declined this address's last request to join.
    declining_company_name: str | None = None
    # The company that deactivated this address, while it belongs to no other.
    former_company_name: str | None = None
    # Newest first. Empty while the address belongs to a company.
    invitations: list[Invitation]


class ProfileForm(RequestSchema):
    """An omitted field keeps its value."""

    name: Name | None = None
    language: Language | None = None


class DocumentForm(RequestSchema):
    type: DocumentType
    legal_name: Name
    number: Name

    @field_validator("legal_name")
    @classmethod
    def validate_legal_name(cls, name: str, info: ValidationInfo) -> str:
        return normalize_legal_name(info.data["type"], name) if "type" in info.data else name

    @field_validator("number")
    @classmethod
    def validate_number(cls, number: str, info: ValidationInfo) -> str:
        return normalize_document_number(info.data["type"], number) if "type" in info.data else number


class TravellerDetailsForm(RequestSchema):
    """An omitted field keeps its value. A document replaces the stored one of the same type."""

    mobile: Annotated[Name, AfterValidator(normalize_mobile)] | None = None
    document: DocumentForm | None = None


class MaskedDocument(ResponseSchema):
    type: DocumentType
    masked_legal_name: str
    masked_number: str


class OwnDocument(MaskedDocument):
    """Only its holder gets this, to check the spelling."""

    legal_name: str


class MaskedTravellerDetails(ResponseSchema):
    masked_mobile: str | None
    documents: list[OwnDocument]
