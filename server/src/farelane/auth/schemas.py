from typing import Literal

from farelane.core.schemas import Email, Name, RequestSchema, ResponseSchema


class CodeForm(RequestSchema):
    email: Email


class VerificationForm(CodeForm):
    code: Name


class PublicKey(ResponseSchema):
    """A JSON Web Key."""

    kty: Literal["EC"]
    crv: Literal["P-256"]
    x: str
    y: str


class Credentials(ResponseSchema):
    token: str
    public_key: PublicKey
