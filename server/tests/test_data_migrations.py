"""Rows stored under an earlier revision are read without loss after the upgrade."""

import json
import zlib

import psycopg
import pytest
from alembic import command
from sqlalchemy import make_url

from dev.api_client import book_offer, refund_order
from dev.databases import copy_database
from farelane.migrations.upgrade import create_alembic_config, upgrade_database
from tests.expenses.factories import create_claim, create_item
from tests.factories import book_flight, book_transfer, create_trip, find_flight, find_transfer

SELECT_STORED_COLUMNS = """
SELECT quote_ident(column_name) FROM information_schema.columns
WHERE table_schema = 'public' AND table_name = %s AND is_generated = 'NEVER'
"""


@pytest.fixture(scope="module")
def old_template_name():
    with copy_database() as url:
        command.upgrade(create_alembic_config(url), "0010")
        with psycopg.connect(url) as connection:
            for name in ("users", "orders"):
                connection.execute(f"ALTER TABLE {name} ALTER department SET DEFAULT ''")
        yield make_url(url).database


@pytest.fixture
def old_database_url(old_template_name):
    with copy_database(old_template_name) as url:
        yield url


def copy_tables(source_url, target_url, table_names):
    """Copy the columns that both revisions have."""
    with psycopg.connect(source_url) as source, psycopg.connect(target_url) as target:
        for name in table_names:
            source_columns, target_columns = (
                {column for (column,) in connection.execute(SELECT_STORED_COLUMNS, [name])}
                for connection in (source, target)
            )
            columns = ", ".join(source_columns & target_columns)
            with (
                source.cursor().copy(f"COPY {name} ({columns}) TO STDOUT") as reader,
                target.cursor().copy(f"COPY {name} ({columns}) FROM STDIN") as writer,
            ):
                for block in reader:
                    writer.write(block)


def fetch_rows(database_url, query, parameters=None):
    with psycopg.connect(database_url) as connection:
        return connection.execute(query, parameters).fetchall()


async def test_upgrade_builds_the_report_entries_of_stored_orders(admin, database_url, old_database_url):
    await book_flight(admin)
    await refund_order(admin, await book_flight(admin, 900_00))
    copy_tables(database_url, old_database_url, ["companies", "users", "orders", "ledger_entries"])

    upgrade_database(old_database_url)

    query = "SELECT * FROM report_entries ORDER BY id"
    expected_rows = fetch_rows(database_url, query)
    assert len(expected_rows) == 4
    assert fetch_rows(old_database_url, query) == expected_rows


async def test_upgrade_keeps_a_transfer_and_the_replacement_of_its_leg(
    admin, gateway, database_url, old_database_url
):
    gateway.modes.sold_out_arrival_city_id = "luoyang"
    first_leg = await book_transfer(admin)
    gateway.modes.sold_out_arrival_city_id = None
    replacement = await book_offer(admin, (await find_transfer(admin))["legs"][1])
    copy_tables(database_url, old_database_url, ["companies", "users", "orders"])
    leg_ids = [first_leg["id"], first_leg["linked_order"]["id"]]
    with psycopg.connect(old_database_url) as connection:
        for ids in (leg_ids, leg_ids[::-1]):
            connection.execute("UPDATE orders SET linked_order_id = %s WHERE id = %s", ids)
        connection.execute("UPDATE orders SET transfer_city_id = NULL WHERE id = %s", [replacement["id"]])

    upgrade_database(old_database_url)

    query = (
        "SELECT o.id, b.id, booker_id, transfer_city_id FROM orders o JOIN bookings b ON b.id = booking_id"
    )
    assert set(fetch_rows(old_database_url, query)) == set(fetch_rows(database_url, query))


async def test_upgrade_keeps_the_offers_of_stored_searches(admin, database_url, old_database_url):
    offers = [(await find_flight(admin, price_fen))["offer"] for price_fen in (800_00, 900_00)]
    copy_tables(database_url, old_database_url, ["companies", "users"])
    fetch_rows(
        old_database_url,
        "INSERT INTO searches (id, company_id, user_id, offers, lowest_price_fen, created_at) "
        "SELECT id, company_id, id, %s, 0, now() FROM users RETURNING id",
        [json.dumps(offers)],
    )

    upgrade_database(old_database_url)

    [(content,)] = fetch_rows(old_database_url, "SELECT compressed_offers FROM searches")
    assert [json.loads(line) for line in zlib.decompress(content).splitlines()] == offers


def upgrade_with_departments(database_url, old_database_url, *, of_users, of_orders):
    copy_tables(database_url, old_database_url, ["companies", "users", "orders", "ledger_entries"])
    for name, text in [("users", of_users), ("orders", of_orders)]:
        fetch_rows(old_database_url, f"UPDATE {name} SET department = %s RETURNING id", [text])
    upgrade_database(old_database_url)


async def test_upgrade_turns_a_text_with_slashes_into_a_branch(admin, database_url, old_database_url):
    upgrade_with_departments(database_url, old_database_url, of_users="研发中心 / 平台部", of_orders="")

    query = """SELECT own.path, parent.path FROM users
        JOIN departments own ON own.id = department_id JOIN departments parent ON parent.id = own.parent_id"""
    assert fetch_rows(old_database_url, query) == [("研发中心/平台部", "研发中心")]


async def test_upgrade_archives_a_department_that_only_orders_have(admin, database_url, old_database_url):
    await book_flight(admin)

    upgrade_with_departments(database_url, old_database_url, of_users="Sales", of_orders="Marketing")

    query = "SELECT path, is_archived FROM report_entries JOIN departments ON departments.id = department_id"
    assert fetch_rows(old_database_url, query) == [("Marketing", True)]


async def test_upgrade_makes_stored_names_searchable_by_pinyin(admin, database_url, old_database_url):
    await admin.send_json("PATCH", "/me", {"name": "张伟"})
    copy_tables(database_url, old_database_url, ["companies", "users"])

    upgrade_database(old_database_url)

    assert fetch_rows(old_database_url, "SELECT name_keys FROM users") == [("zhangwei zw",)]


async def test_upgrade_flags_a_stored_claim_and_its_pending_approval(
    traveller, database_url, old_database_url
):
    await create_claim(traveller, items=[await create_item(traveller, amount_fen=900_00)] * 2)
    table_names = ["companies", "users", "receipts", "claims", "claim_items", "approvals"]
    copy_tables(database_url, old_database_url, table_names)

    upgrade_database(old_database_url)

    query = "SELECT flags, claim_flags FROM claims JOIN approvals ON claim_id = claims.id"
    assert fetch_rows(old_database_url, query) == [(["over_cap", "duplicate"], ["over_cap", "duplicate"])]


@pytest.mark.parametrize(
    ("city_ids", "expected_days"),
    [
        (["shanghai"], []),
        (["shanghai", "frankfurt", "munich"], [7, 10]),
        (["shanghai", "beijing"], [13]),
        (["beijing", "shanghai"], [5]),
    ],
)
async def test_upgrade_divides_a_trips_nights_among_its_destinations(
    admin, database_url, old_database_url, city_ids, expected_days
):
    await create_trip(admin, end_date="2027-03-13", is_draft=True)
    copy_tables(database_url, old_database_url, ["companies", "users", "trips"])
    fetch_rows(old_database_url, "UPDATE trips SET destination_city_ids = %s RETURNING id", [city_ids])

    upgrade_database(old_database_url)

    [(onward_dates,)] = fetch_rows(old_database_url, "SELECT onward_dates FROM trips")
    assert [onward_date.day for onward_date in onward_dates] == expected_days
