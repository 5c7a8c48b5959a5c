from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.companies.access import lock_company
from farelane.companies.models import LegalEntity, User
from farelane.companies.queries import list_legal_entities
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText
from farelane.core.schemas import normalize_key
from farelane.travel.orders.models import Order
from farelane.workflows.organisation.auditing import audit_change
from farelane.workflows.organisation.members import count_members, detach_leavers
from farelane.workflows.organisation.schemas import LegalEntityForm, LegalEntityUsage

DUPLICATE_NAME = LocalizedText(en="Another legal entity has this name.", zh="已有同名的法人主体。")
DUPLICATE_CODE = LocalizedText(en="{name} has this credit code.", zh="该信用代码已属于{name}。")
CODE_IN_USE = LocalizedText(
    en="Orders were booked under this credit code. Add another legal entity instead.",
    zh="已有订单记在该信用代码下，请改为新增法人主体。",
)


async def list_entity_usage(session: AsyncSession, company_id: UUID) -> list[LegalEntityUsage]:
    counts = await count_members(session, company_id, User.legal_entity_id)
    entities = await list_legal_entities(session, company_id)
    return [
        LegalEntityUsage(
            id=entity.id, name=entity.name, credit_code=entity.credit_code, employee_count=counts[entity.id]
        )
        for entity in entities
    ]


def capture_entity(entity: LegalEntity) -> Snapshot:
    return {AuditField.NAME: entity.name, AuditField.CREDIT_CODE: entity.credit_code}


async def validate_form(session: AsyncSession, entity: LegalEntity, form: LegalEntityForm) -> None:
    for other in await list_legal_entities(session, entity.company_id):
        if other is not entity and other.credit_code == form.credit_code:
            raise InvalidFieldError("credit_code", DUPLICATE_CODE.interpolate(name=other.name))
        if other is not entity and normalize_key(other.name) == normalize_key(form.name):
            raise InvalidFieldError("name", DUPLICATE_NAME)
    # Closed bills keep only the entity's name, so its code must stay the one that they were billed to.
    has_orders = exists().where(Order.company_id == entity.company_id, Order.legal_entity_id == entity.id)
    if form.credit_code != entity.credit_code and await session.scalar(select(has_orders)):
        raise InvalidFieldError("credit_code", CODE_IN_USE)


async def lock_entity(session: AsyncSession, *, company_id: UUID, entity_id: UUID) -> LegalEntity:
    await lock_company(session, company_id)
    entities = await list_legal_entities(session, company_id)
    return require_found(next((entity for entity in entities if entity.id == entity_id), None))


async def create_entity(
    session: AsyncSession, *, admin: User, form: LegalEntityForm, now: datetime
) -> LegalEntity:
    await lock_company(session, admin.company_id)
    entity = LegalEntity(company_id=admin.company_id, name=form.name, credit_code=form.credit_code)
    await validate_form(session, entity, form)
    session.add(entity)
    after = capture_entity(entity)
    audit_change(session, AuditAction.LEGAL_ENTITY_CREATED, entity, admin=admin, after=after, now=now)
    return entity


async def update_entity(
    session: AsyncSession, *, admin: User, entity_id: UUID, form: LegalEntityForm, now: datetime
) -> LegalEntity:
    entity = await lock_entity(session, company_id=admin.company_id, entity_id=entity_id)
    await validate_form(session, entity, form)
    before = capture_entity(entity)
    entity.name, entity.credit_code = form.name, form.credit_code
    action, after = AuditAction.LEGAL_ENTITY_UPDATED, capture_entity(entity)
    audit_change(session, action, entity, admin=admin, before=before, after=after, now=now)
    return entity


async def delete_entity(session: AsyncSession, *, admin: User, entity_id: UUID, now: datetime) -> None:
    """The row is archived, because orders keep the entity that they were booked under."""
    entity = await lock_entity(session, company_id=admin.company_id, entity_id=entity_id)
    await detach_leavers(session, admin.company_id, User.legal_entity_id, entity.id)
    entity.is_archived = True
    before = capture_entity(entity)
    audit_change(session, AuditAction.LEGAL_ENTITY_DELETED, entity, admin=admin, before=before, now=now)
