from typing import TypeVar

from cryptography.fernet import Fernet
from pydantic import BaseModel

from farelane.settings import Settings

Model = TypeVar("Model", bound=BaseModel)


def encrypt_model(settings: Settings, model: BaseModel) -> bytes:
    return Fernet(settings.encryption_key.get_secret_value()).encrypt(model.model_dump_json().encode())


def decrypt_model(settings: Settings, model_type: type[Model], ciphertext: bytes) -> Model:
    plaintext = Fernet(settings.encryption_key.get_secret_value()).decrypt(ciphertext)
    return model_type.model_validate_json(plaintext)
