"""The steps of a chain, and their state in one approval. Both are stored as JSON."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from farelane.companies.schemas import Person
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Fen, RequestSchema, ResponseSchema

PERSON_REQUIRED = LocalizedText(en="Choose who decides this step.", zh="请选择此环节的审批人。")


class StepType(StrEnum):
    APPROVER = "approver"
    DEPARTMENT_HEAD = "department_head"
    PERSON = "person"
    FINANCE = "finance"


class ChainStep(RequestSchema):
    type: StepType
    person_id: UUID | None = Field(default=None, validate_default=True)
    # If set, the step applies only to a larger amount.
    above_fen: Fen | None = None

    @field_validator("person_id")
    @classmethod
    def validate_person(cls, person_id: UUID | None, info: ValidationInfo) -> UUID | None:
        if info.data.get("type") is not StepType.PERSON:
            return None
        if person_id is None:
            raise FieldValueError(PERSON_REQUIRED)
        return person_id


DEFAULT_CHAIN = [ChainStep(type=StepType.APPROVER)]


class StepStatus(StrEnum):
    # The amount is not above the step's threshold.
    NOT_REQUIRED = "not_required"
    # An earlier step's decision counts for it, because the same person would decide both.
    MERGED = "merged"
    # Not reached.
    WAITING = "waiting"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Assignee(Person):
    # The approver whom this person is the delegate of.
    on_behalf_of: Person | None = None

    @property
    def user_ids(self) -> set[UUID]:
        return {self.id, self.on_behalf_of.id} if self.on_behalf_of else {self.id}


class Forwarding(ResponseSchema):
    sender: Person
    recipient_id: UUID
    comment: str


class ApprovalStep(ResponseSchema):
    type: StepType
    person_id: UUID | None = None
    above_fen: int | None = None
    status: StepStatus = StepStatus.WAITING
    assignees: list[Assignee] = Field(default=[])
    # True if the step has nobody of its own, so that `assignees` are the admins.
    is_fallback: bool = False
    forwarding: Forwarding | None = None
    decider: Assignee | None = None
    comment: str = ""
    decided_at: datetime | None = None


def create_steps(chain: list[ChainStep]) -> list[ApprovalStep]:
    return [ApprovalStep.model_validate(step) for step in chain]


def list_pending_assignees(steps: list[ApprovalStep]) -> list[Assignee]:
    return next((step.assignees for step in steps if step.status is StepStatus.PENDING), [])
