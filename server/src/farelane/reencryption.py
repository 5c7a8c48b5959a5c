"""Re-encrypts stored values with the first key of `ENCRYPTION_KEY`, so that the others can be removed."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

from farelane.companies.models import User
from farelane.expenses.bank_accounts.models import BankAccount
from farelane.expenses.payment_batches.models import PaymentRow
from farelane.profiles.models import Guest
from farelane.travel.orders.models import Order
from farelane.webhooks.models import Integration

EncryptedColumn = InstrumentedAttribute[Any]

ENCRYPTED_COLUMNS: list[EncryptedColumn] = [
    User.encrypted_traveller_details,
    Guest.encrypted_traveller_details,
    Order.encrypted_passenger,
    Integration.encrypted_endpoint,
    BankAccount.encrypted_bank_details,
    PaymentRow.encrypted_bank_details,
]
BATCH_SIZE = 1000


@dataclass
class ReencryptionCounts:
    reencrypted_count: int = 0
    current_count: int = 0
    unreadable_count: int = 0


def can_decrypt(key: Fernet | MultiFernet, ciphertext: bytes) -> bool:
    try:
        key.decrypt(ciphertext)
    except InvalidToken:
        return False
    return True


async def read_ciphertexts(
    connection: AsyncConnection, column: EncryptedColumn
) -> AsyncIterator[tuple[UUID, bytes]]:
    model = column.class_
    first_batch = select(model.id, column).where(column.is_not(None)).order_by(model.id).limit(BATCH_SIZE)
    statement = first_batch
    while rows := (await connection.execute(statement)).all():
        for row_id, ciphertext in rows:
            yield row_id, ciphertext
        statement = first_batch.where(model.id > rows[-1].id)


async def reencrypt_column(
    engine: AsyncEngine, column: EncryptedColumn, keys: list[Fernet]
) -> ReencryptionCounts:
    """Safe beside a running server: each row commits on its own, and a concurrent write to it is kept."""
    model, cipher, counts = column.class_, MultiFernet(keys), ReencryptionCounts()
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        async for row_id, ciphertext in read_ciphertexts(connection, column):
            if can_decrypt(keys[0], ciphertext):
                counts.current_count += 1
            elif can_decrypt(cipher, ciphertext):
                unchanged_row = update(model).where(model.id == row_id, column == ciphertext)
                await connection.execute(unchanged_row.values({column: cipher.rotate(ciphertext)}))
                counts.reencrypted_count += 1
            else:
                counts.unreadable_count += 1
    return counts
