from datetime import datetime
from uuid import UUID

from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.points.models import PointsKind


class Wallet(ResponseSchema):
    balance: int
    # What the balance can pay for. Zero while the balance is negative.
    value_fen: int
    # Net of reversals.
    total_earned: int
    total_spent: int


class PointsTransactionView(ResponseSchema):
    id: UUID
    order_id: UUID
    order_title: LocalizedText
    kind: PointsKind
    delta: int
    created_at: datetime
