import base64
import hmac
from datetime import datetime

from standardwebhooks import Webhook

STANDARD_SECRET_PREFIX = "whsec_"
STANDARD_KEY_LENGTHS = range(24, 65)


def is_standard_secret(secret: str) -> bool:
    """Return whether `secret` is the prefix and the base64 of a key of 24 to 64 bytes."""
    try:
        key = base64.b64decode(secret.removeprefix(STANDARD_SECRET_PREFIX), validate=True)
    except ValueError:
        return False
    return secret.startswith(STANDARD_SECRET_PREFIX) and len(key) in STANDARD_KEY_LENGTHS


def sign_standard_request(secret: str, *, message_id: str, sent_at: datetime, body: str) -> str:
    return Webhook(secret).sign(message_id, sent_at, body)


def calculate_hmac(*, key: str, message: str) -> str:
    return base64.b64encode(hmac.digest(key.encode(), message.encode(), "sha256")).decode()


def sign_dingtalk_request(secret: str, *, timestamp_ms: int) -> str:
    return calculate_hmac(key=secret, message=f"{timestamp_ms}\n{secret}")


def sign_feishu_request(secret: str, *, timestamp_seconds: int) -> str:
    return calculate_hmac(key=f"{timestamp_seconds}\n{secret}", message="")
