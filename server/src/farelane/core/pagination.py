from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, Protocol, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Row as ResultRow
from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from farelane.core.database import Record
from farelane.core.schemas import ResponseSchema

EXPORT_PAGE_SIZE = 1000

Item = TypeVar("Item")
Row = TypeVar("Row", bound="Record | Identified")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])


class Identified(Protocol):
    id: UUID


class Page(ResponseSchema, Generic[Item]):
    items: list[Item]
    next_cursor: UUID | None


@dataclass(frozen=True)
class PageRequest:
    cursor: UUID | None
    limit: int


async def get_page_request(
    cursor: UUID | None = None, limit: Annotated[int, Query(ge=1, le=100)] = 20
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


@dataclass(frozen=True)
class RowPage(Generic[Row]):
    items: Sequence[Row]
    next_cursor: UUID | None


def build_page(rows: Sequence[Row], page: PageRequest) -> RowPage[Row]:
    """`rows` has one row more than the page if there is a next page."""
    items = rows[: page.limit]
    return RowPage(items, items[-1].id if len(rows) > page.limit else None)


async def fetch_page(session: AsyncSession, statement: Select[Row], page: PageRequest) -> RowPage[Row]:
    """Fetch one page of a `statement` that is already ordered and restricted to rows after the cursor."""
    return build_page((await session.scalars(statement.limit(page.limit + 1))).unique().all(), page)


def restrict_to_page(statement: Statement, model: type[Record], page: PageRequest) -> Statement:
    """Select the rows after the cursor, newest first, for `build_page`."""
    if page.cursor:
        statement = statement.where(model.id < page.cursor)
    return statement.order_by(model.id.desc()).limit(page.limit + 1)


async def fetch_newest_first(
    session: AsyncSession, model: type[Record], statement: Select[Row], page: PageRequest
) -> RowPage[Row]:
    rows = await session.scalars(restrict_to_page(statement, model, page))
    return build_page(rows.unique().all(), page)


async def generate_pages(
    sessions: async_sessionmaker[AsyncSession],
    statement: Select[*tuple[Any, ...]],
    id_column: SQLColumnExpression[UUID],
) -> AsyncIterator[Sequence[ResultRow[*tuple[Any, ...]]]]:
    """Yield all rows in the order of `id_column`, which is selected as `id`, with one session a page."""
    page = first_page = statement.order_by(id_column).limit(EXPORT_PAGE_SIZE)
    while True:
        async with sessions() as session:
            rows = (await session.execute(page)).all()
        yield rows
        if len(rows) < EXPORT_PAGE_SIZE:
            return
        page = first_page.where(id_column > rows[-1].id)
