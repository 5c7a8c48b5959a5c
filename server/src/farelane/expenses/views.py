"""A claim as `ClaimView` shows it."""

from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from farelane.companies.schemas import Person
from farelane.expenses.models import VIEW_GROUP, Claim, build_claim_title
from farelane.expenses.schemas import ClaimView
from farelane.travel.trips.schemas import TripReference

SELECT_CLAIM_VIEWS = (
    select(Claim).options(undefer_group(VIEW_GROUP)).execution_options(populate_existing=True)
)


def build_claim_view(claim: Claim) -> ClaimView:
    company_paid_fen = (
        claim.net_cost_fen if claim.submitted_net_cost_fen is None else claim.submitted_net_cost_fen
    )
    return ClaimView(
        id=claim.id,
        reference=claim.reference,
        title=build_claim_title(claim.reference, claim.purpose, claim.trip_purpose),
        status=claim.status,
        claimant=Person(id=claim.user_id, name=claim.claimant_name),
        trip=TripReference(id=claim.trip_id, purpose=claim.trip_purpose) if claim.trip_id else None,
        total_fen=company_paid_fen + claim.reimbursable_fen,
        company_paid_fen=company_paid_fen,
        reimbursable_fen=claim.reimbursable_fen,
        adjustment_fen=claim.net_cost_fen - company_paid_fen,
        adjusted_total_fen=claim.net_cost_fen + claim.reimbursable_fen,
        flags=claim.flags,
        submitted_at=claim.submitted_at,
        return_note=claim.return_note,
        payer=Person(id=claim.payer_id, name=claim.payer_name) if claim.payer_id else None,
        payment_reference=claim.payment_reference,
        paid_at=claim.paid_at,
        created_at=claim.created_at,
    )
