from datetime import datetime
from uuid import UUID

from farelane.core.schemas import ResponseSchema
from farelane.ledger.models import EntryKind


class LedgerEntryView(ResponseSchema):
    id: UUID
    kind: EntryKind
    amount_fen: int
    posted_at: datetime
