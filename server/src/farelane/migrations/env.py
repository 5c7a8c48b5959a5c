import hashlib
from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, NullPool, create_engine, func, make_url, select, text

import farelane.models  # noqa: F401
from farelane.core.database import Base, PydanticJson
from farelane.ledger.report_entries import INSTALL_REPORT_ENTRIES, REMOVE_REPORT_ENTRIES
from farelane.settings import DatabaseSettings, load_settings

MIGRATION_LOCK_ID = 1
SELECT_INSTALLED_VERSION = text(
    "SELECT coalesce(obj_description(oid), '') FROM pg_class WHERE oid = to_regclass('report_entry_values')"
)


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write a `PydanticJson` column as plain JSONB, so that migrations import no product code."""
    if item_type == "type" and isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def upgrade_to_head(connection: Connection) -> None:
    """Reinstall the report triggers around the migrations. The view's comment says which are installed."""
    version = hashlib.sha256(f"{context.get_head_revision()}{INSTALL_REPORT_ENTRIES}".encode()).hexdigest()
    installed_version = connection.scalar(SELECT_INSTALLED_VERSION)
    if installed_version not in (None, version):
        connection.execute(text(REMOVE_REPORT_ENTRIES))
    context.run_migrations()
    if installed_version != version:
        connection.execute(
            text(f"{INSTALL_REPORT_ENTRIES}; COMMENT ON VIEW report_entry_values IS '{version}'")
        )


database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool)
with engine.connect() as connection:
    # Held until the connection closes. A concurrent run waits here, and then reads the new revision.
    connection.execute(select(func.pg_advisory_lock(MIGRATION_LOCK_ID)))
    connection.commit()
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        if context.config.attributes.get("is_upgrade_to_head"):
            upgrade_to_head(connection)
        else:
            context.run_migrations()
