"""Makes writes idempotent by `operation_id`."""

from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from dev.gateway import tables
from dev.gateway.context import CallContext
from farelane.suppliers.schemas import Pending, Rejection, RejectionReason, Success, WriteRequest, WriteResult

Request = TypeVar("Request", bound=WriteRequest)
WriteHandler = Callable[[CallContext, Request], Awaitable[Success | Rejection]]


async def find_operation_result(context: CallContext, operation_id: UUID) -> WriteResult | None:
    """Return the recorded result. The caller must hold the lock on `operation_id`."""
    row = (
        await context.connection.execute(tables.operations.select().filter_by(id=operation_id))
    ).one_or_none()
    if row is None:
        return None
    if row.is_pending:
        if context.modes.write == "pending":
            return Pending()
        await context.connection.execute(
            tables.operations.update().filter_by(id=operation_id).values(is_pending=False)
        )
    result: WriteResult = row.result
    return result


async def run_operation(
    context: CallContext, request: Request, handler: WriteHandler[Request]
) -> WriteResult:
    """Run `handler` unless `request` is a repeat. The caller must hold the lock on its `operation_id`."""
    if recorded_result := await find_operation_result(context, request.operation_id):
        return recorded_result
    result: Success | Rejection
    if context.now > request.deadline:
        result = Rejection(reason=RejectionReason.DEADLINE_PASSED)
    elif context.modes.write == "reject":
        result = Rejection(reason=RejectionReason.DECLINED)
    else:
        result = await handler(context, request)
    is_pending = context.modes.write == "pending" and isinstance(result, Success)
    await context.connection.execute(
        tables.operations.insert().values(id=request.operation_id, result=result, is_pending=is_pending)
    )
    return Pending() if is_pending else result
