"""The fake's state, in a PostgreSQL schema that the application's migrations do not manage."""

from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    DateTime,
    Integer,
    MetaData,
    Table,
    Text,
    Uuid,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.schema import CreateSchema

from farelane.core.database import PydanticJson
from farelane.suppliers.schemas import BookingOptions, SupplierOffer, WriteResult

SCHEMA_NAME = "fake_gateway"

metadata = MetaData(schema=SCHEMA_NAME)

bookings = Table(
    "bookings",
    metadata,
    Column("id", Text, primary_key=True),
    Column("status", Text, nullable=False),
    Column("confirmation_number", Text, nullable=False),
    Column("offer", PydanticJson(SupplierOffer), nullable=False),
    Column("change_count", Integer, nullable=False, default=0),
    Column("options", PydanticJson(BookingOptions), nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    # Null until a ride is complete.
    Column("final_fare_fen", BigInteger),
)

quotes = Table(
    "quotes",
    metadata,
    Column("id", Text, primary_key=True),
    Column("booking_id", Text, nullable=False),
    # The booking's `change_count` when it was quoted. A later change invalidates the quote.
    Column("change_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
    # Both are null in a refund quote.
    Column("new_offer_id", Text),
    Column("new_price_fen", BigInteger),
)

operations = Table(
    "operations",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("result", PydanticJson(WriteResult), nullable=False),
    # True while the `pending` write mode withholds the result.
    Column("is_pending", Boolean, nullable=False),
)


async def acquire_lock(connection: AsyncConnection, key: str) -> None:
    """Hold an advisory lock on `key` until the transaction ends."""
    await connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def create_tables(connection: AsyncConnection) -> None:
    await acquire_lock(connection, SCHEMA_NAME)
    await connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
    await connection.run_sync(metadata.create_all)
