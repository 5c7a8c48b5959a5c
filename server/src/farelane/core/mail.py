import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from farelane.settings import Settings

# For one mail and its connection. A sign-in code must be sent within the app's 15 s timeout.
SMTP_TIMEOUT_SECONDS = 10
QUIT_TIMEOUT_SECONDS = 1
MAIL_RETRY_DELAY = timedelta(minutes=5)
# After this long a queued mail is no longer retried.
MAIL_LIFETIME = timedelta(days=7)
# The bulk mails that share a connection, and the connections that each mail job opens at once.
MAIL_BATCH_SIZE = 10
MAIL_CONCURRENCY = 5
# The server's own settings are at fault, so the mail is retried.
AUTHENTICATION_REQUIRED_CODE = 530


class MailError(Exception):
    """The SMTP server was unreachable, or did not accept the mail."""


class UndeliverableMailError(MailError):
    """The SMTP server refused the recipient or the content permanently, with a 5xx code."""


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    body: str


def build_message(mail: Mail, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body)
    return message


def is_permanent_refusal(error: Exception) -> bool:
    refusal = error.recipients[0] if isinstance(error, aiosmtplib.SMTPRecipientsRefused) else error
    return (
        isinstance(refusal, aiosmtplib.SMTPRecipientRefused | aiosmtplib.SMTPDataError)
        and refusal.code >= 500
        and refusal.code != AUTHENTICATION_REQUIRED_CODE
    )


@dataclass(frozen=True)
class Mailer:
    """Sends mails over one connection, which the first of them opens."""

    settings: Settings
    client: aiosmtplib.SMTP

    async def send_mail(self, mail: Mail) -> None:
        """Return as soon as the SMTP server has accepted `mail`."""
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                if not self.client.is_connected:
                    await self.client.connect()
                await self.client.send_message(build_message(mail, sender=self.settings.mail_from))
        except (aiosmtplib.SMTPException, OSError) as error:
            self.client.close()
            error_type = UndeliverableMailError if is_permanent_refusal(error) else MailError
            address = f"{self.settings.smtp_host}:{self.settings.smtp_port}"
            raise error_type(f"sending through {address} failed") from error


@asynccontextmanager
async def open_mailer(settings: Settings) -> AsyncIterator[Mailer]:
    client = aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        start_tls=settings.smtp_security == "starttls",
        use_tls=settings.smtp_security == "tls",
    )
    try:
        yield Mailer(settings, client)
        # The mails were accepted, so a failed QUIT is no reason to send them again.
        with suppress(aiosmtplib.SMTPException, OSError):
            await client.quit(timeout=QUIT_TIMEOUT_SECONDS)
    finally:
        client.close()
