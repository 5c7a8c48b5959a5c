from fastapi import APIRouter

from farelane.auth.dependencies import CurrentSignIn, CurrentUser
from farelane.companies.access import lock_user
from farelane.profiles import service, traveller_details
from farelane.profiles.schemas import Account, MaskedTravellerDetails, ProfileForm, TravellerDetailsForm
from farelane.profiles.traveller_details import mask_traveller_details, read_traveller_details
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.suppliers.schemas import DocumentType

router = APIRouter(prefix="/me", tags=["profiles"])


@router.get("")
async def get_account(sign_in: CurrentSignIn, session: ReadSession) -> Account:
    return await service.get_account(session, sign_in.email)


@router.patch("", status_code=204)
async def update_profile(form: ProfileForm, user: CurrentUser, session: Transaction) -> None:
    await service.update_profile(session, user=user, form=form)


@router.get("/traveller-details")
async def get_traveller_details(user: CurrentUser, runtime: AppRuntime) -> MaskedTravellerDetails:
    return mask_traveller_details(read_traveller_details(runtime.settings, user))


@router.patch("/traveller-details")
async def update_traveller_details(
    form: TravellerDetailsForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> MaskedTravellerDetails:
    locked_user = await lock_user(session, user.id)
    return mask_traveller_details(
        traveller_details.update_traveller_details(runtime.settings, locked_user, form)
    )


@router.delete("/traveller-details/documents/{document_type}")
async def delete_document(
    document_type: DocumentType, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> MaskedTravellerDetails:
    locked_user = await lock_user(session, user.id)
    return mask_traveller_details(
        traveller_details.delete_document(runtime.settings, locked_user, document_type)
    )
