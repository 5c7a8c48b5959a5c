"""A column that stores these ciphertexts must be listed in `farelane.reencryption`."""

from typing import TypeVar

from cryptography.fernet import MultiFernet
from pydantic import BaseModel

from farelane.settings import Settings, parse_encryption_keys

Model = TypeVar("Model", bound=BaseModel)


def create_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet(parse_encryption_keys(settings.encryption_key))


def encrypt_model(settings: Settings, model: BaseModel) -> bytes:
    return create_cipher(settings).encrypt(model.model_dump_json().encode())


def decrypt_model(settings: Settings, model_type: type[Model], ciphertext: bytes) -> Model:
    return model_type.model_validate_json(create_cipher(settings).decrypt(ciphertext))
