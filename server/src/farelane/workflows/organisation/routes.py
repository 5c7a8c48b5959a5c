from uuid import UUID

from fastapi import APIRouter

from farelane.audit.revision import REVISION_CHECK
from farelane.auth.dependencies import CurrentAdmin
from farelane.companies.schemas import GradeView, LegalEntityView
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.workflows.organisation import departments, grades, legal_entities
from farelane.workflows.organisation.schemas import (
    DepartmentForm,
    DepartmentView,
    GradeForm,
    GradeUsage,
    LegalEntityForm,
    LegalEntityUsage,
)

router = APIRouter(prefix="/admin", tags=["organisation"])


@router.get("/departments")
async def list_departments(admin: CurrentAdmin, session: ReadSession) -> list[DepartmentView]:
    return await departments.list_department_views(session, admin.company_id)


@router.post("/departments", status_code=201)
async def create_department(
    form: DepartmentForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> DepartmentView:
    department = await departments.create_department(session, admin=admin, form=form, now=runtime.get_now())
    return await departments.get_department_view(session, department)


@router.put("/departments/{department_id}", dependencies=[REVISION_CHECK])
async def update_department(
    department_id: UUID, form: DepartmentForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> DepartmentView:
    department = await departments.update_department(
        session, admin=admin, department_id=department_id, form=form, now=runtime.get_now()
    )
    return await departments.get_department_view(session, department)


@router.delete("/departments/{department_id}", status_code=204)
async def delete_department(
    department_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await departments.delete_department(
        session, admin=admin, department_id=department_id, now=runtime.get_now()
    )


@router.get("/grades")
async def list_grades(admin: CurrentAdmin, session: ReadSession) -> list[GradeUsage]:
    return await grades.list_grade_usage(session, admin.company_id)


@router.post("/grades", status_code=201)
async def create_grade(
    form: GradeForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> GradeView:
    return GradeView.model_validate(
        await grades.create_grade(session, admin=admin, form=form, now=runtime.get_now())
    )


@router.put("/grades/{grade_id}")
async def update_grade(
    grade_id: UUID, form: GradeForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> GradeView:
    grade = await grades.update_grade(
        session, admin=admin, grade_id=grade_id, form=form, now=runtime.get_now()
    )
    return GradeView.model_validate(grade)


@router.delete("/grades/{grade_id}", status_code=204)
async def delete_grade(
    grade_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await grades.delete_grade(session, admin=admin, grade_id=grade_id, now=runtime.get_now())


@router.get("/legal-entities")
async def list_legal_entities(admin: CurrentAdmin, session: ReadSession) -> list[LegalEntityUsage]:
    return await legal_entities.list_entity_usage(session, admin.company_id)


@router.post("/legal-entities", status_code=201)
async def create_legal_entity(
    form: LegalEntityForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> LegalEntityView:
    entity = await legal_entities.create_entity(session, admin=admin, form=form, now=runtime.get_now())
    return LegalEntityView.model_validate(entity)


@router.put("/legal-entities/{legal_entity_id}", dependencies=[REVISION_CHECK])
async def update_legal_entity(
    legal_entity_id: UUID,
    form: LegalEntityForm,
    admin: CurrentAdmin,
    session: Transaction,
    runtime: AppRuntime,
) -> LegalEntityView:
    entity = await legal_entities.update_entity(
        session, admin=admin, entity_id=legal_entity_id, form=form, now=runtime.get_now()
    )
    return LegalEntityView.model_validate(entity)


@router.delete("/legal-entities/{legal_entity_id}", status_code=204)
async def delete_legal_entity(
    legal_entity_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await legal_entities.delete_entity(session, admin=admin, entity_id=legal_entity_id, now=runtime.get_now())
