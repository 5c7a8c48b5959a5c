"""Development settings. The keys are constants, so sessions and encrypted data survive a restart."""

import base64
from ipaddress import ip_network

from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import HttpUrl, SecretStr

from farelane.core.tokens import serialize_private_key
from farelane.settings import Settings

KEY_MATERIAL = b"farelane-development-key-only-00"


def create_dev_settings(*, database_url: str, smtp_port: int) -> Settings:
    private_key = ec.derive_private_key(int.from_bytes(KEY_MATERIAL), ec.SECP256R1())
    return Settings(
        database_url=database_url,
        token_private_key=SecretStr(serialize_private_key(private_key)),
        encryption_key=SecretStr(base64.urlsafe_b64encode(KEY_MATERIAL).decode()),
        code_hash_key=SecretStr(KEY_MATERIAL.decode()),
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        mail_from="Farelane <no-reply@farelane.example>",
        public_url=HttpUrl("http://127.0.0.1:8000"),
        webhook_allowed_networks=[ip_network("127.0.0.0/8"), ip_network("::1/128")],
    )
