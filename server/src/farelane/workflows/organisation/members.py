"""The employees who belong to a department, a grade or a legal entity."""

from collections import Counter
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from farelane.companies.models import IS_CURRENT_EMPLOYEE, User
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText

UserReference = InstrumentedAttribute[UUID | None]


class HasEmployeesError(ApiError):
    code = "has_employees"
    message = LocalizedText(
        en="Move its employees first. It still has {count}.", zh="其中还有 {count} 名员工，请先调整他们。"
    )


async def count_members(
    session: AsyncSession, company_id: UUID, column: UserReference
) -> Counter[UUID | None]:
    """Count the active and invited employees for each value of `column`."""
    statement = select(column, func.count()).where(User.company_id == company_id, IS_CURRENT_EMPLOYEE)
    return Counter(dict((await session.execute(statement.group_by(column))).all()))


async def detach_leavers(
    session: AsyncSession, company_id: UUID, column: UserReference, record_id: UUID
) -> None:
    """Prepare a record's removal, which is refused while a current employee refers to it."""
    if count := (await count_members(session, company_id, column))[record_id]:
        raise HasEmployeesError(count=count)
    await session.execute(
        update(User).where(User.company_id == company_id, column == record_id).values({column: None})
    )
