"""Rows stored under an earlier revision are read without loss after the upgrade."""

import json
import zlib

import psycopg
import pytest
from alembic import command

from dev.api_client import refund_order
from dev.databases import create_temporary_database
from farelane.migrations.upgrade import create_alembic_config, upgrade_database
from tests.factories import book_flight, find_flight

SELECT_STORED_COLUMNS = """
SELECT string_agg(quote_ident(column_name), ', ') FROM information_schema.columns
WHERE table_schema = 'public' AND table_name = %s AND is_generated = 'NEVER'
"""


@pytest.fixture
def old_database_url():
    with create_temporary_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        command.upgrade(create_alembic_config(url), "0010")
        yield url


def copy_tables(source_url, target_url, table_names):
    with psycopg.connect(source_url) as source, psycopg.connect(target_url) as target:
        for name in table_names:
            [(columns,)] = target.execute(SELECT_STORED_COLUMNS, [name])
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
