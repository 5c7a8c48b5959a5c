"""A claim as `ClaimView` shows it, selected by columns."""

from typing import Any

from sqlalchemy import ColumnElement, Row, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.companies.models import User
from farelane.companies.schemas import Person
from farelane.core.pagination import PageRequest, RowPage, build_page, restrict_to_page
from farelane.expenses.models import CLAIM_NET_COST_FEN, Claim, build_claim_title
from farelane.expenses.schemas import ClaimView
from farelane.travel.trips.models import Trip
from farelane.travel.trips.schemas import TripReference

PAYER = aliased(User)
SELECT_CLAIM_VIEWS = (
    select(
        Claim.id,
        Claim.reference,
        Claim.status,
        Claim.purpose,
        Claim.user_id,
        User.name.label("claimant_name"),
        Claim.trip_id,
        Trip.purpose.label("trip_purpose"),
        Claim.reimbursable_fen,
        Claim.submitted_net_cost_fen,
        CLAIM_NET_COST_FEN.label("net_cost_fen"),
        Claim.flags,
        Claim.submitted_at,
        Claim.return_note,
        Claim.payer_id,
        PAYER.name.label("payer_name"),
        Claim.payment_reference,
        Claim.paid_at,
        Claim.created_at,
    )
    .join_from(Claim, User, User.id == Claim.user_id)
    .outerjoin(PAYER, PAYER.id == Claim.payer_id)
    .outerjoin(Trip, Trip.id == Claim.trip_id)
)


def build_claim_view(row: Row[*tuple[Any, ...]]) -> ClaimView:
    company_paid_fen = row.net_cost_fen if row.submitted_net_cost_fen is None else row.submitted_net_cost_fen
    return ClaimView(
        id=row.id,
        reference=row.reference,
        title=build_claim_title(row.reference, row.purpose, row.trip_purpose),
        status=row.status,
        claimant=Person(id=row.user_id, name=row.claimant_name),
        trip=TripReference(id=row.trip_id, purpose=row.trip_purpose) if row.trip_id else None,
        total_fen=company_paid_fen + row.reimbursable_fen,
        company_paid_fen=company_paid_fen,
        reimbursable_fen=row.reimbursable_fen,
        adjustment_fen=row.net_cost_fen - company_paid_fen,
        adjusted_total_fen=row.net_cost_fen + row.reimbursable_fen,
        flags=row.flags,
        submitted_at=row.submitted_at,
        return_note=row.return_note,
        payer=Person(id=row.payer_id, name=row.payer_name) if row.payer_id else None,
        payment_reference=row.payment_reference,
        paid_at=row.paid_at,
        created_at=row.created_at,
    )


async def fetch_claim_page(
    session: AsyncSession, page: PageRequest, *conditions: ColumnElement[bool]
) -> RowPage[ClaimView]:
    rows = await session.execute(restrict_to_page(SELECT_CLAIM_VIEWS.where(*conditions), Claim, page))
    return build_page([build_claim_view(row) for row in rows], page)
