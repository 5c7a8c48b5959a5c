"""Mileage, foreign currency and company categories."""

import pytest

from tests.expenses.factories import (
    create_category,
    create_claim,
    create_item,
    post_claim,
    reload_claim,
    save_exchange_rate,
)
from tests.factories import list_items, update_policy
from tests.responses import list_invalid_fields, send_request

MILEAGE = {"expense_date": "2027-03-01", "category": "mileage", "distance_metres": 42_500}


async def create_foreign_item(member, currency="EUR", amount_minor=45_50, **fields):
    foreign_amount = {"currency": currency, "amount_minor": amount_minor}
    return await create_item(member, **{"amount_fen": None, "foreign_amount": foreign_amount} | fields)


async def test_mileage_is_the_distance_times_the_rate_whatever_amount_is_sent(admin):
    await update_policy(admin, mileage_fen_per_km=1_25)

    claim = await create_claim(admin, items=[MILEAGE | {"amount_fen": 999_00}])

    assert (claim["status"], claim["reimbursable_fen"]) == ("submitted", 53_13)


async def test_mileage_without_a_rate_is_refused(admin):
    response = await post_claim(admin, items=[MILEAGE])

    assert "pays no mileage" in response.json()["field_errors"]["items.0.distance_metres"]


@pytest.mark.parametrize("distance_metres", [None, 0, 5_000_001])
async def test_invalid_distance_is_a_field_error(admin, distance_metres):
    await update_policy(admin, mileage_fen_per_km=1_25)

    response = await post_claim(admin, items=[MILEAGE | {"distance_metres": distance_metres}])

    assert list_invalid_fields(response) == ["items.0.distance_metres"]


@pytest.mark.parametrize(
    ("currency", "amount_minor", "yuan_per_unit", "expected_fen"),
    [("EUR", 45_50, "7.85", 357_18), ("JPY", 3200, "0.0476", 152_32), ("KWD", 1_250, "23.4", 29_25)],
)
async def test_foreign_amount_is_converted_from_its_own_minor_units(
    admin, currency, amount_minor, yuan_per_unit, expected_fen
):
    await save_exchange_rate(admin, currency, yuan_per_unit)

    claim = await create_claim(admin, items=[await create_foreign_item(admin, currency, amount_minor)])

    assert claim["reimbursable_fen"] == expected_fen


@pytest.mark.parametrize(("expense_date", "expected_rate"), [("2027-02-19", "7.85"), ("2027-02-20", "8")])
async def test_rate_is_the_latest_on_the_items_date(admin, expense_date, expected_rate):
    await save_exchange_rate(admin, yuan_per_unit="8.00", valid_from="2027-02-20")
    await save_exchange_rate(admin)

    claim = await create_claim(admin, items=[await create_foreign_item(admin, expense_date=expense_date)])

    assert claim["items"][0]["foreign_amount"]["yuan_per_unit"] == expected_rate


async def test_card_statement_amount_replaces_the_company_rate(admin):
    await save_exchange_rate(admin)

    [item] = (await create_claim(admin, items=[await create_foreign_item(admin, amount_fen=361_20)]))["items"]

    assert (item["amount_fen"], item["foreign_amount"]["is_from_card_statement"]) == (361_20, True)


async def test_date_without_a_rate_asks_for_the_card_statement(admin):
    await save_exchange_rate(admin, valid_from="2027-03-02")

    response = await post_claim(admin, items=[await create_foreign_item(admin)])

    assert "card statement" in response.json()["field_errors"]["items.0.amount_fen"]


async def test_converted_amount_above_the_item_limit_is_refused(admin):
    await save_exchange_rate(admin)

    response = await post_claim(admin, items=[await create_foreign_item(admin, amount_minor=10**13)])

    assert list_invalid_fields(response) == ["items.0.amount_fen"]


async def test_submitted_item_keeps_its_rate_after_the_rate_is_deleted(admin):
    rate = await save_exchange_rate(admin)
    claim = await create_claim(admin, items=[await create_foreign_item(admin)])

    await admin.send_json("DELETE", f"/admin/exchange-rates/{rate['id']}")

    assert (await reload_claim(admin, claim))["items"] == claim["items"]


async def test_rate_of_the_same_date_is_replaced(admin):
    await save_exchange_rate(admin)

    await save_exchange_rate(admin, yuan_per_unit="7,9")

    assert [rate["yuan_per_unit"] for rate in await list_items(admin, "/admin/exchange-rates")] == ["7.9"]


@pytest.mark.parametrize(
    ("field", "value"), [("yuan_per_unit", "0"), ("yuan_per_unit", "1e3"), ("currency", "CNY")]
)
async def test_invalid_rate_is_a_field_error(admin, field, value):
    form = {"currency": "EUR", "valid_from": "2027-02-01", "yuan_per_unit": "7.85", field: value}

    assert list_invalid_fields(await send_request(admin, "PUT", "/admin/exchange-rates", form)) == [field]


async def test_item_shows_its_company_category(admin, traveller):
    category = await create_category(admin)

    item = await create_item(traveller, category="other", company_category_id=category["id"])

    assert (await create_claim(traveller, items=[item]))["items"][0]["company_category"] == category


async def test_archived_category_cannot_be_submitted(admin):
    category = await create_category(admin)
    await admin.send_json(
        "PUT", f"/admin/expense-categories/{category['id']}", category | {"is_archived": True}
    )

    item = await create_item(admin, category="other", company_category_id=category["id"])

    assert list_invalid_fields(await post_claim(admin, items=[item])) == ["items.0.category"]


async def test_category_name_in_another_case_is_refused(admin):
    await create_category(admin, "Visa")

    response = await send_request(admin, "POST", "/admin/expense-categories", {"name": "VISA"})

    assert list_invalid_fields(response) == ["name"]
