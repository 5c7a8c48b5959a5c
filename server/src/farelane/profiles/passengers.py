"""Which of a passenger's details a supplier gets for an offer."""

from dataclasses import dataclass

from farelane.cities.catalog import is_international_route
from farelane.companies.models import User
from farelane.profiles.models import Guest
from farelane.profiles.traveller_details import StoredDocument, read_traveller_details
from farelane.settings import Settings
from farelane.suppliers.details import Details, LegDetails
from farelane.suppliers.schemas import Document, DocumentType, Passenger

# In order of preference.
DOMESTIC_DOCUMENT_TYPES = [
    DocumentType.RESIDENT_ID,
    DocumentType.HONG_KONG_MACAO_PERMIT,
    DocumentType.TAIWAN_PERMIT,
    DocumentType.PASSPORT,
]


@dataclass(frozen=True)
class PassengerDetails:
    name: str
    mobile: str | None
    # Empty if the travel type needs no document.
    accepted_document_types: list[DocumentType]
    document: StoredDocument | None

    @property
    def is_complete(self) -> bool:
        return not self.accepted_document_types or bool(self.document and self.mobile)

    @property
    def needs_passport(self) -> bool:
        return self.accepted_document_types == [DocumentType.PASSPORT]

    def build_passenger(self) -> Passenger:
        if self.document is None:
            return Passenger(name=self.name, mobile=self.mobile, document=None)
        document = Document(type=self.document.type, number=self.document.number)
        return Passenger(name=self.document.legal_name, mobile=self.mobile, document=document)


def list_accepted_documents(details: Details) -> list[DocumentType]:
    if not isinstance(details, LegDetails):
        return []
    return [DocumentType.PASSPORT] if is_international_route(*details.city_ids) else DOMESTIC_DOCUMENT_TYPES


def select_passenger_details(
    settings: Settings, passenger: User | Guest, details: Details
) -> PassengerDetails:
    stored = read_traveller_details(settings, passenger)
    accepted_types = list_accepted_documents(details)
    document = next((stored.documents[kind] for kind in accepted_types if kind in stored.documents), None)
    return PassengerDetails(passenger.name, stored.mobile, accepted_types, document)
