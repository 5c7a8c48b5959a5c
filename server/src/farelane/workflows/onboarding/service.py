"""Creating a company and joining one. An invited employee is inactive until they accept."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.rerouting import reroute_approvals
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.billing.accounts import create_billing_account
from farelane.companies.access import list_admins, lock_company, lock_user
from farelane.companies.email_domains import PUBLIC_MAIL_DOMAINS, get_email_domain
from farelane.companies.models import Company, EmployeeStatus, JoinRequest, Role, User
from farelane.companies.permissions import Permission, has_permission
from farelane.companies.queries import select_invited_users
from farelane.company_settings.service import generate_invite_code
from farelane.core.errors import require_found
from farelane.core.language import Language, LocalizedText
from farelane.core.schemas import compact_code
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import Notification, NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, mark_actions_read, notify_users
from farelane.policies.service import create_default_policy
from farelane.workflows.onboarding.errors import (
    AlreadyMemberError,
    DeactivatedMemberError,
    DomainNotAllowedError,
    InvalidInviteCodeError,
)
from farelane.workflows.onboarding.schemas import JoinForm, NewCompanyForm


async def lock_email(session: AsyncSession, email: str) -> None:
    """Serialize the activations of `email` across companies. Take it before the company's lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


async def is_active_member(session: AsyncSession, email: str) -> bool:
    return await session.scalar(select(User.id).where(User.email == email, User.is_active)) is not None


async def reserve_email(session: AsyncSession, email: str) -> None:
    """Lock `email`, check that it belongs to no company, and discard its pending join request."""
    await lock_email(session, email)
    if await is_active_member(session, email):
        raise AlreadyMemberError
    await delete_join_request(session, email)


async def delete_join_request(session: AsyncSession, email: str) -> None:
    deletion = delete(JoinRequest).where(JoinRequest.email == email).returning(JoinRequest)
    if request := await session.scalar(deletion):
        await mark_join_notices_read(session, request)


async def create_company(
    session: AsyncSession,
    *,
    email: str,
    form: NewCompanyForm,
    language: Language,
    is_activated: bool,
    now: datetime,
) -> User:
    """Create a company with the default policy, and return its first admin."""
    await reserve_email(session, email)
    company = Company(
        name=form.company_name,
        invite_code=generate_invite_code(),
        allowed_email_domains=list({get_email_domain(email)} - PUBLIC_MAIL_DOMAINS),
        is_activated=is_activated,
        created_at=now,
    )
    session.add(company)
    await session.flush()
    admin = User(
        company_id=company.id, email=email, name=form.name, role=Role.ADMIN, language=language, created_at=now
    )
    session.add_all([admin, create_default_policy(company.id), create_billing_account(company)])
    return admin


async def refresh_employee_lists(session: AsyncSession, company_id: UUID) -> None:
    publish_topic(session, Topic.PROFILE, [admin.id for admin in await list_admins(session, company_id)])


async def join_company(
    session: AsyncSession, *, email: str, form: JoinForm, language: Language, now: datetime
) -> None:
    """Add a traveller or, for a public mail domain, ask the company's admins to confirm."""
    await reserve_email(session, email)
    invite_code = compact_code(form.invite_code)
    company = await session.scalar(select(Company).where(Company.invite_code == invite_code))
    if company is None:
        raise InvalidInviteCodeError
    await refresh_employee_lists(session, company.id)
    if await activate_listed_user(session, company_id=company.id, email=email, language=language, now=now):
        return

    request = JoinRequest(
        company_id=company.id, email=email, name=form.name, language=language, created_at=now
    )
    domain = get_email_domain(email)
    if domain in company.allowed_email_domains:
        add_traveller(session, request, now=now)
    elif domain in PUBLIC_MAIL_DOMAINS:
        session.add(request)
        notify_users(session, await list_admins(session, company.id), describe_join(request), now=now)
    else:
        raise DomainNotAllowedError(domain=domain)


async def activate_invited_user(
    session: AsyncSession, user_id: UUID, *, language: Language, now: datetime
) -> User:
    """The caller holds the locks of the address and the company."""
    user = await lock_user(session, user_id)
    if user.status is not EmployeeStatus.INVITED:
        raise DeactivatedMemberError
    user.has_joined = True
    user.language = language
    await set_status(session, user, EmployeeStatus.ACTIVE, now=now)
    return user


async def activate_listed_user(
    session: AsyncSession, *, company_id: UUID, email: str, language: Language, now: datetime
) -> User | None:
    """Lock the company and accept its invitation of `email`. Return None if it does not list the address."""
    await lock_company(session, company_id)
    user_id = await session.scalar(select(User.id).where(User.company_id == company_id, User.email == email))
    return await activate_invited_user(session, user_id, language=language, now=now) if user_id else None


async def accept_invitation(
    session: AsyncSession, *, email: str, invitation_id: UUID, language: Language, now: datetime
) -> None:
    user = require_found(await session.scalar(select_invited_users(email).where(User.id == invitation_id)))
    await reserve_email(session, email)
    await activate_listed_user(session, company_id=user.company_id, email=email, language=language, now=now)
    await refresh_employee_lists(session, user.company_id)


def add_traveller(session: AsyncSession, request: JoinRequest, *, now: datetime) -> User:
    user = User(
        company_id=request.company_id,
        email=request.email,
        name=request.name,
        role=Role.TRAVELLER,
        language=request.language,
        created_at=now,
    )
    session.add(user)
    return user


def describe_join(request: JoinRequest) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.ACTION_REQUIRED,
        title=LocalizedText(en="{name} asks to join", zh="{name} 申请加入企业").interpolate(
            name=request.name
        ),
        body=LocalizedText(
            en="Confirm that {email} belongs to a colleague.", zh="请确认 {email} 是同事的邮箱。"
        ).interpolate(email=request.email),
        target_type=TargetType.EMPLOYEES,
    )


async def mark_join_notices_read(session: AsyncSession, request: JoinRequest) -> None:
    """Their link has no id, so the address in their body identifies them."""
    await mark_actions_read(
        session,
        TargetType.EMPLOYEES,
        [None],
        Notification.company_id == request.company_id,
        Notification.body == describe_join(request).body,
    )


def select_pending_requests(company_id: UUID) -> Select[JoinRequest]:
    return select(JoinRequest).where(JoinRequest.company_id == company_id, JoinRequest.declined_at.is_(None))


async def get_join_request(session: AsyncSession, *, company_id: UUID, request_id: UUID) -> JoinRequest:
    statement = select_pending_requests(company_id).where(JoinRequest.id == request_id)
    return require_found(await session.scalar(statement))


async def confirm_join_request(
    session: AsyncSession, request: JoinRequest, *, admin: User, now: datetime
) -> None:
    await reserve_email(session, request.email)
    content = NotificationContent(
        kind=NotificationKind.SUCCESS,
        title=LocalizedText(en="Welcome to Farelane", zh="欢迎使用 Farelane"),
        body=LocalizedText(en="An admin confirmed your request to join.", zh="管理员已确认你的加入申请。"),
    )
    invited_user = await activate_listed_user(
        session, company_id=request.company_id, email=request.email, language=request.language, now=now
    )
    user = invited_user or add_traveller(session, request, now=now)
    notify_users(session, [user], content, now=now)
    record_audit_entry(
        session,
        AuditAction.JOIN_REQUEST_CONFIRMED,
        actor=admin,
        subject=Subject(user.id, user.name),
        after={AuditField.EMAIL: user.email, AuditField.ROLE: user.role},
        now=now,
    )


def build_status_values(status: EmployeeStatus, now: datetime) -> dict[str, Any]:
    """Return the column values that give a user `status`. An invitation also queues its mail."""
    invited_at = now if status is EmployeeStatus.INVITED else None
    return {
        "is_active": status is EmployeeStatus.ACTIVE,
        "invited_at": invited_at,
        "invitation_mail_due_at": invited_at,
        "is_invitation_undeliverable": False,
    }


async def set_status(session: AsyncSession, user: User, status: EmployeeStatus, *, now: datetime) -> None:
    """The caller holds the locks of the company and the user and, to activate, that of the address."""
    for name, value in build_status_values(status, now).items():
        setattr(user, name, value)
    if has_permission(user, Permission.DECIDE_REQUESTS):
        await reroute_approvals(session, user.company_id, now=now)
    publish_topic(session, Topic.PROFILE, [user.id])
