"""The amounts and flags that a form's items would be saved with."""

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.expenses.duplicates import find_holder, list_document_uses
from farelane.expenses.item_checks import flag_items
from farelane.expenses.items import build_items
from farelane.expenses.models import ClaimFlag
from farelane.expenses.schemas import ClaimPreview, ClaimPreviewForm, ItemAssessment
from farelane.expenses.service import get_own_trip, initialize_claim
from farelane.policies.queries import get_user_policy
from farelane.runtime import Runtime


async def preview_claim(
    session: AsyncSession, runtime: Runtime, *, user: User, form: ClaimPreviewForm
) -> ClaimPreview:
    claim = initialize_claim(user, runtime.get_now())
    claim.trip = await get_own_trip(session, user=user, trip_id=form.trip_id) if form.trip_id else None
    items = await build_items(session, claim, form.items, await get_user_policy(session, user))
    await flag_items(session, items, claimant=user, trip=claim.trip, settings=runtime.settings)
    uses = await list_document_uses(session, user.company_id, items)
    for item in items:
        if find_holder(item, uses):
            item.flags.append(ClaimFlag.ALREADY_CLAIMED)
    return ClaimPreview(items=[ItemAssessment.model_validate(item) for item in items])
