"""Route parameters that identify the caller.

A GET route that takes a `ReadSession` continues on the connection that authenticated it. For other routes
that connection is released. The caller's rows are read-only: call `lock_user` to change a user.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from inspect import get_annotations
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.auth.errors import UnauthenticatedError
from farelane.auth.models import SignIn
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import ForbiddenError
from farelane.core.language import Language, parse_accept_language
from farelane.runtime import ReadSession, get_runtime

SELECT_CALLERS = select(SignIn.expires_at, SignIn.email, User).outerjoin(SignIn.user)


@dataclass(frozen=True)
class Caller:
    """A valid sign-in."""

    id: UUID
    email: str
    # None until the address belongs to a company.
    user: User | None


async def find_caller(session: AsyncSession, sign_in_id: UUID, *, now: datetime) -> Caller | None:
    statement = SELECT_CALLERS.where(SignIn.id == sign_in_id)
    try:
        rows = await session.execute(statement)
    except DBAPIError:
        # As the request's first statement, this one finds a connection that has just died.
        await session.invalidate()
        rows = await session.execute(statement)
    if (row := rows.first()) is None:
        return None
    expires_at, email, user = row
    return Caller(sign_in_id, email, user) if expires_at > now else None


async def authenticate_caller(
    request: Request,
    session: ReadSession,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Caller:
    runtime = await get_runtime(request)
    sign_in_id = runtime.token_signer.read_sign_in_id(bearer.credentials) if bearer else None
    caller = await find_caller(session, sign_in_id, now=runtime.get_now()) if sign_in_id else None
    if caller is None:
        raise UnauthenticatedError
    # Any other route may wait for a supplier, an upload or a second connection.
    if request.method != "GET" or ReadSession not in get_annotations(request.scope["endpoint"]).values():
        await session.close()
    return caller


CurrentSignIn = Annotated[Caller, Depends(authenticate_caller)]


async def get_current_user(caller: CurrentSignIn) -> User:
    if caller.user is None:
        raise UnauthenticatedError
    return caller.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_permission(permission: Permission) -> Callable[[User], Awaitable[User]]:
    async def get_permitted_user(user: CurrentUser) -> User:
        if not has_permission(user, permission):
            raise ForbiddenError
        return user

    return get_permitted_user


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentAdmin = Annotated[User, Depends(require_permission(Permission.MANAGE_COMPANY))]
CurrentDecider = Annotated[User, Depends(require_permission(Permission.DECIDE_REQUESTS))]
CurrentFinance = Annotated[User, Depends(require_permission(Permission.MANAGE_FINANCE))]
RequestLanguage = Annotated[Language, Depends(get_request_language)]
ClientIp = Annotated[str, Depends(get_client_ip)]
