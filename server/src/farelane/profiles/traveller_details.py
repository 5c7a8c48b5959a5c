"""The details that carriers need. They are stored encrypted and leave the server masked,
except that users can read their own legal names.
"""

import re

from pydantic import BaseModel

from farelane.companies.models import User
from farelane.core.encryption import decrypt_model, encrypt_model
from farelane.profiles.models import Guest
from farelane.profiles.schemas import (
    MaskedDocument,
    MaskedTravellerDetails,
    OwnDocument,
    TravellerDetailsForm,
)
from farelane.settings import Settings
from farelane.suppliers.schemas import DocumentType


class StoredDocument(BaseModel):
    type: DocumentType
    legal_name: str
    number: str


class TravellerDetails(BaseModel):
    mobile: str | None = None
    documents: dict[DocumentType, StoredDocument] = {}


def read_traveller_details(settings: Settings, passenger: User | Guest) -> TravellerDetails:
    if passenger.encrypted_traveller_details is None:
        return TravellerDetails()
    return decrypt_model(settings, TravellerDetails, passenger.encrypted_traveller_details)


def update_traveller_details(
    settings: Settings, passenger: User | Guest, form: TravellerDetailsForm
) -> TravellerDetails:
    details = read_traveller_details(settings, passenger)
    details.mobile = form.mobile or details.mobile
    if form.document:
        details.documents[form.document.type] = StoredDocument(**form.document.model_dump())
    passenger.encrypted_traveller_details = encrypt_model(settings, details)
    return details


def delete_document(settings: Settings, user: User, document_type: DocumentType) -> TravellerDetails:
    details = read_traveller_details(settings, user)
    details.documents.pop(document_type, None)
    user.encrypted_traveller_details = encrypt_model(settings, details)
    return details


def mask_mobile(mobile: str | None) -> str | None:
    if mobile is None:
        return None
    number = mobile.removeprefix("+86")
    visible_count = 4 if len(number) >= 11 else 2
    return f"{number[:3]} •••• {number[-visible_count:]}"


def mask_document(document: StoredDocument) -> MaskedDocument:
    visible_count = len(document.number) // 4
    return MaskedDocument(
        type=document.type,
        # Keeps the first character of each word.
        masked_legal_name=re.sub(r"\B\w", "•", document.legal_name),
        masked_number=f"{document.number[:visible_count]} •••• {document.number[-visible_count:]}",
    )


def mask_traveller_details(details: TravellerDetails) -> MaskedTravellerDetails:
    return MaskedTravellerDetails(
        masked_mobile=mask_mobile(details.mobile),
        documents=[
            OwnDocument(**dict(mask_document(document)), legal_name=document.legal_name)
            for document in details.documents.values()
        ],
    )
