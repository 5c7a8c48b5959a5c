"""Makes a POST safe to repeat: a repeat finds the resource that the first request created."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from sqlalchemy import ForeignKey, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import Base, create_tenant_foreign_key
from farelane.core.errors import ApiError, ErrorResponse
from farelane.core.language import LocalizedText


class IdempotencyRecord(Base, kw_only=True):
    __tablename__ = "idempotency_records"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    request_hash: Mapped[str]
    resource_id: Mapped[UUID]
    created_at: Mapped[datetime]


RESERVE_KEY = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)


class ResourceReference(BaseModel):
    id: UUID


class IdempotencyConflict(ErrorResponse):
    # With the code `idempotency_key_reused`: what the key's first request created.
    resource: ResourceReference | None = None


class IdempotencyKeyReusedError(ApiError):
    status_code = 422
    code = "idempotency_key_reused"
    message = LocalizedText(
        en="Your first try went through. Go back and open it again to see what was saved.",
        zh="上一次提交已成功，请返回后重新打开，查看已保存的内容。",
    )

    def __init__(self, resource_id: UUID) -> None:
        super().__init__(resource_id=resource_id)
        self.attachments["resource"] = ResourceReference(id=resource_id)


@dataclass(frozen=True)
class IdempotentRequest:
    key: UUID
    request_hash: str


async def get_idempotent_request(
    request: Request, idempotency_key: Annotated[UUID, Header()]
) -> IdempotentRequest:
    digest = hashlib.sha256(request.url.path.encode() + await request.body())
    return IdempotentRequest(idempotency_key, digest.hexdigest())


async def find_idempotent_request(
    request: Request, idempotency_key: Annotated[UUID | None, Header()] = None
) -> IdempotentRequest | None:
    return await get_idempotent_request(request, idempotency_key) if idempotency_key else None


Idempotency = Annotated[IdempotentRequest, Depends(get_idempotent_request)]
OptionalIdempotency = Annotated[IdempotentRequest | None, Depends(find_idempotent_request)]


async def reserve_idempotency_key(
    session: AsyncSession,
    request: IdempotentRequest,
    *,
    user_id: UUID,
    company_id: UUID,
    resource_id: UUID,
    now: datetime,
) -> UUID | None:
    """Record that the key creates `resource_id`. For a repeat, return the first request's resource id.

    A concurrent repeat waits here until the first transaction ends. A rollback releases the key.
    """
    values = {
        "user_id": user_id,
        "key": request.key,
        "company_id": company_id,
        "request_hash": request.request_hash,
        "resource_id": resource_id,
        "created_at": now,
    }
    connection = await session.connection()
    # The loop repeats only if the key is released between the two statements.
    while not await connection.scalar(RESERVE_KEY, values):
        if record := await session.get(IdempotencyRecord, (user_id, request.key)):
            if record.request_hash != request.request_hash:
                raise IdempotencyKeyReusedError(record.resource_id)
            return record.resource_id
    return None


async def release_idempotency_key(
    session: AsyncSession, request: IdempotentRequest, *, user_id: UUID, resource_id: UUID
) -> None:
    """Release the key of a request that is refused after its commit. A later reservation is kept."""
    await session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.user_id == user_id,
            IdempotencyRecord.key == request.key,
            IdempotencyRecord.request_hash == request.request_hash,
            IdempotencyRecord.resource_id == resource_id,
        )
    )
