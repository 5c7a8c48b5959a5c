from enum import StrEnum
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from farelane.approvals.models import DecidedLine
from farelane.approvals.schemas import ApprovalProgress, ApprovalState
from farelane.core.errors import ErrorResponse, FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Message, RequestSchema, ResponseSchema
from farelane.expenses.models import ClaimFlag
from farelane.expenses.schemas import ClaimDetail
from farelane.policies.schemas import Violation
from farelane.suppliers.details import TravelType
from farelane.travel.fulfilment.schemas import AmendmentView
from farelane.travel.orders.models import Alternative
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.schemas import TripChangeView, TripView

MAX_BATCH_SIZE = 100
COMMENT_REQUIRED = LocalizedText(en="Say why you are rejecting this.", zh="请填写驳回原因。")


class InboxFilter(StrEnum):
    PENDING = "pending"
    DECIDED = "decided"


class Decision(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"


class DecisionForm(RequestSchema):
    decision: Decision
    comment: Message = Field(default="", validate_default=True)
    # The amount that the decider saw. Nothing is booked above it.
    amount_fen: int = Field(strict=True)
    # The pending step that the decider saw. If given, the decision applies to no other.
    step_index: int | None = None
    # Attaches the order's alternative to a rejection. An approval ignores it.
    suggests_alternative: bool = False

    @field_validator("comment")
    @classmethod
    def validate_comment(cls, comment: str, info: ValidationInfo) -> str:
        if info.data.get("decision") is Decision.REJECT and not comment:
            raise FieldValueError(COMMENT_REQUIRED)
        return comment


class ForwardingForm(RequestSchema):
    recipient_id: UUID
    comment: Message = ""


class BatchForm(RequestSchema):
    approval_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class BatchFailure(ResponseSchema):
    approval_id: UUID
    code: str
    message: LocalizedText


class BatchResult(ResponseSchema):
    approved_count: int
    failures: list[BatchFailure]


class RemainingBudgetView(ResponseSchema):
    """The current month of a cost centre, before the request."""

    cost_centre_name: str
    budget_fen: int
    # Negative if the budget is already exceeded.
    remaining_fen: int


class ApprovalView(ApprovalState):
    title: LocalizedText
    amount_fen: int
    # None for a trip or a claim.
    travel_type: TravelType | None
    violations: list[Violation]
    claim_flags: list[ClaimFlag]


class InboxItem(ApprovalView):
    # Whether the viewer can approve it in a batch: theirs, with no blocker, violation, flag or overspend.
    is_routine: bool


class ApprovalDetail(ApprovalView, ApprovalProgress):
    can_decide: bool
    can_forward: bool
    # Why it can only be rejected.
    blocker: LocalizedText | None
    # Only for a viewer who can decide, and a cost centre with a budget.
    budget: RemainingBudgetView | None
    # The sum of the orders' caps. None unless each has one.
    limit_fen: int | None
    # Whether the subject was edited or deleted after the approval closed. `decided_lines` then replaces it.
    is_outdated: bool
    decided_lines: list[DecidedLine]
    # The trip to decide, or the trip of the order. None for an outdated trip.
    trip: TripView | None
    # Set if the request changes a trip that is already approved.
    trip_change: TripChangeView | None
    order: OrderView | None
    # Every order that the decision covers, starting with `order`. Empty for a change.
    orders: list[OrderView]
    amendment: AmendmentView | None
    # None for an outdated claim.
    claim: ClaimDetail | None
    # The next three describe an order, not its change. `excess_fen` is the amount above the policy cap.
    excess_fen: int
    alternative: Alternative | None
    is_alternative_suggested: bool


class PriceIncrease(ResponseSchema):
    amount_fen: int


class DecisionConflict(ErrorResponse):
    """`price_increase` accompanies the code `price_increased`."""

    price_increase: PriceIncrease | None = None
