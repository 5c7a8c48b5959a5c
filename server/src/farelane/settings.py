from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    token_private_key: SecretStr
    encryption_key: SecretStr
    code_hash_key: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str

    # An approval makes two supplier calls, and both must end within the app's 15 s timeout.
    supplier_timeout_seconds: float = Field(default=7, gt=0, le=7)


class ProductionSettings(Settings):
    supplier_gateway_url: HttpUrl
    supplier_gateway_token: SecretStr
