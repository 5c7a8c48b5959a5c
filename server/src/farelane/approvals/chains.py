"""A company's chains. A pending approval keeps the steps that it was opened with."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import can_approve, get_chain, load_directory, preview_steps
from farelane.approvals.models import ApprovalChain, ApprovalKind
from farelane.approvals.notices import KIND_LABELS
from farelane.approvals.routing import RoutingRequest, route_steps
from farelane.approvals.schemas import ApprovalPath, ChainPreviewForm, ChainStepView, ChainView
from farelane.approvals.steps import DEFAULT_CHAIN, ApprovalStep, ChainStep, StepType, create_steps
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import get_company_user, lock_company
from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText, join_texts
from farelane.core.money import format_fen
from farelane.core.topics import Topic, publish_topic

STEP_LABELS = {
    StepType.APPROVER: LocalizedText(en="Employee's approver", zh="直属审批人"),
    StepType.DEPARTMENT_HEAD: LocalizedText(en="Department head", zh="部门负责人"),
    StepType.FINANCE: LocalizedText(en="Finance", zh="财务"),
}
CONDITIONAL_STEP = LocalizedText(en="{label} (above {amount})", zh="{label}（超过 {amount}）")
NOT_AN_APPROVER = LocalizedText(
    en="Choose an active colleague who is an approver, in finance or an admin.",
    zh="请选择在职的审批人、财务或管理员。",
)


async def get_approving_user(session: AsyncSession, *, company_id: UUID, user_id: UUID, field: str) -> User:
    """Refuse the request field `field` unless the user can be asked to decide."""
    user = await session.scalar(select(User).where(User.id == user_id, User.company_id == company_id))
    if user is None or not can_approve(user):
        raise InvalidFieldError(field, NOT_AN_APPROVER)
    return user


async def load_chains(session: AsyncSession, company_id: UUID) -> dict[ApprovalKind, list[ChainStep]]:
    chains = await session.scalars(select(ApprovalChain).where(ApprovalChain.company_id == company_id))
    return dict.fromkeys(ApprovalKind, DEFAULT_CHAIN) | {chain.kind: chain.steps for chain in chains}


async def build_step_views(session: AsyncSession, steps: list[ChainStep]) -> list[ChainStepView]:
    people = [await session.get_one(User, step.person_id) if step.person_id else None for step in steps]
    return [
        ChainStepView(
            type=step.type,
            person=person,
            is_staffed=person is None or can_approve(person),
            above_fen=step.above_fen,
        )
        for step, person in zip(steps, people, strict=True)
    ]


async def list_chains(session: AsyncSession, company_id: UUID) -> list[ChainView]:
    return [
        ChainView(kind=kind, steps=await build_step_views(session, steps))
        for kind, steps in (await load_chains(session, company_id)).items()
    ]


async def validate_people(session: AsyncSession, company_id: UUID, steps: list[ChainStep]) -> None:
    for index, step in enumerate(steps):
        if step.person_id:
            await get_approving_user(
                session, company_id=company_id, user_id=step.person_id, field=f"steps.{index}.person_id"
            )


def describe_step(step: ChainStepView) -> LocalizedText:
    label = LocalizedText.from_text(step.person.name) if step.person else STEP_LABELS[step.type]
    if step.above_fen is None:
        return label
    return CONDITIONAL_STEP.interpolate(label=label, amount=format_fen(step.above_fen))


def capture_chain(steps: list[ChainStepView]) -> dict[AuditField, LocalizedText]:
    return {
        AuditField.APPROVAL_STEPS: join_texts(
            [describe_step(step) for step in steps], LocalizedText(en=", then ", zh="，再由")
        )
    }


async def update_chain(
    session: AsyncSession, *, admin: User, kind: ApprovalKind, steps: list[ChainStep], now: datetime
) -> ChainView:
    company_id = admin.company_id
    await lock_company(session, company_id)
    await validate_people(session, company_id, steps)
    previous_views = await build_step_views(session, await get_chain(session, company_id, kind))
    views = await build_step_views(session, steps)
    await session.merge(ApprovalChain(company_id=company_id, kind=kind, steps=steps))
    record_audit_entry(
        session,
        AuditAction.APPROVAL_CHAIN_UPDATED,
        actor=admin,
        subject=Subject(
            company_id, LocalizedText(en=KIND_LABELS[kind].en.capitalize(), zh=KIND_LABELS[kind].zh)
        ),
        before=capture_chain(previous_views),
        after=capture_chain(views),
        now=now,
    )
    publish_topic(session, Topic.POLICY, [company_id])
    return ChainView(kind=kind, steps=views)


async def preview_chain(
    session: AsyncSession, *, company_id: UUID, form: ChainPreviewForm
) -> list[ApprovalStep]:
    employee = await get_company_user(session, company_id=company_id, user_id=form.employee_id)
    await validate_people(session, company_id, form.steps)
    return await preview_steps(session, employee, form.steps, amount_fen=form.amount_fen)


async def list_approval_paths(session: AsyncSession, user: User) -> list[ApprovalPath]:
    request_by_kind = {
        kind: RoutingRequest(user, (), max(step.above_fen or 0 for step in steps) + 1, create_steps(steps))
        for kind, steps in (await load_chains(session, user.company_id)).items()
    }
    directory = await load_directory(session, user.company_id, list(request_by_kind.values()))
    return [
        ApprovalPath(kind=kind, steps=route_steps(request, directory))
        for kind, request in request_by_kind.items()
    ]
