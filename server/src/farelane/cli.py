"""The operator's commands."""

import argparse
import asyncio
import secrets
from uuid import UUID

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.auth.tokens import serialize_private_key
from farelane.companies.models import Company, Role, User
from farelane.core.database import create_database_engine
from farelane.core.events import Topic, publish_event
from farelane.migrations.upgrade import upgrade_database
from farelane.settings import DatabaseSettings, load_settings


def print_keys() -> None:
    print(f"TOKEN_PRIVATE_KEY='{serialize_private_key(ec.generate_private_key(ec.SECP256R1()))}'")
    print(f"ENCRYPTION_KEY='{Fernet.generate_key().decode()}'")
    print(f"CODE_HASH_KEY='{secrets.token_urlsafe(32)}'")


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
    await publish_event(session, Topic.PROFILE, [company.id])
    await session.commit()
    print(f"Activated {company.name!r}.")


async def run_database_command(arguments: argparse.Namespace) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session:
            if arguments.command == "list-companies":
                await print_companies(session)
            else:
                await activate_company(session, arguments.company_id)
    finally:
        await engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(prog="farelane", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("generate-keys", help="print new secret keys as environment variables")
    commands.add_parser("migrate", help="upgrade the database to this release's schema")
    commands.add_parser("list-companies", help="print each company's id, state, admins and name")
    activation = commands.add_parser("activate-company", help="let a company book on the operator's credit")
    activation.add_argument("company_id", type=UUID)

    arguments = parser.parse_args()
    if arguments.command == "generate-keys":
        print_keys()
    elif arguments.command == "migrate":
        upgrade_database(load_settings(DatabaseSettings).database_url)
        print("The database is up to date.")
    else:
        asyncio.run(run_database_command(arguments))
