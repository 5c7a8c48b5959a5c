from datetime import datetime
from uuid import UUID

from pydantic import Field

from farelane.core.schemas import RequestSchema, ResponseSchema, ShortText
from farelane.expenses.payment_batches.models import PaymentBatchStatus

MAX_ID_COUNT = 10_000


class ClaimSelection(RequestSchema):
    # None selects every claim in the payout queue.
    claim_ids: list[UUID] | None = Field(default=None, max_length=MAX_ID_COUNT)
    excluded_claim_ids: list[UUID] = Field(default=[], max_length=MAX_ID_COUNT)


class PaymentBatchForm(ClaimSelection):
    # None for the claims without a legal entity.
    legal_entity_id: UUID | None = None
    # The total that the preview showed.
    total_fen: int = Field(strict=True)


class BatchCandidate(ResponseSchema):
    """The batch that the selection would give for one legal entity."""

    legal_entity_id: UUID | None
    payer_name: str
    row_count: int
    claim_count: int
    flagged_claim_count: int
    changed_account_count: int
    total_fen: int


class PaymentBatchPreview(ResponseSchema):
    candidates: list[BatchCandidate]
    # The selected claims that no candidate includes.
    no_account_claim_count: int
    own_claim_count: int


class BatchPaymentForm(RequestSchema):
    payment_reference: ShortText = ""
    # The claims of these rows return to the payout queue.
    failed_row_ids: list[UUID] = Field(default=[], max_length=MAX_ID_COUNT)


class PaymentBatchView(ResponseSchema):
    id: UUID
    reference: str
    status: PaymentBatchStatus
    payer_name: str
    row_count: int
    claim_count: int
    total_fen: int
    failed_row_count: int
    paid_fen: int
    payment_reference: str
    creator_name: str
    created_at: datetime
    closed_at: datetime | None


class PaymentBatchDetail(PaymentBatchView):
    changed_account_count: int


class PaymentRowView(ResponseSchema):
    id: UUID
    row_number: int
    employee_name: str
    employee_number: str
    claim_count: int
    amount_fen: int
    account_label: str
    # No batch had yet paid to the row's account since it was changed.
    is_account_changed: bool
    # The batch is open, and the employee has entered another account since its creation.
    is_account_outdated: bool
    is_failed: bool
