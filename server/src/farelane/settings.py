from email.utils import parseaddr
from typing import Annotated, Literal, TypeVar

from cryptography.fernet import Fernet
from pydantic import Field, HttpUrl, IPvAnyNetwork, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from farelane.auth.tokens import parse_private_key


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except (ArgumentError, ValueError):
            raise ValueError("expected postgresql://user:password@host/database") from None
        return database_url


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

    webhook_timeout_seconds: float = Field(default=10, gt=0, le=30)
    # The non-public networks that webhooks may reach, separated by commas.
    webhook_allowed_networks: Annotated[list[IPvAnyNetwork], NoDecode] = []

    @field_validator("webhook_allowed_networks", mode="before")
    @classmethod
    def split_networks(cls, networks: object) -> object:
        return networks.replace(",", " ").split() if isinstance(networks, str) else networks

    @field_validator("token_private_key")
    @classmethod
    def validate_private_key(cls, key: SecretStr) -> SecretStr:
        parse_private_key(key.get_secret_value())
        return key

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("expected an address, or a name and an address in angle brackets")
        return mail_from

    @field_validator("encryption_key")
    @classmethod
    def validate_encryption_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key


class ProductionSettings(Settings):
    supplier_gateway_url: HttpUrl
    supplier_gateway_token: SecretStr


AnySettings = TypeVar("AnySettings", bound=DatabaseSettings)


def load_settings(settings_type: type[AnySettings]) -> AnySettings:
    """Read the environment, or exit with a message that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
