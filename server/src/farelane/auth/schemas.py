from farelane.core.schemas import Email, Name, PublicKey, RequestSchema, ResponseSchema


class CodeForm(RequestSchema):
    email: Email


class VerificationForm(CodeForm):
    code: Name


class Credentials(ResponseSchema):
    token: str
    public_key: PublicKey
