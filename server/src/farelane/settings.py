from email.utils import parseaddr
from typing import Annotated, Literal, TypeVar

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import (
    BeforeValidator,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def split_networks(networks: object) -> object:
    return networks.replace(",", " ").split() if isinstance(networks, str) else networks


# Addresses or CIDR networks, separated by commas.
Networks = Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_networks)]


def parse_encryption_keys(keys: SecretStr) -> list[Fernet]:
    return [Fernet(key.strip()) for key in keys.get_secret_value().split(",")]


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


class EncryptionSettings(DatabaseSettings):
    # Fernet keys, separated by commas. The first encrypts, and any of them decrypts.
    encryption_key: SecretStr

    @field_validator("encryption_key")
    @classmethod
    def validate_encryption_keys(cls, keys: SecretStr) -> SecretStr:
        parse_encryption_keys(keys)
        return keys


def parse_private_key(pem: str) -> ec.EllipticCurvePrivateKey:
    private_key = serialization.load_pem_private_key(pem.encode(), password=None)
    if not isinstance(private_key, ec.EllipticCurvePrivateKey) or private_key.curve.name != "secp256r1":
        raise ValueError("expected an EC private key on the P-256 curve")
    return private_key


class Settings(EncryptionSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    token_private_key: SecretStr
    code_hash_key: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str
    # The address at which phones reach this server. Mails link to it.
    public_url: HttpUrl

    # An approval makes two supplier calls, and both must end within the app's 15 s timeout.
    supplier_timeout_seconds: float = Field(default=7, gt=0, le=7)

    webhook_timeout_seconds: float = Field(default=10, gt=0, le=30)
    # The non-public networks that webhooks may reach.
    webhook_allowed_networks: Networks = []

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


class ProductionSettings(Settings):
    supplier_gateway_url: HttpUrl
    supplier_gateway_token: SecretStr
    log_level: Literal["info", "warning", "error"] = "info"


class ServingSettings(ProductionSettings):
    # The proxies whose X-Forwarded-For is trusted. uvicorn's own command reads the same variable.
    forwarded_allow_ips: Networks = []


AnySettings = TypeVar("AnySettings", bound=DatabaseSettings)


def load_settings(settings_type: type[AnySettings]) -> AnySettings:
    """Read the environment, or exit with a message that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
