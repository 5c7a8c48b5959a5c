"""Builds a response schema as JSON in SQL, so that a nested response takes one query and no ORM objects."""

from typing import Any

from sqlalchemy import ColumnElement, ColumnExpressionArgument, func, literal_column, select, type_coerce
from sqlalchemy.dialects.postgresql import aggregate_order_by

from farelane.core.database import Base, PydanticJson
from farelane.core.schemas import Schema


def build_json_view(
    schema: type[Schema], model: type[Base] | None = None, **expressions: ColumnExpressionArgument[Any]
) -> ColumnElement[Schema]:
    """Build `schema` from `expressions`, reading its remaining fields from the columns of `model`."""
    arguments = []
    for name in schema.model_fields:
        value = expressions[name] if name in expressions else getattr(model, name)
        arguments += [literal_column(f"'{name}'"), value]
    return func.json_build_object(*arguments, type_=PydanticJson(schema))


def build_json_record(
    schema: type[Schema], model: type[Base], condition: ColumnElement[bool]
) -> ColumnElement[Schema]:
    """Build `schema` from the row of `model` that matches `condition`, or NULL if none does."""
    return select(build_json_view(schema, model)).where(condition).correlate_except(model).scalar_subquery()


def build_json_list(
    schema: type[Schema],
    model: type[Base],
    condition: ColumnElement[bool],
    *,
    order_by: ColumnExpressionArgument[Any],
) -> ColumnElement[list[Schema]]:
    """Build a list of `schema` from the rows of `model` that match `condition`."""
    items = func.json_agg(aggregate_order_by(build_json_view(schema, model), order_by))
    statement = select(func.coalesce(items, literal_column("'[]'"))).where(condition).correlate_except(model)
    return type_coerce(statement.scalar_subquery(), PydanticJson(list[schema]))  # type: ignore[valid-type]
