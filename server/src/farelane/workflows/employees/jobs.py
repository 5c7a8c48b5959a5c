from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import joinedload

from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.mail import MAIL_LIFETIME, MAIL_RETRY_DELAY, send_mail
from farelane.due_rows import process_due_rows
from farelane.runtime import Runtime

MAIL_SUBJECT = LocalizedText(en="{company} invites you to Farelane", zh="{company} 邀请你加入 Farelane")
MAIL_BODY = LocalizedText(
    en="{company} books its business travel with Farelane, and has invited you.\n\n"
    "Open the Farelane app, sign in as {email} and accept the invitation.\n\n"
    "If you don't work there, ignore this mail. Nothing happens unless you accept.",
    zh="{company} 使用 Farelane 预订差旅，现邀请你加入。\n\n"
    "请打开 Farelane 应用，使用 {email} 登录并接受邀请。\n\n"
    "如果你不是该企业的员工，请忽略此邮件。未接受邀请不会有任何影响。",
)


async def send_invitation_mails(runtime: Runtime) -> None:
    await process_due_rows(
        runtime, User.invitation_mail_due_at, send_invitation_mail, retry_delay=MAIL_RETRY_DELAY
    )


async def send_invitation_mail(runtime: Runtime, user_id: UUID) -> None:
    async with runtime.sessions.begin() as session:
        user = await session.get_one(User, user_id, options=[joinedload(User.company)])
    # Anyone can create a company, so its mail waits for `farelane activate-company`, which queues it again.
    if user.company.is_activated and user.invited_at and runtime.get_now() < user.invited_at + MAIL_LIFETIME:
        await send_mail(
            runtime.settings,
            recipient=user.email,
            subject=MAIL_SUBJECT.interpolate(company=user.company.name).translate(user.language),
            body=MAIL_BODY.interpolate(company=user.company.name, email=user.email).translate(user.language),
        )
    # A different `invited_at` means that the invitation was renewed meanwhile, and its mail is still due.
    statement = update(User).where(User.id == user_id, User.invited_at == user.invited_at)
    async with runtime.sessions.begin() as session:
        await session.execute(statement.values(invitation_mail_due_at=None))
