from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import ClientIp, CurrentAdmin, CurrentSignIn, RequestLanguage
from farelane.auth.rate_limits import enforce_rate_limits
from farelane.companies.models import JoinRequest
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.workflows.onboarding import service
from farelane.workflows.onboarding.schemas import JoinForm, JoinRequestView, NewCompanyForm

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=204)
async def create_company(
    form: NewCompanyForm,
    sign_in: CurrentSignIn,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> None:
    await service.create_company(
        session,
        email=sign_in.email,
        form=form,
        language=language,
        is_activated=runtime.dependencies.activates_new_companies,
        now=runtime.get_now(),
    )


@router.post("/companies/join", status_code=204)
async def join_company(
    form: JoinForm,
    sign_in: CurrentSignIn,
    language: RequestLanguage,
    client_ip: ClientIp,
    session: Transaction,
    runtime: AppRuntime,
) -> None:
    await enforce_rate_limits(runtime, action="join", email=sign_in.email, client_ip=client_ip)
    await service.join_company(
        session, email=sign_in.email, form=form, language=language, now=runtime.get_now()
    )


@router.delete("/companies/join", status_code=204)
async def withdraw_join_request(sign_in: CurrentSignIn, session: Transaction) -> None:
    await service.delete_join_request(session, sign_in.email)


@router.post("/me/invitations/{invitation_id}/accept", status_code=204)
async def accept_invitation(
    invitation_id: UUID,
    sign_in: CurrentSignIn,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> None:
    await service.accept_invitation(
        session, email=sign_in.email, invitation_id=invitation_id, language=language, now=runtime.get_now()
    )


@router.get("/admin/join-requests")
async def list_join_requests(
    admin: CurrentAdmin, page: PageQuery, session: ReadSession
) -> Page[JoinRequestView]:
    statement = service.select_pending_requests(admin.company_id)
    return Page[JoinRequestView].model_validate(
        await fetch_newest_first(session, JoinRequest, statement, page)
    )


@router.post("/admin/join-requests/{join_request_id}/confirm", status_code=204)
async def confirm_join_request(
    join_request_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    request = await service.get_join_request(session, company_id=admin.company_id, request_id=join_request_id)
    await service.confirm_join_request(session, request, admin=admin, now=runtime.get_now())


@router.delete("/admin/join-requests/{join_request_id}", status_code=204)
async def decline_join_request(
    join_request_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    request = await service.get_join_request(session, company_id=admin.company_id, request_id=join_request_id)
    request.declined_at = request.decline_mail_due_at = runtime.get_now()
    await service.mark_join_notices_read(session, request)
