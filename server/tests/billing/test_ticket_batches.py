import pytest

from dev.api_client import refund_order
from tests.billing.factories import (
    APRIL,
    MAILING_ADDRESS,
    MARCH,
    TRACKING_FORM,
    book_train_on,
    download_file,
    set_time,
    settle_at,
    settle_march,
    update_billing_settings,
)
from tests.csv_files import read_csv
from tests.factories import list_ids, list_items
from tests.responses import get_error, list_invalid_fields, send_request

BATCHES_PATH = "/admin/ticket-batches"


async def list_manifests(admin):
    """Return the order ids of each batch, by month."""
    return {
        batch["month"]: set(await list_ids(admin, f"{BATCHES_PATH}/{batch['id']}/tickets"))
        for batch in await list_items(admin, BATCHES_PATH)
    }


@pytest.fixture
async def batch_path(server, admin, traveller):
    await book_train_on(traveller, "2027-03-05", mail_to_company=True)
    await settle_march(server, admin)
    [batch_id] = await list_ids(admin, BATCHES_PATH)
    return f"{BATCHES_PATH}/{batch_id}"


async def test_batch_takes_only_valid_tickets_that_are_to_be_mailed(server, admin):
    orders = [await book_train_on(admin, f"2027-03-0{day}", mail_to_company=True) for day in (4, 5)]
    await book_train_on(admin, "2027-03-06")
    await refund_order(admin, await book_train_on(admin, "2027-03-07", mail_to_company=True))

    await settle_march(server, admin)

    assert await list_manifests(admin) == {MARCH: {order["id"] for order in orders}}
    [batch] = await list_items(admin, BATCHES_PATH)
    assert (batch["status"], batch["ticket_count"], batch["total_fen"]) == ("preparing", 2, 1106_00)


async def test_each_ticket_joins_only_the_first_batch_after_its_departure(server, admin):
    await set_time(server, "2027-03-25T10:00", admin)
    departed = await book_train_on(admin, "2027-03-26", mail_to_company=True)
    upcoming = await book_train_on(admin, "2027-04-03", mail_to_company=True)

    for month in ("04", "05", "06"):
        await settle_at(server, f"2027-{month}-01T00:01", admin)

    assert await list_manifests(admin) == {MARCH: {departed["id"]}, APRIL: {upcoming["id"]}}


async def test_run_that_catches_up_two_months_makes_one_batch(server, admin):
    await set_time(server, "2027-03-25T10:00", admin)
    orders = [await book_train_on(admin, day, mail_to_company=True) for day in ("2027-03-26", "2027-04-03")]

    await settle_at(server, "2027-05-02T10:00", admin)

    assert await list_manifests(admin) == {APRIL: {order["id"] for order in orders}}


async def test_manifest_downloads_as_csv(admin, batch_path):
    [row] = read_csv(await download_file(admin, f"{batch_path}/csv"))

    assert (row["Departure date"], row["Train"], row["Traveller"], row["Fare (CNY)"]) == (
        "2027-03-05",
        "Beijing to Shanghai, G1",
        "Traveller",
        "553.00",
    )


async def test_batch_without_an_address_asks_admins_for_one(admin, batch_path):
    notification = (await list_items(admin, "/notifications"))[0]

    assert (notification["kind"], f"/{notification['link_path']}") == ("action_required", batch_path)


async def test_tracking_number_is_refused_without_an_address(admin, batch_path):
    response = await send_request(admin, "PUT", f"{batch_path}/tracking", TRACKING_FORM)

    assert get_error(response) == (409, "mailing_address_missing")


async def test_mailed_batch_keeps_its_address_when_the_settings_change(admin, batch_path):
    await update_billing_settings(admin)
    await admin.send_json("PUT", f"{batch_path}/tracking", {"tracking_number": "sf 1234 5678 90123"})

    await update_billing_settings(admin, mailing_address=None)

    batch = await admin.get_json(batch_path)
    assert (batch["status"], batch["tracking_number"]) == ("mailed", "SF1234567890123")
    assert batch["mailing_address"] == MAILING_ADDRESS


async def test_malformed_tracking_number_is_a_field_error(admin, batch_path):
    response = await send_request(admin, "PUT", f"{batch_path}/tracking", {"tracking_number": "顺丰"})

    assert list_invalid_fields(response) == ["tracking_number"]


async def test_repeated_receipt_keeps_the_first_record(admin, batch_path):
    batch = await admin.send_json("POST", f"{batch_path}/receipt")

    assert (batch["status"], batch["receiver_name"], batch["can_record_receipt"]) == (
        "received",
        "Admin",
        False,
    )
    assert await admin.send_json("POST", f"{batch_path}/receipt") == batch
