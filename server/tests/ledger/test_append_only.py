import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.factories import book_flight


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE ledger_entries SET amount_fen = 1",
        "DELETE FROM ledger_entries",
        "UPDATE points_transactions SET delta = 1",
        "DELETE FROM points_transactions",
    ],
)
async def test_database_refuses_to_modify_a_posted_row(admin, engine, statement):
    await book_flight(admin)

    async with engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(text(statement))
