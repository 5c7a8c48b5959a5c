import asyncio
from uuid import uuid4

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import insert, select, update

from dev.demo import RESIDENT_ID
from farelane.companies.models import User
from farelane.core.database import Base
from farelane.core.encryption import decrypt_model
from farelane.reencryption import BATCH_SIZE, ENCRYPTED_COLUMNS
from farelane.suppliers.schemas import Passenger
from farelane.travel.orders.models import Order
from tests.concurrency import wait_for_blocked_connections
from tests.factories import book_flight
from tests.webhooks.factories import connect_system, get_integration

NEW_KEY = Fernet.generate_key().decode()
DETAILS_PATH = "/me/traveller-details"


@pytest.fixture
def old_key(server):
    return server.runtime.settings.encryption_key.get_secret_value()


@pytest.fixture
def set_keys(server, database_url, monkeypatch):
    def set_keys(*keys):
        """Set the keys of both the server and the command."""
        server.runtime.settings.encryption_key = SecretStr(",".join(keys))
        monkeypatch.setenv("ENCRYPTION_KEY", ",".join(keys))
        monkeypatch.setenv("DATABASE_URL", database_url)

    return set_keys


def test_every_encrypted_column_is_reencrypted():
    columns = [column for table in Base.metadata.tables.values() for column in table.c]

    expected_names = {column.name for column in columns if column.name.startswith("encrypted_")}
    assert {column.key for column in ENCRYPTED_COLUMNS} == expected_names


async def test_second_key_decrypts(admin, old_key, set_keys):
    expected_details = await admin.get_json(DETAILS_PATH)

    set_keys(NEW_KEY, old_key)

    assert await admin.get_json(DETAILS_PATH) == expected_details


async def test_first_key_encrypts(admin, old_key, set_keys):
    set_keys(NEW_KEY, old_key)
    expected_details = await admin.send_json("PATCH", DETAILS_PATH, {"mobile": "13900139000"})

    set_keys(NEW_KEY)

    assert await admin.get_json(DETAILS_PATH) == expected_details


async def test_new_key_alone_decrypts_everything_after_reencryption(
    server, admin, old_key, set_keys, run_command
):
    await book_flight(admin)
    expected_integration = await connect_system(server, admin)
    expected_details = await admin.get_json(DETAILS_PATH)
    set_keys(NEW_KEY, old_key)

    await run_command("reencrypt")

    set_keys(NEW_KEY)
    assert await admin.get_json(DETAILS_PATH) == expected_details
    assert await get_integration(admin) == expected_integration
    async with server.runtime.engine.connect() as connection:
        ciphertext = await connection.scalar(select(Order.encrypted_passenger))
    assert RESIDENT_ID in decrypt_model(server.runtime.settings, Passenger, ciphertext).model_dump_json()


async def test_second_run_changes_nothing(admin, old_key, set_keys, run_command):
    set_keys(NEW_KEY, old_key)

    outputs = [(await run_command("reencrypt")).splitlines()[0] for _ in range(2)]

    assert outputs == [
        "users.encrypted_traveller_details: 1 re-encrypted, 0 already current, 0 unreadable",
        "users.encrypted_traveller_details: 0 re-encrypted, 1 already current, 0 unreadable",
    ]


async def test_rows_beyond_the_first_batch_are_read(admin, engine, old_key, set_keys, run_command):
    async with engine.begin() as connection:
        columns = [column for column in User.__table__.c if column.computed is None]
        row = (await connection.execute(select(*columns))).one()._asdict()
        copies = [row | {"id": uuid4(), "email": f"{index}@acme.example"} for index in range(BATCH_SIZE)]
        await connection.execute(insert(User), copies)
    set_keys(old_key)

    assert f"{BATCH_SIZE + 1} already current" in await run_command("reencrypt")


async def test_value_of_a_missing_key_is_reported_and_kept(admin, old_key, set_keys, run_command):
    expected_details = await admin.get_json(DETAILS_PATH)
    set_keys(NEW_KEY)

    output = await run_command("reencrypt")

    assert "exit: No key in ENCRYPTION_KEY decrypts 1 of the values" in output
    set_keys(old_key)
    assert await admin.get_json(DETAILS_PATH) == expected_details


async def test_concurrent_write_is_not_overwritten(server, admin, engine, old_key, set_keys, run_command):
    set_keys(NEW_KEY, old_key)
    expected_ciphertext = Fernet(NEW_KEY).encrypt(b"{}")

    async with engine.begin() as connection:
        await connection.execute(update(User).values(encrypted_traveller_details=expected_ciphertext))
        command = asyncio.create_task(run_command("reencrypt"))
        await wait_for_blocked_connections(server)
    await command

    async with engine.connect() as connection:
        assert await connection.scalar(select(User.encrypted_traveller_details)) == expected_ciphertext
