from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from farelane.approvals.models import ApprovalKind, ApprovalStatus
from farelane.approvals.steps import ApprovalStep, Assignee, ChainStep, StepType
from farelane.companies.schemas import Person
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import (
    CalendarDate,
    Fen,
    RequestSchema,
    ResponseSchema,
    create_date_order_validator,
)

MAX_STEP_COUNT = 8
UNCONDITIONAL_STEP_REQUIRED = LocalizedText(
    en="At least one step must apply to every amount.", zh="至少要有一个不限金额的环节。"
)


class ApprovalState(ResponseSchema):
    id: UUID
    kind: ApprovalKind
    status: ApprovalStatus
    requester: Person
    steps: list[ApprovalStep]
    # The index in `steps` of the pending step.
    step_index: int | None
    # Who is asked to decide now. Empty for a pending approval when nobody can.
    assignees: list[Assignee]
    decider: Person | None
    comment: str
    expires_at: datetime | None
    closed_at: datetime | None
    created_at: datetime


class EarlierRejection(ResponseSchema):
    decider: Person
    comment: str
    closed_at: datetime


class ApprovalProgress(ApprovalState):
    # Why the same trip or claim was last rejected, unless it has been approved since.
    earlier_rejection: EarlierRejection | None = None


class ChainForm(RequestSchema):
    steps: list[ChainStep] = Field(min_length=1, max_length=MAX_STEP_COUNT)

    @field_validator("steps")
    @classmethod
    def validate_steps(cls, steps: list[ChainStep]) -> list[ChainStep]:
        if all(step.above_fen is not None for step in steps):
            raise FieldValueError(UNCONDITIONAL_STEP_REQUIRED)
        return steps


class ChainPreviewForm(ChainForm):
    employee_id: UUID
    amount_fen: Fen


class ChainStepView(ResponseSchema):
    type: StepType
    person: Person | None
    # False if `person` has left or has no approving role, so that the step falls to the admins.
    is_staffed: bool
    above_fen: int | None


class ChainView(ResponseSchema):
    kind: ApprovalKind
    steps: list[ChainStepView]


class ApprovalPath(ResponseSchema):
    """The steps that the user's request of this kind would take if it exceeded every threshold."""

    kind: ApprovalKind
    steps: list[ApprovalStep]


class DelegationForm(RequestSchema):
    delegate_id: UUID
    start_date: CalendarDate
    end_date: Annotated[CalendarDate, AfterValidator(create_date_order_validator("start_date"))]


class DelegationView(ResponseSchema):
    user: Person
    delegate: Person
    start_date: date
    end_date: date
    # Whether the dates have begun.
    is_active: bool
    # False if the delegate has left or has no approving role, so that requests stay with `user`.
    is_staffed: bool


class Delegations(ResponseSchema):
    own: DelegationView | None
    # Those that name the user as the delegate.
    received: list[DelegationView]
