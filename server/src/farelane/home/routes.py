from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.home import service
from farelane.home.schemas import Home
from farelane.runtime import AppRuntime, ReadSession

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(user: CurrentUser, session: ReadSession, runtime: AppRuntime) -> Home:
    return await service.get_home(session, user=user, now=runtime.get_now())
