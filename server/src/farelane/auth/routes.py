from fastapi import APIRouter
from sqlalchemy import delete

from farelane.auth import service
from farelane.auth.dependencies import ClientIp, CurrentSignIn, RequestLanguage
from farelane.auth.models import SignIn
from farelane.auth.schemas import CodeForm, Credentials, VerificationForm
from farelane.core.topics import Topic, publish_topic
from farelane.runtime import AppRuntime, Transaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    form: CodeForm, language: RequestLanguage, client_ip: ClientIp, runtime: AppRuntime
) -> None:
    await service.send_code(runtime, email=form.email, language=language, client_ip=client_ip)


@router.post("/verify")
async def verify_code(form: VerificationForm, runtime: AppRuntime) -> Credentials:
    return await service.verify_code(runtime, email=form.email, code=form.code)


@router.post("/sign-out", status_code=204)
async def sign_out(sign_in: CurrentSignIn, session: Transaction) -> None:
    await session.execute(delete(SignIn).where(SignIn.id == sign_in.id))
    # The sign-in's streams authenticate again on this topic, and therefore end.
    publish_topic(session, Topic.PROFILE, [sign_in.id])
