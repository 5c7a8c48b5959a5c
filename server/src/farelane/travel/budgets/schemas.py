from enum import StrEnum

from farelane.companies.schemas import CostCentreView
from farelane.core.schemas import ResponseSchema


class BudgetStatus(StrEnum):
    """Of the spent and pending amounts together."""

    AVAILABLE = "available"
    LOW = "low"
    EXHAUSTED = "exhausted"


class BudgetView(ResponseSchema):
    amount_fen: int
    # Negative if the spent and pending amounts exceed `amount_fen`.
    remaining_fen: int
    status: BudgetStatus


class CostCentreUsageView(CostCentreView):
    """The current month in the company's time zone. Only admins see it."""

    spent_fen: int
    pending_fen: int
    budget: BudgetView | None
