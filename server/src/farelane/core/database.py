from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    Uuid,
    cast,
    event,
    func,
    literal,
    literal_column,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import (
    DeclarativeBase,
    Mapped,
    MappedAsDataclass,
    Session,
    SessionTransaction,
    mapped_column,
)
from uuid6 import uuid7


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False, repr=False):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(
            StrEnum, native_enum=False, length=40, values_callable=lambda enum: [item.value for item in enum]
        ),
    }


def generate_id() -> UUID:
    """Return a version 7 UUID. These sort by creation time, which pagination and histories rely on."""
    return UUID(int=uuid7().int)


class Record(Base, kw_only=True):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=generate_id, sort_order=-2)


class TenantRecord(Record, kw_only=True):
    """A row that belongs to one company."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), sort_order=-1)


def create_tenant_foreign_key(
    column_name: str, table_name: str, *, closes_cycle: bool = False
) -> ForeignKeyConstraint:
    """Reference a row of the same company. Checked at commit, so the order of inserts does not matter."""
    return ForeignKeyConstraint(
        [column_name, "company_id"],
        [f"{table_name}.id", f"{table_name}.company_id"],
        deferrable=True,
        initially="DEFERRED",
        use_alter=closes_cycle,
    )


def match_constants(column: SQLColumnExpression[Any], values: Iterable[StrEnum]) -> ColumnElement[bool]:
    """Write `values` into the SQL text. With parameters, PostgreSQL could not choose a partial index for a
    prepared statement, and would plan each execution again.
    """
    return column.in_([literal_column(f"'{value}'") for value in sorted(values)])


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Send `ids` as one array, since a statement takes at most 32,767 parameters."""
    return column.in_(select(func.unnest(literal(list(ids), ARRAY(Uuid)))))


async def fetch_dicts(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """For lists that are selected by columns. Reading a `Row`'s attributes is several times slower."""
    rows = await session.execute(statement)
    names = list(rows.keys())
    return [dict(zip(names, row, strict=True)) for row in rows.all()]


def sum_integers(column: SQLColumnExpression[Any]) -> ColumnElement[int]:
    """Unlike PostgreSQL's `sum`, this is a bigint instead of a numeric, and 0 instead of NULL."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column whose values are of the Pydantic type `value_type`. Assign a new value to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        """Fetch the value as text, which Pydantic parses and validates in one pass."""
        return type_coerce(cast(column, Text), self)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.validate_json(value)


@event.listens_for(Session, "after_transaction_end")
def clear_session_info(session: Session, transaction: SessionTransaction) -> None:
    """`session.info` holds one transaction's state: its pending topics and the rows that it has locked."""
    if transaction.parent is None:
        session.info.clear()
