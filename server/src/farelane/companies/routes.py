from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from farelane.auth.dependencies import ClientIp, CurrentAdmin, CurrentSignIn, CurrentUser, RequestLanguage
from farelane.auth.rate_limits import enforce_rate_limits
from farelane.companies import cost_centres, membership, service
from farelane.companies.models import Company, JoinRequest
from farelane.companies.schemas import (
    CompanySettings,
    CompanySettingsForm,
    CostCentreForm,
    CostCentreView,
    JoinForm,
    JoinRequestView,
    NewCompanyForm,
)
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=204)
async def create_company(
    form: NewCompanyForm,
    sign_in: CurrentSignIn,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> None:
    await membership.create_company(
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
    await membership.join_company(
        session, email=sign_in.email, form=form, language=language, now=runtime.get_now()
    )


@router.delete("/companies/join", status_code=204)
async def withdraw_join_request(sign_in: CurrentSignIn, session: Transaction) -> None:
    await membership.delete_join_request(session, sign_in.email)


@router.post("/me/invitations/{invitation_id}/accept", status_code=204)
async def accept_invitation(
    invitation_id: UUID,
    sign_in: CurrentSignIn,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> None:
    await membership.accept_invitation(
        session, email=sign_in.email, invitation_id=invitation_id, language=language, now=runtime.get_now()
    )


@router.get("/admin/join-requests")
async def list_join_requests(
    admin: CurrentAdmin, page: PageQuery, session: ReadSession
) -> Page[JoinRequestView]:
    statement = select(JoinRequest).where(JoinRequest.company_id == admin.company_id)
    return Page[JoinRequestView].model_validate(
        await fetch_newest_first(session, JoinRequest, statement, page)
    )


@router.post("/admin/join-requests/{join_request_id}/confirm", status_code=204)
async def confirm_join_request(
    join_request_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    request = await membership.get_join_request(
        session, company_id=admin.company_id, request_id=join_request_id
    )
    await membership.confirm_join_request(session, request, admin=admin, now=runtime.get_now())


@router.delete("/admin/join-requests/{join_request_id}", status_code=204)
async def decline_join_request(join_request_id: UUID, admin: CurrentAdmin, session: Transaction) -> None:
    request = await membership.get_join_request(
        session, company_id=admin.company_id, request_id=join_request_id
    )
    await session.delete(request)


@router.get("/admin/company")
async def get_company_settings(admin: CurrentAdmin, session: ReadSession) -> CompanySettings:
    return CompanySettings.model_validate(await session.get_one(Company, admin.company_id))


@router.put("/admin/company")
async def update_company_settings(
    form: CompanySettingsForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> CompanySettings:
    async with service.edit_company(session, admin=admin, now=runtime.get_now()) as company:
        company.name = form.name
        company.allowed_email_domains = form.allowed_email_domains
    return CompanySettings.model_validate(company)


@router.post("/admin/company/invite-code")
async def rotate_invite_code(
    admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> CompanySettings:
    company = await service.rotate_invite_code(session, admin=admin, now=runtime.get_now())
    return CompanySettings.model_validate(company)


@router.get("/cost-centres")
async def list_cost_centres(user: CurrentUser, session: ReadSession) -> list[CostCentreView]:
    rows = await cost_centres.list_cost_centres(session, user.company_id)
    return [CostCentreView.model_validate(row) for row in rows]


@router.post("/admin/cost-centres", status_code=201)
async def create_cost_centre(
    form: CostCentreForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> CostCentreView:
    cost_centre = await cost_centres.create_cost_centre(
        session, admin=admin, form=form, now=runtime.get_now()
    )
    return CostCentreView.model_validate(cost_centre)


@router.put("/admin/cost-centres/{cost_centre_id}")
async def update_cost_centre(
    cost_centre_id: UUID, form: CostCentreForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> CostCentreView:
    cost_centre = await cost_centres.update_cost_centre(
        session, admin=admin, cost_centre_id=cost_centre_id, form=form, now=runtime.get_now()
    )
    return CostCentreView.model_validate(cost_centre)
