"""The department tree. Users, files and reports name a department by its path, such as "R&D/Platform"."""

import re
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.companies.models import Department, User
from farelane.core.schemas import ShortText

PATH_SEPARATOR = "/"
MAX_PATH_LENGTH = 200
ROOT = aliased(Department)


def split_path(path: str) -> list[str]:
    return [name for part in re.split("[/／]", path) if (name := part.strip())]


def normalize_path(path: str) -> str:
    return PATH_SEPARATOR.join(split_path(path))


DepartmentPath = Annotated[ShortText, AfterValidator(normalize_path)]


def build_path(parent: Department | None, name: str) -> str:
    return f"{parent.path}{PATH_SEPARATOR}{name}" if parent else name


def list_paths_from_root(path: str) -> list[str]:
    """Return the paths of the departments above `path`, and then its own."""
    names = split_path(path)
    return [PATH_SEPARATOR.join(names[: depth + 1]) for depth in range(len(names))]


def is_in_subtree(path: str, root_path: str) -> bool:
    return (path + PATH_SEPARATOR).startswith(root_path + PATH_SEPARATOR)


def build_subtree_filter(
    path: SQLColumnExpression[str], root_path: SQLColumnExpression[str] | str
) -> ColumnElement[bool]:
    """The SQL form of `is_in_subtree`."""
    return func.starts_with(func.concat(path, PATH_SEPARATOR), func.concat(root_path, PATH_SEPARATOR))


def select_subtree_ids(company_id: UUID, root_paths: Sequence[str]) -> Select[UUID]:
    """Includes archived departments, whose orders remain."""
    is_in_any_subtree = or_(*(build_subtree_filter(Department.path, path) for path in root_paths))
    return select(Department.id).where(Department.company_id == company_id, is_in_any_subtree)


def select_headed_ids(head_id: UUID) -> Select[UUID]:
    """Select the departments that the user heads, and all those below them."""
    is_below_root = and_(
        ROOT.company_id == Department.company_id, build_subtree_filter(Department.path, ROOT.path)
    )
    return select(Department.id).join(ROOT, is_below_root).where(ROOT.head_id == head_id).correlate(None)


async def list_department_heads(session: AsyncSession, department_id: UUID) -> Sequence[User]:
    """Return the heads of the department and of those above it, nearest first, whatever their status."""
    leaf = aliased(Department)
    is_above_leaf = and_(
        leaf.company_id == Department.company_id, build_subtree_filter(leaf.path, Department.path)
    )
    statement = select(User).join(Department, Department.head_id == User.id).join(leaf, is_above_leaf)
    return (
        await session.scalars(statement.where(leaf.id == department_id).order_by(Department.path.desc()))
    ).all()


async def list_departments(session: AsyncSession, company_id: UUID) -> Sequence[Department]:
    statement = select(Department).where(Department.company_id == company_id, ~Department.is_archived)
    return (await session.scalars(statement)).all()
