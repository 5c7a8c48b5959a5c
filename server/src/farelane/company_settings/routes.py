from uuid import UUID

from fastapi import APIRouter

from farelane.audit.revision import REVISION_CHECK
from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.companies import queries
from farelane.companies.models import Company
from farelane.companies.schemas import CostCentreView
from farelane.company_settings import cost_centres, service
from farelane.company_settings.schemas import CompanySettings, CompanySettingsForm, CostCentreForm
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(tags=["companies"])


@router.get("/admin/company")
async def get_company_settings(admin: CurrentAdmin, session: ReadSession) -> CompanySettings:
    return CompanySettings.model_validate(await session.get_one(Company, admin.company_id))


@router.put("/admin/company", dependencies=[REVISION_CHECK])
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
    rows = await queries.list_cost_centres(session, user.company_id)
    return [CostCentreView.model_validate(row) for row in rows]


@router.post("/admin/cost-centres", status_code=201)
async def create_cost_centre(
    form: CostCentreForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> CostCentreView:
    cost_centre = await cost_centres.create_cost_centre(
        session, admin=admin, form=form, now=runtime.get_now()
    )
    return CostCentreView.model_validate(cost_centre)


@router.put("/admin/cost-centres/{cost_centre_id}", dependencies=[REVISION_CHECK])
async def update_cost_centre(
    cost_centre_id: UUID, form: CostCentreForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> CostCentreView:
    cost_centre = await cost_centres.update_cost_centre(
        session, admin=admin, cost_centre_id=cost_centre_id, form=form, now=runtime.get_now()
    )
    return CostCentreView.model_validate(cost_centre)
