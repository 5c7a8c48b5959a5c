from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine, func, make_url, select

import farelane.models  # noqa: F401
from farelane.core.database import Base, PydanticJson
from farelane.settings import DatabaseSettings, load_settings

MIGRATION_LOCK_ID = 1


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write a `PydanticJson` column as plain JSONB, so that migrations import no product code."""
    if item_type == "type" and isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool)
with engine.connect() as connection:
    # Held until the connection closes. A concurrent run waits here, and then reads the new revision.
    connection.execute(select(func.pg_advisory_lock(MIGRATION_LOCK_ID)))
    connection.commit()
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
