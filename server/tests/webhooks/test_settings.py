import pytest
from sqlalchemy import text

from farelane.settings import Settings
from tests.factories import create_trip
from tests.responses import get_error, list_invalid_fields, send_request
from tests.webhooks.factories import (
    SECRET,
    build_integration_form,
    connect_system,
    create_test_delivery,
    get_integration,
    list_deliveries,
    receive_payloads,
)

TOKEN = "0123456789abcdefghijklmnop"


async def put_form(admin, **fields):
    return await send_request(admin, "PUT", "/admin/integrations/finance", build_integration_form(**fields))


async def test_new_company_has_three_unconnected_systems(admin):
    assert (await admin.get_json("/admin/integrations"))["systems"] == [
        {"system": system, "integration": None} for system in ("oa", "finance", "collaboration")
    ]


async def test_url_and_secret_are_masked_in_responses(server, admin, receiver):
    integration = await connect_system(server, admin, webhook_url=f"{receiver.url}/send?key={TOKEN}")

    assert integration["masked_url"] == f"{receiver.url}/••••mnop"
    assert integration["masked_secret"] == "••••LaSw"


async def test_url_and_secret_are_encrypted_at_rest(server, admin, receiver, engine):
    await connect_system(server, admin, webhook_url=f"{receiver.url}/send?key={TOKEN}")

    async with engine.connect() as connection:
        row = repr((await connection.execute(text("SELECT * FROM integrations"))).one())
    assert TOKEN not in row
    assert SECRET not in row


async def test_edit_without_url_and_secret_keeps_them(server, admin):
    original = await connect_system(server, admin)

    await put_form(admin, events=["bill.closed"])

    assert await get_integration(admin) == original | {"events": ["bill.closed"]}


async def test_empty_secret_removes_an_optional_one(server, admin):
    await connect_system(server, admin, format="feishu")

    await put_form(admin, format="feishu", secret="")

    assert (await get_integration(admin))["masked_secret"] is None


async def test_change_of_format_requires_a_url(server, admin):
    await connect_system(server, admin)

    assert list_invalid_fields(await put_form(admin, format="slack")) == ["webhook_url"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("webhook_url", "not a url"),
        *(("secret", secret) for secret in (None, "password", "whsec_c2hvcnQ=", "whsec_密钥")),
        ("events", []),
        ("events", ["integration.test"]),
    ],
)
async def test_invalid_field_is_named(admin, receiver, field, value):
    response = await put_form(admin, **{"webhook_url": receiver.url, "secret": SECRET, field: value})

    assert list_invalid_fields(response) == [field]


async def test_loopback_receiver_is_refused_unless_the_operator_allows_it(server, admin, receiver):
    server.runtime.settings.webhook_allowed_networks = []

    response = await put_form(admin, webhook_url=receiver.url, secret=SECRET)

    assert "public internet" in response.json()["field_errors"]["webhook_url"]


async def test_address_is_checked_again_when_sending(server, admin):
    await connect_system(server, admin)
    await create_test_delivery(admin)
    server.runtime.settings.webhook_allowed_networks = []

    assert await receive_payloads(server) == []
    assert "public internet" in (await list_deliveries(admin))[0]["attempts"][0]["error"]["en"]


def test_allowed_networks_are_read_from_a_comma_separated_variable(server, monkeypatch):
    monkeypatch.setenv("WEBHOOK_ALLOWED_NETWORKS", "10.1.0.0/16, fd00::/8")

    settings = Settings(**server.runtime.settings.model_dump(exclude={"webhook_allowed_networks"}))

    assert [str(network) for network in settings.webhook_allowed_networks] == ["10.1.0.0/16", "fd00::/8"]


async def test_disconnection_drops_the_unsent_deliveries(server, admin, traveller):
    await connect_system(server, admin)
    await create_trip(traveller)

    await admin.send_json("DELETE", "/admin/integrations/finance")

    assert (await get_integration(admin), await receive_payloads(server)) == (None, [])


async def test_unconnected_system_cannot_be_tested(admin):
    assert get_error(await send_request(admin, "POST", "/admin/integrations/oa/test")) == (404, "not_found")
