"""The production entry point and the operator's commands, configured through the environment."""

import asyncio
import shlex
import sys
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.api_client import book_offer, create_client
from dev.gateway.http_app import create_gateway_app
from farelane import cli
from farelane.main import create_production_app
from farelane.settings import ProductionSettings
from tests.factories import create_admin, find_flight, invite_employee
from tests.loopback import serve_on_loopback
from tests.responses import get_error, post_order

GATEWAY_TOKEN = "gateway-token"
REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "TOKEN_PRIVATE_KEY",
    "ENCRYPTION_KEY",
    "CODE_HASH_KEY",
    "SMTP_HOST",
    "MAIL_FROM",
    "SUPPLIER_GATEWAY_URL",
    "SUPPLIER_GATEWAY_TOKEN",
]


@pytest.fixture
def run_command(capsys, monkeypatch):
    async def run_command(*arguments):
        """Run `farelane` with `arguments`, and return its output."""
        monkeypatch.setattr(sys, "argv", ["farelane", *arguments])

        def run_main():
            try:
                cli.main()
            except SystemExit as error:
                print(f"exit: {error}")

        await asyncio.to_thread(run_main)
        return capsys.readouterr().out

    return run_command


@pytest.fixture
def empty_environment(database_url, monkeypatch):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
async def production(server, database_url, empty_environment, monkeypatch, run_command):
    """The production app with generated keys, the local SMTP server and the fake gateway over HTTP."""
    server.clock.set_now(datetime.now(UTC))
    keys = dict(assignment.split("=", 1) for assignment in shlex.split(await run_command("generate-keys")))
    async with serve_on_loopback(create_gateway_app(server.gateway, token=GATEWAY_TOKEN)) as gateway_url:
        variables = keys | {
            "DATABASE_URL": database_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(server.mailbox.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "Farelane <no-reply@farelane.example>",
            "SUPPLIER_GATEWAY_URL": gateway_url,
            "SUPPLIER_GATEWAY_TOKEN": GATEWAY_TOKEN,
        }
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        app = create_production_app()
        async with app.router.lifespan_context(app):
            yield replace(server, app=app)


async def find_next_weeks_flight(member):
    return await find_flight(member, departure_date=str(datetime.now(UTC).date() + timedelta(days=7)))


def list_invalid_variables():
    with pytest.raises(SystemExit) as exit_info:
        create_production_app()
    return [line.split(":")[0].strip() for line in str(exit_info.value).splitlines()[1:]]


def test_start_without_settings_names_each_missing_variable(empty_environment):
    assert list_invalid_variables() == REQUIRED_VARIABLES


@pytest.mark.parametrize("value", ["", "invalid"])
def test_start_with_empty_or_invalid_settings_names_each_variable(empty_environment, monkeypatch, value):
    for name in REQUIRED_VARIABLES:
        monkeypatch.setenv(name, value)

    free_text_variables = {"SMTP_HOST", "SUPPLIER_GATEWAY_TOKEN"} if value else set()
    assert set(list_invalid_variables()) == set(REQUIRED_VARIABLES) - free_text_variables


async def test_new_company_can_search_but_not_book(production):
    admin = await create_admin(production)

    response = await post_order(admin, await find_next_weeks_flight(admin))

    assert get_error(response) == (409, "booking_blocked")
    assert (await admin.get_json("/me"))["profile"]["company"]["is_activated"] is False


async def test_activated_company_books_through_the_http_gateway(production, run_command):
    admin = await create_admin(production)
    await run_command("activate-company", (await admin.get_json("/admin/company"))["id"])

    order = await book_offer(admin, await find_next_weeks_flight(admin))

    [booking] = await production.gateway.list_bookings()
    assert (order["status"], order["booking"]["id"]) == ("ticketed", booking.id)


async def test_invitation_mail_waits_for_activation(production, run_command):
    admin = await create_admin(production)
    email = (await invite_employee(admin))["email"]
    await production.run_jobs()
    assert production.mailbox.list_mails(email) == []

    await run_command("activate-company", (await admin.get_json("/admin/company"))["id"])
    await production.run_jobs()

    assert len(production.mailbox.list_mails(email)) == 1


async def test_token_of_the_development_key_is_refused(server, production):
    admin = await create_admin(server)

    response = await create_client(production).get("/me", headers=admin.client.headers)

    assert get_error(response) == (401, "unauthenticated")


async def test_list_companies_prints_the_id_state_admins_and_name(production, run_command):
    company = await (await create_admin(production)).get_json("/admin/company")

    output = await run_command("list-companies")

    assert output == f"{company['id']}\tnot activated\tadmin@acme.example\t'acme.example'\n"


async def test_activating_an_unknown_company_exits_with_its_id(database_url, monkeypatch, run_command):
    monkeypatch.setenv("DATABASE_URL", database_url)
    company_id = uuid4()

    output = await run_command("activate-company", str(company_id))

    assert output.startswith(f"exit: No company has company_id={company_id}.")
