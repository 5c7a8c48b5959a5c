"""The public contract of the Standard Webhooks format. Fields may be added, but not renamed or removed.

These models repeat fields of the app's responses on purpose: a new response field must not reach a webhook.
"""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from farelane.approvals.models import ApprovalKind, ApprovalStatus
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.expenses.models import ClaimStatus, ExpenseCategory
from farelane.integrations.models import IntegrationSystem, WebhookEventType
from farelane.ledger.models import EntryKind
from farelane.orders.statuses import CancellationReason, OrderStatus
from farelane.suppliers.details import TravelType
from farelane.trips.models import TripStatus


class EmployeeData(ResponseSchema):
    id: UUID
    name: str
    email: str
    department: str


class CostCentreData(ResponseSchema):
    id: UUID
    code: str
    name: str


class NamedData(ResponseSchema):
    id: str
    name: LocalizedText


class TripData(ResponseSchema):
    id: UUID
    status: TripStatus
    purpose: str
    requester: EmployeeData
    travellers: list[EmployeeData]
    origin: NamedData
    destinations: list[NamedData]
    start_date: date
    end_date: date
    budget_fen: int
    cost_centre: CostCentreData | None


class ApprovalData(ResponseSchema):
    id: UUID
    kind: ApprovalKind
    status: ApprovalStatus
    title: LocalizedText
    amount_fen: int
    requester: EmployeeData
    assignees: list[EmployeeData]
    decider: EmployeeData | None
    comment: str
    trip_id: UUID | None
    order_id: UUID | None
    claim_id: UUID | None


class LedgerEntryData(ResponseSchema):
    id: UUID
    kind: EntryKind
    amount_fen: int
    posted_at: datetime


class OrderData(ResponseSchema):
    id: UUID
    reference: str
    type: TravelType
    status: OrderStatus
    cancellation_reason: CancellationReason | None
    title: LocalizedText
    supplier: NamedData
    traveller: EmployeeData
    department: str
    cost_centre: CostCentreData | None
    trip_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    in_policy: bool
    price_fen: int
    net_cost_fen: int
    ledger_entries: list[LedgerEntryData]


class ClaimItemData(ResponseSchema):
    expense_date: date
    category: ExpenseCategory
    amount_fen: int
    description: str
    invoice_number: str | None


class ClaimData(ResponseSchema):
    id: UUID
    reference: str
    status: ClaimStatus
    title: LocalizedText
    claimant: EmployeeData
    cost_centre: CostCentreData | None
    trip_id: UUID | None
    order_ids: list[UUID]
    items: list[ClaimItemData]
    company_paid_fen: int
    reimbursable_fen: int
    total_fen: int
    payment_reference: str
    paid_at: datetime | None


class BillSubtotalData(ResponseSchema):
    cost_centre: CostCentreData | None
    travel_type: TravelType
    amount_fen: int


class BillData(ResponseSchema):
    id: UUID
    month: str
    invoice_number: str
    total_fen: int
    order_count: int
    line_count: int
    subtotals: list[BillSubtotalData]
    closed_at: datetime
    issued_at: datetime | None
    fapiao_numbers: list[str]


class TestData(ResponseSchema):
    system: IntegrationSystem
    sender: EmployeeData


EventData = TripData | ApprovalData | OrderData | ClaimData | BillData | TestData


class EventPayload(ResponseSchema):
    type: WebhookEventType
    timestamp: datetime
    company_id: UUID
    currency: Literal["CNY"] = "CNY"
    data: EventData
