import asyncio
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from farelane.settings import Settings

# For the whole exchange, which must end within the app's 15 s timeout.
SMTP_TIMEOUT_SECONDS = 10
MAIL_RETRY_DELAY = timedelta(minutes=5)
# After this long a queued mail is no longer retried.
MAIL_LIFETIME = timedelta(days=7)


class MailError(Exception):
    """The SMTP server was unreachable or refused the message."""


async def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(body)
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                start_tls=settings.smtp_security == "starttls",
                use_tls=settings.smtp_security == "tls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailError(f"sending through {settings.smtp_host}:{settings.smtp_port} failed") from error
