from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.models import CompanyCategory
from farelane.expenses.options.schemas import CompanyCategoryForm

MAX_CATEGORY_COUNT = 100
DUPLICATE_NAME = LocalizedText(en="Another category has this name.", zh="已有同名的费用类型。")
TOO_MANY_CATEGORIES = LocalizedText(
    en="A company can have at most {count} categories.", zh="最多可添加 {count} 个费用类型。"
)


async def list_company_categories(session: AsyncSession, company_id: UUID) -> Sequence[CompanyCategory]:
    statement = select(CompanyCategory).where(CompanyCategory.company_id == company_id)
    return (await session.scalars(statement.order_by(CompanyCategory.id))).all()


def capture_category(category: CompanyCategory) -> Snapshot:
    return {
        AuditField.NAME: category.name,
        AuditField.IS_TAX_DEDUCTIBLE: category.is_tax_deductible,
        AuditField.IS_ACTIVE: not category.is_archived,
    }


async def save_company_category(
    session: AsyncSession, *, actor: User, category_id: UUID | None, form: CompanyCategoryForm, now: datetime
) -> CompanyCategory:
    """Creates a category if `category_id` is None."""
    await lock_company(session, actor.company_id)
    categories = {row.id: row for row in await list_company_categories(session, actor.company_id)}
    if category_id:
        category = require_found(categories.pop(category_id, None))
        before = capture_category(category)
    else:
        category, before = CompanyCategory(company_id=actor.company_id, name=form.name), None
    if any(other.name.casefold() == form.name.casefold() for other in categories.values()):
        raise InvalidFieldError("name", DUPLICATE_NAME)
    if len(categories) >= MAX_CATEGORY_COUNT:
        raise InvalidFieldError("name", TOO_MANY_CATEGORIES.interpolate(count=MAX_CATEGORY_COUNT))
    for name in form.model_fields_set:
        setattr(category, name, getattr(form, name))
    session.add(category)
    record_audit_entry(
        session,
        AuditAction.EXPENSE_CATEGORY_SAVED,
        actor=actor,
        subject=Subject(category.id, category.name),
        before=before,
        after=capture_category(category),
        now=now,
    )
    publish_topic(session, Topic.EXPENSES, [actor.company_id])
    return category
