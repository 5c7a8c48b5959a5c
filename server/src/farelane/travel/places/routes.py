from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser, RequestLanguage
from farelane.cities.addresses import PlaceReference, resolve_place
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.supplier_calls import call_supplier
from farelane.suppliers.schemas import RideFeature
from farelane.travel.places import service
from farelane.travel.places.models import PlaceLabel
from farelane.travel.places.schemas import PersonalPlaces

router = APIRouter(tags=["places"])


@router.get("/me/places")
async def get_personal_places(
    user: CurrentUser, language: RequestLanguage, session: ReadSession, runtime: AppRuntime
) -> PersonalPlaces:
    return await service.get_personal_places(session, user=user, language=language, now=runtime.get_now())


@router.put("/me/places/{label}", status_code=204)
async def save_place(
    label: PlaceLabel, form: PlaceReference, user: CurrentUser, session: Transaction
) -> None:
    await service.save_place(session, user=user, label=label, location=resolve_place(form))


@router.delete("/me/places/{label}", status_code=204)
async def delete_saved_place(label: PlaceLabel, user: CurrentUser, session: Transaction) -> None:
    await service.delete_saved_place(session, user=user, label=label)


@router.get("/rides/features")
async def list_ride_features(_user: CurrentUser, runtime: AppRuntime) -> list[RideFeature]:
    """Return the features that at least one supplier has."""
    suppliers = await call_supplier(runtime, runtime.gateway.list_suppliers())
    return [
        feature for feature in RideFeature if any(feature in supplier.ride_features for supplier in suppliers)
    ]
