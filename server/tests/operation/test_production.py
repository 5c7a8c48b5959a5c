"""The production entry point and the operator's commands, configured through the environment."""

import shlex
from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.api_client import book_offer, create_client
from dev.gateway.http_app import create_gateway_app
from farelane.main import create_production_app
from farelane.settings import ProductionSettings
from tests.factories import invite_employee, register_admin
from tests.loopback import reserve_closed_port, serve_on_loopback, wait_until
from tests.operation.factories import find_next_weeks_flight
from tests.responses import get_error, post_order

GATEWAY_TOKEN = "gateway-token"
REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "ENCRYPTION_KEY",
    "TOKEN_PRIVATE_KEY",
    "CODE_HASH_KEY",
    "SMTP_HOST",
    "MAIL_FROM",
    "PUBLIC_URL",
    "SUPPLIER_GATEWAY_URL",
    "SUPPLIER_GATEWAY_TOKEN",
]


@pytest.fixture
def empty_environment(database_url, monkeypatch):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
async def unstarted_app(server, database_url, empty_environment, monkeypatch, run_command, restore_logging):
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
            "PUBLIC_URL": "https://api.farelane.example",
            "SUPPLIER_GATEWAY_URL": gateway_url,
            "SUPPLIER_GATEWAY_TOKEN": GATEWAY_TOKEN,
        }
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        yield create_production_app()


@pytest.fixture
async def production(server, unstarted_app):
    async with unstarted_app.router.lifespan_context(unstarted_app):
        yield replace(server, app=unstarted_app)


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
    admin = await register_admin(production)

    response = await post_order(admin, await find_next_weeks_flight(admin))

    assert get_error(response) == (409, "booking_blocked")
    assert (await admin.get_json("/me"))["profile"]["company"]["is_activated"] is False


async def test_activated_company_books_through_the_http_gateway(production, run_command):
    admin = await register_admin(production)
    await run_command("activate-company", (await admin.get_json("/admin/company"))["id"])

    order = await book_offer(admin, await find_next_weeks_flight(admin))

    [booking] = await production.gateway.list_bookings()
    assert (order["status"], order["booking"]["id"]) == ("ticketed", booking.id)


async def test_invitation_mail_waits_for_activation(production, run_command):
    admin = await register_admin(production)
    email = (await invite_employee(admin))["email"]
    await production.run_jobs()
    assert production.mailbox.list_mails(email) == []

    await run_command("activate-company", (await admin.get_json("/admin/company"))["id"])
    await production.run_jobs()

    async def has_mail():
        return bool(production.mailbox.list_mails(email))

    # The app's own scheduler can have leased the invitation first.
    await wait_until(has_mail)
    assert len(production.mailbox.list_mails(email)) == 1


async def test_token_of_the_development_key_is_refused(server, production):
    admin = await register_admin(server)

    response = await create_client(production).get("/me", headers=admin.client.headers)

    assert get_error(response) == (401, "unauthenticated")


async def test_list_companies_prints_the_id_state_admins_and_name(production, run_command):
    company = await (await register_admin(production)).get_json("/admin/company")

    output = await run_command("list-companies")

    assert output == f"{company['id']}\tnot activated\tadmin@acme.example\t'acme.example'\n"


async def test_activating_an_unknown_company_exits_with_its_id(database_url, monkeypatch, run_command):
    monkeypatch.setenv("DATABASE_URL", database_url)
    company_id = uuid4()

    output = await run_command("activate-company", str(company_id))

    assert output.startswith(f"exit: No company has company_id={company_id}.")


@pytest.mark.parametrize("command", ["migrate", "list-companies"])
async def test_command_reports_an_unreachable_database(monkeypatch, run_command, command):
    with reserve_closed_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{port}/farelane")

        output = await run_command(command)

    assert output.startswith("exit: The database at DATABASE_URL failed: connection failed")


async def test_shutdown_closes_the_gateway_client(unstarted_app):
    gateway = unstarted_app.state.runtime.gateway

    async with unstarted_app.router.lifespan_context(unstarted_app):
        await gateway.list_suppliers()

    with pytest.raises(RuntimeError, match="client has been closed"):
        await gateway.list_suppliers()
