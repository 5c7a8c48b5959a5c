from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from farelane.companies.schemas import Person
from farelane.core.schemas import Name, RequestSchema, ResponseSchema
from farelane.profiles.documents import normalize_mobile
from farelane.profiles.schemas import DocumentForm, MaskedTravellerDetails, TravellerDetailsForm

MAX_TRAVELLER_COUNT = 9


class TravellerReference(ResponseSchema):
    """An employee or a guest."""

    id: UUID
    name: str
    is_guest: bool


class GuestForm(RequestSchema):
    name: Name
    mobile: Annotated[Name, AfterValidator(normalize_mobile)]
    document: DocumentForm


class GuestChanges(TravellerDetailsForm):
    name: Name | None = None


class GuestView(MaskedTravellerDetails):
    id: UUID
    name: str


class BookableTravellers(ResponseSchema):
    """Whom the user can book for besides themselves. An admin can also book for any other employee."""

    # Those who named the user as their arranger.
    arranged_employees: list[Person]
    # The other travellers of the user's approved trips that have not ended.
    trip_companions: list[Person]
    guests: list[GuestView]
