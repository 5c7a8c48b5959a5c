from enum import StrEnum

from pydantic import Field, ValidationInfo, field_validator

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
from farelane.travel.trips.schemas import TripView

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
    # Attaches the order's alternative to a rejection. An approval ignores it.
    suggests_alternative: bool = False

    @field_validator("comment")
    @classmethod
    def validate_comment(cls, comment: str, info: ValidationInfo) -> str:
        if info.data.get("decision") is Decision.REJECT and not comment:
            raise FieldValueError(COMMENT_REQUIRED)
        return comment


class ApprovalView(ApprovalState):
    title: LocalizedText
    amount_fen: int
    # None for a trip or a claim.
    travel_type: TravelType | None
    violations: list[Violation]
    claim_flags: list[ClaimFlag]


class ApprovalDetail(ApprovalView, ApprovalProgress):
    can_decide: bool
    # The trip to decide, or the trip of the order. None for a rejected trip that is a draft again.
    trip: TripView | None
    order: OrderView | None
    # Every order that the decision covers, starting with `order`. Empty for a change.
    orders: list[OrderView]
    amendment: AmendmentView | None
    # None for a claim that was deleted or is a draft again.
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
