"""A claim as a row of its claimant's lists. Selecting columns is much faster than loading models."""

from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.database import fetch_dicts
from farelane.expenses.models import CLAIM_NET_COST_FEN, Claim, build_claim_title
from farelane.expenses.schemas import ClaimSummary
from farelane.travel.trips.models import Trip

SELECT_CLAIM_SUMMARIES = select(
    Claim.id,
    Claim.reference,
    Claim.status,
    Claim.purpose,
    Trip.purpose.label("trip_purpose"),
    func.coalesce(Claim.submitted_net_cost_fen, CLAIM_NET_COST_FEN).label("company_paid_fen"),
    Claim.reimbursable_fen,
    Claim.return_note,
    Claim.submitted_at,
    Claim.created_at,
).outerjoin(Claim.trip)


async def fetch_claim_summaries(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> list[ClaimSummary]:
    """`statement` restricts `SELECT_CLAIM_SUMMARIES`."""
    return [
        ClaimSummary(
            **row,
            title=build_claim_title(row["reference"], row["purpose"], row["trip_purpose"]),
            total_fen=row["company_paid_fen"] + row["reimbursable_fen"],
        )
        for row in await fetch_dicts(session, statement)
    ]
