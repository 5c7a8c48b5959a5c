"""Route parameters that identify the caller.

The rows are read outside the request's transaction, so that a route can call a supplier or stream events
without holding a connection. They are read-only: call `lock_user` to change a user.
"""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, bindparam, select

from farelane.auth.errors import UnauthenticatedError
from farelane.auth.models import SignIn
from farelane.companies.models import Role, User
from farelane.core.errors import ForbiddenError
from farelane.core.language import Language, parse_accept_language
from farelane.runtime import AppRuntime

SELECT_CALLER = (
    select(SignIn, User)
    .outerjoin(User, and_(User.email == SignIn.email, User.is_active))
    .where(SignIn.id == bindparam("sign_in_id"), SignIn.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class Caller:
    sign_in: SignIn
    # None until the address belongs to a company.
    user: User | None


async def authenticate_caller(
    runtime: AppRuntime,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Caller:
    sign_in_id = runtime.token_signer.read_sign_in_id(bearer.credentials) if bearer else None
    if sign_in_id is None:
        raise UnauthenticatedError
    async with runtime.autocommit_sessions() as session:
        row = (
            await session.execute(SELECT_CALLER, {"sign_in_id": sign_in_id, "now": runtime.get_now()})
        ).first()
    if row is None:
        raise UnauthenticatedError
    return Caller(*row)


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]


async def get_current_sign_in(caller: CurrentCaller) -> SignIn:
    return caller.sign_in


async def get_current_user(caller: CurrentCaller) -> User:
    if caller.user is None:
        raise UnauthenticatedError
    return caller.user


CurrentSignIn = Annotated[SignIn, Depends(get_current_sign_in)]
CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_admin(user: CurrentUser) -> User:
    if user.role is not Role.ADMIN:
        raise ForbiddenError
    return user


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentAdmin = Annotated[User, Depends(get_current_admin)]
RequestLanguage = Annotated[Language, Depends(get_request_language)]
ClientIp = Annotated[str, Depends(get_client_ip)]
