from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from farelane.audit.actions import AuditAction
from farelane.auth.dependencies import CurrentAdmin, RequestLanguage
from farelane.runtime import AppRuntime, Transaction
from farelane.workflows.locator.exports import export_travellers
from farelane.workflows.locator.schemas import LocatedTraveller, LocatorQuery
from farelane.workflows.locator.service import locate_travellers

router = APIRouter(prefix="/admin", tags=["locator"])


@router.get("/traveller-locations")
async def list_traveller_locations(
    query: Annotated[LocatorQuery, Query()], admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> list[LocatedTraveller]:
    """Each call is audited."""
    return await locate_travellers(
        session,
        runtime.settings,
        query,
        admin=admin,
        audit_action=AuditAction.LOCATIONS_VIEWED,
        now=runtime.get_now(),
    )


@router.get("/traveller-locations.csv", response_class=StreamingResponse)
async def export_traveller_locations(
    query: Annotated[LocatorQuery, Query()],
    admin: CurrentAdmin,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> StreamingResponse:
    """Each call is audited."""
    travellers = await locate_travellers(
        session,
        runtime.settings,
        query,
        admin=admin,
        audit_action=AuditAction.LOCATIONS_EXPORTED,
        now=runtime.get_now(),
    )
    return export_travellers(travellers, query, language)
