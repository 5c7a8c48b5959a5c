"""An SMTP server that keeps every mail in memory."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import BaseModel


class Mail(BaseModel):
    recipient: str
    subject: str
    body: str


class Mailbox:
    def __init__(self) -> None:
        self.port = 0
        self.prints_mail = False
        self.reset_state()

    def reset_state(self) -> None:
        self.mails: list[Mail] = []
        # The recipient of every attempt, accepted or not.
        self.attempted_recipients: list[str] = []
        self.connection_count = 0
        # The faults to simulate.
        self.delay_seconds = 0.0
        self.refusal_by_recipient: dict[str, str] = {}
        self.stalls_on_quit = False

    def create_protocol(self) -> SMTP:
        self.connection_count += 1
        return SMTP(self, hostname="localhost")

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: list[str]
    ) -> str:
        self.attempted_recipients.append(address)
        if refusal := self.refusal_by_recipient.get(address):
            return refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_QUIT(self, _server: SMTP, _session: Session, _envelope: Envelope) -> str:  # noqa: N802
        if self.stalls_on_quit:
            await asyncio.Event().wait()
        return "221 Bye"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        await asyncio.sleep(self.delay_seconds)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = Mail(recipient=envelope.rcpt_tos[0], subject=message["Subject"], body=message.get_content())
        self.mails.append(mail)
        if self.prints_mail:
            print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        return "250 OK"

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == recipient.lower()]

    def find_sign_in_code(self, recipient: str) -> str | None:
        """Return the latest code that was mailed to `recipient`."""
        matches = (re.match(r"\d{6}\b", mail.subject) for mail in reversed(self.list_mails(recipient)))
        return next((match[0] for match in matches if match), None)


@asynccontextmanager
async def serve_mailbox(port: int = 0) -> AsyncIterator[Mailbox]:
    """Serve on the loopback `port`, or on a free one."""
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(mailbox.create_protocol, "127.0.0.1", port)
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox
