"""The operator's commands."""

import argparse
import asyncio
import secrets
from uuid import UUID

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import func, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

import farelane.models  # noqa: F401
from farelane.companies.models import Company, Role, User
from farelane.core.connections import create_database_engine
from farelane.core.tokens import serialize_private_key
from farelane.core.topics import Topic, publish_topic
from farelane.reencryption import ENCRYPTED_COLUMNS, reencrypt_column
from farelane.serving import DEFAULT_WORKER_COUNT, run_server
from farelane.settings import DatabaseSettings, EncryptionSettings, load_settings, parse_encryption_keys


def print_keys() -> None:
    print(f"TOKEN_PRIVATE_KEY='{serialize_private_key(ec.generate_private_key(ec.SECP256R1()))}'")
    print(f"ENCRYPTION_KEY='{Fernet.generate_key().decode()}'")
    print(f"CODE_HASH_KEY='{secrets.token_urlsafe(32)}'")


def migrate_database() -> None:
    # Each worker of `serve` imports this module, and would hold Alembic in memory.
    from farelane.migrations.upgrade import upgrade_database  # noqa: PLC0415

    upgrade_database(load_settings(DatabaseSettings).database_url)
    print("The database is up to date.")


async def print_companies(session: AsyncSession) -> None:
    statement = (
        select(Company, func.array_agg(User.email))
        .join(User, User.company_id == Company.id)
        .where(User.role == Role.ADMIN, User.is_active)
        .group_by(Company.id)
        .order_by(Company.id)
    )
    for company, admin_emails in await session.execute(statement):
        state = "activated" if company.is_activated else "not activated"
        print(company.id, state, ",".join(sorted(admin_emails)), repr(company.name), sep="\t")


async def activate_company(session: AsyncSession, company_id: UUID) -> None:
    company = await session.get(Company, company_id)
    if company is None:
        raise SystemExit(f"No company has company_id={company_id}. Run `farelane list-companies`.")
    if not company.is_activated:
        invited_users = update(User).where(User.company_id == company.id, User.invited_at.is_not(None))
        await session.execute(invited_users.values(invited_at=func.now(), invitation_mail_due_at=func.now()))
    company.is_activated = True
    publish_topic(session, Topic.PROFILE, [company.id])
    await session.commit()
    print(f"Activated {company.name!r}.")


async def reencrypt_columns(engine: AsyncEngine) -> None:
    keys = parse_encryption_keys(load_settings(EncryptionSettings).encryption_key)
    unreadable_count = 0
    for column in ENCRYPTED_COLUMNS:
        counts = await reencrypt_column(engine, column, keys)
        unreadable_count += counts.unreadable_count
        print(
            f"{column.class_.__tablename__}.{column.key}: {counts.reencrypted_count} re-encrypted, "
            f"{counts.current_count} already current, {counts.unreadable_count} unreadable"
        )
    if unreadable_count:
        raise SystemExit(
            f"No key in ENCRYPTION_KEY decrypts {unreadable_count} of the values, which are unchanged. "
            "Append their key and run this again."
        )


async def run_database_command(arguments: argparse.Namespace) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session:
            match arguments.command:
                case "list-companies":
                    await print_companies(session)
                case "activate-company":
                    await activate_company(session, arguments.company_id)
                case "reencrypt":
                    await reencrypt_columns(engine)
    finally:
        await engine.dispose()


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="farelane", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("generate-keys", help="print new secret keys as environment variables")
    commands.add_parser("migrate", help="upgrade the database to this release's schema")
    serving = commands.add_parser("serve", help="serve the API and run the jobs")
    serving.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serving.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serving.add_argument(
        "--workers", type=int, default=DEFAULT_WORKER_COUNT, help="the process count, default: %(default)s"
    )
    commands.add_parser("list-companies", help="print each company's id, state, admins and name")
    activation = commands.add_parser("activate-company", help="let a company book on the operator's credit")
    activation.add_argument("company_id", type=UUID)
    commands.add_parser("reencrypt", help="encrypt every stored value with the first key of ENCRYPTION_KEY")

    arguments = parser.parse_args()
    if arguments.command == "serve" and (arguments.workers < 1 or not 0 <= arguments.port <= 65535):
        serving.error("--workers must be at least 1, and --port from 0 to 65535")
    return arguments


def main() -> None:
    arguments = parse_arguments()
    try:
        match arguments.command:
            case "generate-keys":
                print_keys()
            case "migrate":
                migrate_database()
            case "serve":
                run_server(host=arguments.host, port=arguments.port, worker_count=arguments.workers)
            case _:
                asyncio.run(run_database_command(arguments))
    except OperationalError as error:
        raise SystemExit(f"The database at DATABASE_URL failed: {error.orig}") from None
