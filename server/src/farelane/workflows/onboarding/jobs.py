"""Mails a declined applicant, who has no user to hold a notification."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import joinedload

from farelane.companies.models import JoinRequest
from farelane.core.language import LocalizedText
from farelane.core.mail import MAIL_LIFETIME, MAIL_RETRY_DELAY, Mail, UndeliverableMailError, open_mailer
from farelane.due_rows import RowQueue, process_due_rows
from farelane.runtime import Runtime

DECLINE_MAILS = RowQueue(
    name="decline_mails", due_at=JoinRequest.decline_mail_due_at, retry_delay=MAIL_RETRY_DELAY
)

MAIL_SUBJECT = LocalizedText(en="{company} declined your request to join", zh="{company} 未通过你的加入申请")
MAIL_BODY = LocalizedText(
    en="An admin of {company} declined your request to join it on Farelane.\n\n"
    "If you work there, ask an admin to invite you, or join with your work e-mail address.",
    zh="{company} 的管理员未通过你在 Farelane 的加入申请。\n\n"
    "如果你是该企业的员工，请联系管理员邀请你，或使用工作邮箱加入。",
)


async def send_decline_mails(runtime: Runtime) -> None:
    await process_due_rows(runtime, DECLINE_MAILS, send_decline_mail)


def build_mail(request: JoinRequest) -> Mail:
    return Mail(
        recipient=request.email,
        subject=MAIL_SUBJECT.interpolate(company=request.company.name).translate(request.language),
        body=MAIL_BODY.interpolate(company=request.company.name).translate(request.language),
    )


async def send_decline_mail(runtime: Runtime, request_id: UUID) -> None:
    async with runtime.read_sessions() as session:
        request = await session.get(JoinRequest, request_id, options=[joinedload(JoinRequest.company)])
    if request and request.declined_at and runtime.get_now() < request.declined_at + MAIL_LIFETIME:
        with suppress(UndeliverableMailError):
            async with open_mailer(runtime.settings) as mailer:
                await mailer.send_mail(build_mail(request))
    async with runtime.sessions.begin() as session:
        await session.execute(
            update(JoinRequest).where(JoinRequest.id == request_id).values(decline_mail_due_at=None)
        )
