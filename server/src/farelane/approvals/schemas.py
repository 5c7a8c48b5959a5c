from datetime import datetime
from uuid import UUID

from farelane.approvals.models import ApprovalKind, ApprovalStatus
from farelane.companies.schemas import Person
from farelane.core.schemas import ResponseSchema


class ApprovalState(ResponseSchema):
    id: UUID
    kind: ApprovalKind
    status: ApprovalStatus
    requester: Person
    decider: Person | None
    comment: str
    expires_at: datetime | None
    closed_at: datetime | None
    created_at: datetime


class ApprovalProgress(ApprovalState):
    # Who is asked to decide. Empty for a pending approval when nobody can.
    assignees: list[Person]
