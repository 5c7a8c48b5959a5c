"""Creates and migrates the databases that development and tests use."""

import hashlib
import os
import secrets
from collections.abc import Iterator
from contextlib import AbstractContextManager, ExitStack, contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from farelane.migrations.upgrade import MIGRATIONS_DIRECTORY, upgrade_database

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/farelane_dev"
TEMPLATE_LOCK_ID = 1


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL`, or the URL of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name).render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)


def prepare_database(database_name: str) -> str:
    """Create `database_name` if it is missing, migrate it and return its URL."""
    with connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))
    database_url = get_database_url(database_name)
    upgrade_database(database_url)
    return database_url


def get_template_name() -> str:
    """The name depends on the migrations' content, so an edited migration gets a new template."""
    paths = sorted((MIGRATIONS_DIRECTORY / "versions").glob("*.py"))
    digest = hashlib.sha256(b"".join(path.read_bytes() for path in paths))
    return f"farelane_template_{digest.hexdigest()[:12]}"


@contextmanager
def copy_database(template_name: str = "template0") -> Iterator[str]:
    """Yield the URL of a copy of `template_name`, by default empty, and drop the copy afterwards."""
    database_name = f"farelane_test_{secrets.token_hex(6)}"
    database = sql.Identifier(database_name)
    with connect_to_server() as connection:
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
        connection.execute(statement.format(database, sql.Identifier(template_name)))
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(database))
    try:
        yield get_database_url(database_name)
    finally:
        with connect_to_server() as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(database))


@contextmanager
def clone_database(template_name: str) -> Iterator[str]:
    """Migrate `template_name`, then continue as `copy_database`."""
    with ExitStack() as stack:
        with connect_to_server() as connection:
            # PostgreSQL refuses to copy a template that another process is connected to.
            connection.execute("SELECT pg_advisory_lock(%s)", [TEMPLATE_LOCK_ID])
            prepare_database(template_name)
            database_url = stack.enter_context(copy_database(template_name))
        yield database_url


def create_temporary_database() -> AbstractContextManager[str]:
    return clone_database(get_template_name())
