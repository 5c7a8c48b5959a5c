"""An approver's delegate between two dates. Changes hold the company's lock."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.approvals.chains import get_approving_user
from farelane.approvals.directory import can_approve
from farelane.approvals.models import Delegation
from farelane.approvals.rerouting import reroute_approvals
from farelane.approvals.schemas import DelegationForm, Delegations, DelegationView
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import Company, User
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind
from farelane.notifications.service import NotificationContent, notify_users

OWN_DELEGATE = LocalizedText(en="Choose someone other than yourself.", zh="不能委托给自己。")
ALREADY_ENDED = LocalizedText(en="This date has passed.", zh="该日期已过。")
DELEGATE_IS_AWAY = LocalizedText(
    en="{name} has a delegate of their own from {start} to {end}.",
    zh="{name} 在 {start} 至 {end} 已委托他人审批。",
)
USER_IS_DELEGATE = LocalizedText(
    en="You decide for {name} from {start} to {end}. Ask them to name someone else first.",
    zh="你在 {start} 至 {end} 代 {name} 审批，请先让对方改派他人。",
)
NAMED_TITLE = LocalizedText(en="{name} named you as their delegate", zh="{name} 委托你代为审批")
NAMED_BODY = LocalizedText(
    en="Their requests come to you from {start} to {end}.",
    zh="{start} 至 {end} 期间，对方的待审批事项将转给你。",
)


def select_delegations() -> Select[Delegation]:
    return (
        select(Delegation)
        .options(joinedload(Delegation.user), joinedload(Delegation.delegate))
        .order_by(Delegation.start_date)
        .execution_options(populate_existing=True)
    )


async def get_delegations(session: AsyncSession, user: User) -> Delegations:
    is_party = or_(Delegation.user_id == user.id, Delegation.delegate_id == user.id)
    views = [
        DelegationView(
            user=delegation.user,
            delegate=delegation.delegate,
            start_date=delegation.start_date,
            end_date=delegation.end_date,
            is_active=delegation.is_active,
            is_staffed=can_approve(delegation.delegate),
        )
        for delegation in await session.scalars(select_delegations().where(is_party))
        if can_approve(delegation.user)
    ]
    return Delegations(
        own=next((view for view in views if view.user.id == user.id), None),
        received=[view for view in views if view.user.id != user.id],
    )


def get_day_start(company: Company, day: date) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(company.time_zone))


async def require_no_chain(session: AsyncSession, user: User, form: DelegationForm) -> None:
    """On any one day, nobody both has a delegate and is one."""
    statement = select_delegations().where(
        or_(Delegation.user_id == form.delegate_id, Delegation.delegate_id == user.id),
        Delegation.start_date <= form.end_date,
        Delegation.end_date >= form.start_date,
    )
    for other in await session.scalars(statement):
        if can_approve(other.user):
            is_delegate_away = other.user_id == form.delegate_id
            reason = (DELEGATE_IS_AWAY if is_delegate_away else USER_IS_DELEGATE).interpolate(
                name=other.user.name, start=other.start_date, end=other.end_date
            )
            raise InvalidFieldError("delegate_id" if is_delegate_away else "start_date", reason)


def capture_delegation(delegate: User, terms: Delegation | DelegationForm) -> Snapshot:
    return {
        AuditField.DELEGATE: delegate.name,
        AuditField.VALID_FROM: terms.start_date.isoformat(),
        AuditField.VALID_UNTIL: terms.end_date.isoformat(),
    }


async def apply_dates(
    session: AsyncSession, company: Company, delegation: Delegation, *, now: datetime
) -> None:
    """Activate, schedule or delete `delegation` by the time, and move the pending approvals to match."""
    starts_at = get_day_start(company, delegation.start_date)
    ends_at = get_day_start(company, delegation.end_date + timedelta(days=1))
    delegation.is_active = starts_at <= now
    delegation.check_due_at = ends_at if delegation.is_active else starts_at
    if ends_at <= now:
        await session.delete(delegation)
    publish_topic(session, Topic.APPROVALS, [delegation.user_id, delegation.delegate_id])
    await reroute_approvals(session, company.id, now=now)


async def set_delegation(session: AsyncSession, *, user: User, form: DelegationForm, now: datetime) -> None:
    """Replaces the user's delegation, if there is one."""
    company = await lock_company(session, user.company_id)
    if form.delegate_id == user.id:
        raise InvalidFieldError("delegate_id", OWN_DELEGATE)
    if get_day_start(company, form.end_date + timedelta(days=1)) <= now:
        raise InvalidFieldError("end_date", ALREADY_ENDED)
    delegate = await get_approving_user(
        session, company_id=company.id, user_id=form.delegate_id, field="delegate_id"
    )
    await require_no_chain(session, user, form)
    previous = await session.scalar(select_delegations().where(Delegation.user_id == user.id))
    before = capture_delegation(previous.delegate, previous) if previous else None
    after = capture_delegation(delegate, form)
    if previous and all(getattr(previous, name) == value for name, value in form):
        return
    if previous:
        publish_topic(session, Topic.APPROVALS, [previous.delegate_id])
        await session.delete(previous)
        await session.flush()
    delegation = Delegation(company_id=company.id, user_id=user.id, **dict(form))
    session.add(delegation)
    record_audit_entry(
        session,
        AuditAction.DELEGATION_SET,
        actor=user,
        subject=Subject(user.id, user.name),
        before=before,
        after=after,
        now=now,
    )
    content = NotificationContent(
        kind=NotificationKind.INFORMATION,
        title=NAMED_TITLE.interpolate(name=user.name),
        body=NAMED_BODY.interpolate(start=form.start_date, end=form.end_date),
    )
    notify_users(session, [delegate], content, now=now)
    await apply_dates(session, company, delegation, now=now)


async def end_delegation(session: AsyncSession, *, user: User, now: datetime) -> None:
    await lock_company(session, user.company_id)
    delegation = await session.scalar(select_delegations().where(Delegation.user_id == user.id))
    if delegation is None:
        return
    await session.delete(delegation)
    record_audit_entry(
        session,
        AuditAction.DELEGATION_ENDED,
        actor=user,
        subject=Subject(user.id, user.name),
        before=capture_delegation(delegation.delegate, delegation),
        now=now,
    )
    publish_topic(session, Topic.APPROVALS, [user.id, delegation.delegate_id])
    await reroute_approvals(session, user.company_id, now=now)
