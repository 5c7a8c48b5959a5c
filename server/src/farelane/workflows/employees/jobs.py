from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from farelane.companies.access import list_admins
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.mail import (
    MAIL_BATCH_SIZE,
    MAIL_CONCURRENCY,
    MAIL_LIFETIME,
    MAIL_RETRY_DELAY,
    Mail,
    Mailer,
    UndeliverableMailError,
    open_mailer,
)
from farelane.core.topics import Topic, publish_topic
from farelane.due_rows import RowQueue, log_row_failure, process_due_batches
from farelane.runtime import Runtime

INVITATION_MAILS = RowQueue(
    name="invitation_mails",
    due_at=User.invitation_mail_due_at,
    retry_delay=MAIL_RETRY_DELAY,
    batch_size=MAIL_BATCH_SIZE,
    concurrency=MAIL_CONCURRENCY,
)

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
    await process_due_batches(runtime, INVITATION_MAILS, send_invitations)


def build_mail(user: User) -> Mail:
    return Mail(
        recipient=user.email,
        subject=MAIL_SUBJECT.interpolate(company=user.company.name).translate(user.language),
        body=MAIL_BODY.interpolate(company=user.company.name, email=user.email).translate(user.language),
    )


async def send_invitations(runtime: Runtime, user_ids: list[UUID]) -> None:
    statement = select(User).where(User.id.in_(user_ids)).options(joinedload(User.company))
    async with runtime.read_sessions() as session:
        users = (await session.scalars(statement)).all()
    async with open_mailer(runtime.settings) as mailer:
        for user in users:
            with log_row_failure(user.id):
                await send_invitation(runtime, mailer, user)


async def send_invitation(runtime: Runtime, mailer: Mailer, user: User) -> None:
    is_undeliverable = False
    # Anyone can create a company, so its mail waits for `farelane activate-company`, which queues it again.
    if user.company.is_activated and user.invited_at and runtime.get_now() < user.invited_at + MAIL_LIFETIME:
        try:
            await mailer.send_mail(build_mail(user))
        except UndeliverableMailError:
            is_undeliverable = True
    # A different `invited_at` means that the invitation was renewed meanwhile, and its mail is still due.
    statement = update(User).where(User.id == user.id, User.invited_at == user.invited_at)
    async with runtime.sessions.begin() as session:
        await session.execute(
            statement.values(invitation_mail_due_at=None, is_invitation_undeliverable=is_undeliverable)
        )
        if is_undeliverable:
            admins = await list_admins(session, user.company_id)
            publish_topic(session, Topic.PROFILE, [admin.id for admin in admins])
