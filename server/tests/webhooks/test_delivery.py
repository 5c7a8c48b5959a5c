from datetime import UTC, datetime, timedelta

import pytest
from standardwebhooks import Webhook

from dev.api_client import create_idempotency_header
from dev.webhook_receiver import ReceiverResponse
from farelane.cleanup import delete_expired_rows
from tests.billing.factories import set_time
from tests.factories import create_trip, list_items
from tests.loopback import reserve_closed_port
from tests.responses import send_request
from tests.webhooks.factories import (
    SECRET,
    SUCCESS,
    connect_system,
    create_test_delivery,
    exhaust_retries,
    get_integration,
    list_deliveries,
    receive_payloads,
    send_after,
)


@pytest.fixture
async def pending_delivery(server, admin, traveller):
    await connect_system(server, admin)
    await create_trip(traveller)
    return (await list_deliveries(admin))[0]


@pytest.fixture
async def flagged_delivery(server, pending_delivery):
    await exhaust_retries(server)
    return pending_delivery


async def list_statuses(admin):
    return [(delivery["status"], delivery["is_flagged"]) for delivery in await list_deliveries(admin)]


@pytest.mark.usefixtures("pending_delivery")
async def test_failing_delivery_is_retried_three_times_with_backoff(server, receiver):
    request_counts = []
    for seconds in (0, 20, 10, 280, 20, 1700, 100, 86400):
        await send_after(server, seconds=seconds)
        request_counts.append(len(receiver.requests))

    assert request_counts == [1, 1, 2, 2, 3, 3, 4, 4]


async def test_retries_keep_the_id_and_body_and_are_signed_anew(receiver, flagged_delivery):
    for request in receiver.requests:
        sent_at = datetime.fromtimestamp(int(request.headers["webhook-timestamp"]), UTC)
        expected_signature = Webhook(SECRET).sign(flagged_delivery["id"], sent_at, receiver.requests[0].body)
        assert request.headers["webhook-id"] == flagged_delivery["id"]
        assert request.headers["webhook-signature"] == expected_signature
    assert len({request.headers["webhook-signature"] for request in receiver.requests}) == 4


@pytest.mark.usefixtures("flagged_delivery")
async def test_failure_of_the_last_retry_is_flagged(admin):
    (delivery,) = await list_deliveries(admin, status="failed")

    assert [attempt["status_code"] for attempt in delivery["attempts"]] == [500] * 4
    assert (await get_integration(admin))["state"] == "failed"
    assert (await admin.get_json("/admin/overview"))["flagged_delivery_count"] == 1


@pytest.mark.usefixtures("pending_delivery")
async def test_outage_that_fails_two_deliveries_notifies_the_admin_once(server, admin, traveller):
    await create_trip(traveller)

    await exhaust_retries(server)

    notifications = await list_items(admin, "/notifications")
    assert [item["link_path"] for item in notifications if item["kind"] == "failure"] == [
        "admin/integrations/finance"
    ]
    assert (await get_integration(admin))["flagged_count"] == 2


@pytest.mark.usefixtures("pending_delivery")
async def test_successful_retry_ends_the_retrying_state(server, admin, receiver):
    await send_after(server)
    assert (await get_integration(admin))["state"] == "retrying"

    receiver.response = SUCCESS
    await send_after(server, seconds=30)

    assert (await get_integration(admin))["state"] == "connected"
    assert await list_statuses(admin) == [("succeeded", False)]


REDELIVERY_PATHS = [
    "/admin/webhook-deliveries/{id}/redeliver",
    "/admin/integrations/finance/failures/redeliver",
]


@pytest.mark.parametrize("path", REDELIVERY_PATHS)
async def test_redelivery_sends_the_same_message(server, admin, receiver, flagged_delivery, path):
    await admin.send_json("POST", path.format_map(flagged_delivery))

    assert len(await receive_payloads(server)) == 5
    assert receiver.requests[-1].headers["webhook-id"] == flagged_delivery["id"]


@pytest.mark.parametrize("path", REDELIVERY_PATHS)
async def test_successful_redelivery_clears_the_flag(server, admin, flagged_delivery, path):
    await admin.send_json("POST", path.format_map(flagged_delivery))
    await receive_payloads(server)

    assert await list_statuses(admin) == [("succeeded", False)]


@pytest.mark.usefixtures("flagged_delivery")
async def test_dismissal_clears_the_flag_and_keeps_the_log_entry(admin):
    await admin.send_json("POST", "/admin/integrations/finance/failures/dismiss")

    assert await list_statuses(admin) == [("failed", False)]


@pytest.mark.usefixtures("flagged_delivery")
async def test_cleanup_deletes_an_old_delivery_unless_it_is_flagged(server, admin):
    await create_test_delivery(admin)
    await receive_payloads(server)
    await set_time(server, "2027-07-01T00:00", admin)

    await delete_expired_rows(server.runtime)

    assert await list_statuses(admin) == [("failed", True)]


async def test_failed_test_event_is_neither_retried_nor_flagged(server, admin, receiver):
    await connect_system(server, admin)
    await create_test_delivery(admin)

    await exhaust_retries(server)

    assert (len(receiver.requests), await list_statuses(admin)) == (1, [("failed", False)])


async def test_integration_whose_only_test_failed_is_not_connected(server, admin):
    await connect_system(server, admin)
    await create_test_delivery(admin)

    await exhaust_retries(server)

    assert (await get_integration(admin))["state"] == "failed"


async def test_repeated_test_request_sends_once(server, admin):
    await connect_system(server, admin)
    headers = create_idempotency_header()

    for _ in range(2):
        await send_request(admin, "POST", "/admin/integrations/finance/test", headers=headers)

    assert [payload["type"] for payload in await receive_payloads(server)] == ["integration.test"]


async def test_dingtalk_error_in_a_200_response_is_a_failure_with_its_code(server, admin, receiver):
    await connect_system(server, admin, format="dingtalk")
    receiver.response = ReceiverResponse(status_code=200, body='{"errcode":310000}')
    await create_test_delivery(admin)

    await send_after(server)

    (delivery,) = await list_deliveries(admin)
    assert delivery["status"] == "failed"
    assert delivery["attempts"][0]["error"]["en"] == "The chat robot answered error 310000"


async def test_refused_connection_is_logged_without_a_status_code(server, admin):
    with reserve_closed_port() as port:
        await connect_system(server, admin, webhook_url=f"http://127.0.0.1:{port}")
        await create_test_delivery(admin)
        await send_after(server)

    (attempt,) = (await list_deliveries(admin))[0]["attempts"]
    assert (attempt["status_code"], attempt["error"]["en"][:17]) == (None, "Couldn't connect.")


async def test_dingtalk_requests_are_at_least_three_seconds_apart(server, admin, receiver):
    await connect_system(server, admin, format="dingtalk")
    for _ in range(2):
        await create_test_delivery(admin)

    await send_after(server)
    await send_after(server, seconds=3)

    later, earlier = (
        datetime.fromisoformat(delivery["attempts"][0]["attempted_at"])
        for delivery in await list_deliveries(admin)
    )
    assert later - earlier >= timedelta(seconds=3)
