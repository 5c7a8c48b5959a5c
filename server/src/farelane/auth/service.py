import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from farelane.auth.errors import CodeNotSentError, InvalidCodeError
from farelane.auth.models import SignIn, SignInCode
from farelane.auth.rate_limits import enforce_rate_limits, revert_count
from farelane.auth.schemas import Credentials
from farelane.core.language import Language, LocalizedText
from farelane.core.mail import Mail, MailError, open_mailer
from farelane.runtime import Runtime

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
TOKEN_LIFETIME = timedelta(days=30)

MAIL_SUBJECT = LocalizedText(en="{code} is your Farelane code", zh="{code} 是你的 Farelane 验证码")
MAIL_BODY = LocalizedText(
    en="Enter {code} in the Farelane app within 10 minutes.\n\nIf you didn't ask for it, ignore this mail.",
    zh="请在 10 分钟内在 Farelane 应用中输入 {code}。\n\n如非本人操作，请忽略此邮件。",
)


def hash_code(runtime: Runtime, *, email: str, code: str) -> str:
    key = runtime.settings.code_hash_key.get_secret_value().encode()
    return hmac.digest(key, f"{email} {code}".encode(), "sha256").hex()


async def send_code(runtime: Runtime, *, email: str, language: Language, client_ip: str) -> None:
    """Mail a new code, which replaces any earlier one.

    A failed mail does not count toward the limit of `email`. Its code is therefore never stored, or each
    failure would allow `MAX_ATTEMPT_COUNT` more guesses.
    """
    counted_request = await enforce_rate_limits(runtime, action="code", email=email, client_ip=client_ip)
    code = f"{secrets.randbelow(1_000_000):06}"
    mail = Mail(
        recipient=email,
        subject=MAIL_SUBJECT.interpolate(code=code).translate(language),
        body=MAIL_BODY.interpolate(code=code).translate(language),
    )
    try:
        async with open_mailer(runtime.settings) as mailer:
            await mailer.send_mail(mail)
    except MailError as error:
        logger.exception("Sign-in code was not sent")
        await revert_count(runtime, counted_request)
        raise CodeNotSentError from error
    await store_code(runtime, email=email, code=code)


async def store_code(runtime: Runtime, *, email: str, code: str) -> None:
    values = {
        "code_hash": hash_code(runtime, email=email, code=code),
        "attempt_count": 0,
        "expires_at": runtime.get_now() + CODE_LIFETIME,
    }
    upsert = insert(SignInCode).values(email=email, **values)
    async with runtime.sessions.begin() as session:
        await session.execute(upsert.on_conflict_do_update(index_elements=[SignInCode.email], set_=values))


async def verify_code(runtime: Runtime, *, email: str, code: str) -> Credentials:
    now = runtime.get_now()
    sign_in = SignIn(email=email, expires_at=now + TOKEN_LIFETIME)
    async with runtime.sessions.begin() as session:
        stored = await session.get(SignInCode, email, with_for_update=True)
        if stored is None or stored.expires_at <= now or stored.attempt_count >= MAX_ATTEMPT_COUNT:
            raise InvalidCodeError
        is_correct = hmac.compare_digest(stored.code_hash, hash_code(runtime, email=email, code=code))
        if is_correct:
            await session.delete(stored)
            session.add(sign_in)
        else:
            stored.attempt_count += 1
    # Raised after the commit, so that the attempt counts.
    if not is_correct:
        raise InvalidCodeError
    signer = runtime.token_signer
    return Credentials(
        token=signer.sign_token(sign_in_id=sign_in.id, email=email, expires_at=sign_in.expires_at),
        public_key=signer.public_jwk,
    )
