from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.runtime import AppRuntime, ReadSession
from farelane.workflows.home import service
from farelane.workflows.home.schemas import Home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(user: CurrentUser, session: ReadSession, runtime: AppRuntime) -> Home:
    return await service.get_home(session, user=user, now=runtime.get_now())
