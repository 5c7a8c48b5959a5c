from datetime import datetime
from functools import lru_cache, partial
from uuid import UUID

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from jwt.algorithms import ECAlgorithm
from jwt.types import Options

from farelane.core.schemas import PublicKey
from farelane.settings import parse_private_key

ALGORITHM = "ES256"
ISSUER = "farelane"
VERIFIED_TOKEN_COUNT = 2048


def serialize_private_key(private_key: ec.EllipticCurvePrivateKey) -> str:
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class TokenSigner:
    def __init__(self, private_key_pem: str) -> None:
        private_key = parse_private_key(private_key_pem)
        self._private_key = jwt.Key.load(private_key, ALGORITHM)
        self._public_key = jwt.Key.load(private_key.public_key(), ALGORITHM)
        self.public_jwk = PublicKey.model_validate(ECAlgorithm.to_jwk(private_key.public_key(), as_dict=True))
        options: Options = {"verify_exp": False}
        decode = partial(
            jwt.decode, key=self._public_key, algorithms=[ALGORITHM], options=options, issuer=ISSUER
        )
        # Verifying a signature takes a tenth of a list request. An invalid token raises, so it is not cached.
        self._decode_token = lru_cache(VERIFIED_TOKEN_COUNT)(decode)

    def sign_token(self, *, sign_in_id: UUID, email: str, expires_at: datetime) -> str:
        claims = {"iss": ISSUER, "sub": email, "jti": str(sign_in_id), "exp": expires_at}
        return jwt.encode(claims, self._private_key, ALGORITHM)

    def read_sign_in_id(self, token: str) -> UUID | None:
        """Return None for an invalid token. The caller checks expiry, on the sign-in's row."""
        try:
            return UUID(self._decode_token(token)["jti"])
        except jwt.InvalidTokenError:
            return None
