from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated, Generic, Protocol, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Integer, Select, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.database import Record
from farelane.core.schemas import ResponseSchema

Item = TypeVar("Item")
Row = TypeVar("Row", bound="Record | Identified")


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
    return build_page((await session.scalars(statement.limit(page.limit + 1))).all(), page)


@lru_cache(maxsize=64)
def select_newest_first(statement: Select[Row], model: type[Record], *, has_cursor: bool) -> Select[Row]:
    """Cached by the identity of `statement`, so that a prebuilt statement is not rebuilt on each request."""
    if has_cursor:
        statement = statement.where(model.id < bindparam("cursor"))
    return statement.order_by(model.id.desc()).limit(bindparam("row_count", type_=Integer))


async def fetch_newest_first(
    session: AsyncSession,
    model: type[Record],
    statement: Select[Row],
    page: PageRequest,
    **parameters: object,
) -> RowPage[Row]:
    statement = select_newest_first(statement, model, has_cursor=page.cursor is not None)
    rows = await session.scalars(
        statement, {"cursor": page.cursor, "row_count": page.limit + 1, **parameters}
    )
    return build_page(rows.all(), page)
