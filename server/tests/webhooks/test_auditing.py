from tests.audit.factories import get_latest_changes, list_actions
from tests.webhooks.factories import connect_system


async def test_connection_is_audited_with_the_host_but_not_the_url(server, admin):
    await connect_system(server, admin)

    assert await get_latest_changes(admin) == (
        "integration_connected",
        {
            "webhook_format": (None, "standard"),
            "webhook_host": (None, "127.0.0.1"),
            "webhook_events": (None, ["trip.submitted"]),
            "webhook_language": (None, "en"),
        },
    )


async def test_new_url_and_secret_are_audited_without_their_values(server, admin, receiver):
    await connect_system(server, admin)

    await connect_system(server, admin, webhook_url=f"{receiver.url}/new", secret=f"whsec_{'A' * 32}")

    assert await get_latest_changes(admin) == (
        "integration_updated",
        {"is_url_changed": (None, True), "is_secret_changed": (None, True)},
    )


async def test_repeated_save_and_disconnection_are_audited_once_each(server, admin):
    for _ in range(2):
        await connect_system(server, admin)
    for _ in range(2):
        await admin.send_json("DELETE", "/admin/integrations/finance")

    assert await list_actions(admin, category="integrations") == [
        "integration_disconnected",
        "integration_connected",
    ]
