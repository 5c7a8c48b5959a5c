from uuid import UUID

from fastapi import APIRouter, Depends

from farelane.auth.dependencies import CurrentUser
from farelane.runtime import AppRuntime
from farelane.travel.offers.rate_limit import enforce_search_limit
from farelane.travel.proposals.estimates import estimate_budget
from farelane.travel.proposals.schemas import BudgetEstimate, EstimateForm, TripProposal
from farelane.travel.proposals.service import propose_bookings

router = APIRouter(prefix="/trips", tags=["trips"], dependencies=[Depends(enforce_search_limit)])


@router.post("/estimate")
async def estimate_trip_budget(form: EstimateForm, user: CurrentUser, runtime: AppRuntime) -> BudgetEstimate:
    """Nothing is stored."""
    return await estimate_budget(runtime, user=user, form=form)


@router.get("/{trip_id}/proposal")
async def get_trip_proposal(trip_id: UUID, user: CurrentUser, runtime: AppRuntime) -> TripProposal:
    """Rank offers for each of the user's gaps. `POST /bookings` takes the chosen ones."""
    return await propose_bookings(runtime, user=user, trip_id=trip_id)
