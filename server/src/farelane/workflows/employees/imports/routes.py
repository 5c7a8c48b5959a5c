from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import StreamingResponse

from farelane.auth.dependencies import CurrentAdmin, RequestLanguage
from farelane.core.capacity import HEAVY_WORK
from farelane.core.csv_files import stream_csv
from farelane.core.language import LocalizedText
from farelane.runtime import AppRuntime, Transaction
from farelane.workflows.employees.imports import service
from farelane.workflows.employees.imports.columns import COLUMN_LABELS
from farelane.workflows.employees.imports.schemas import ImportOptions, ImportRefusal, ImportReport

EXPORT_FILE_NAME = LocalizedText(en="employees.csv", zh="员工名单.csv")
TEMPLATE_FILE_NAME = LocalizedText(en="employee-template.csv", zh="员工导入模板.csv")

router = APIRouter(prefix="/admin", tags=["employees"])


@router.post("/employee-import", responses={422: {"model": ImportRefusal}}, dependencies=[HEAVY_WORK])
async def import_employees(
    file: UploadFile,
    admin: CurrentAdmin,
    session: Transaction,
    runtime: AppRuntime,
    options: Annotated[ImportOptions, Query()],
) -> ImportReport:
    """Send a CSV or XLSX file to preview it, then again to apply it. Repeating either is safe."""
    return await service.import_employees(
        session, admin=admin, content=await file.read(), options=options, now=runtime.get_now()
    )


@router.get("/employee-import/template", response_class=StreamingResponse)
async def download_employee_template(
    admin: CurrentAdmin, language: RequestLanguage, runtime: AppRuntime
) -> StreamingResponse:
    """The example row is the admin's own, so that leaving it in the file changes nothing."""
    rows = service.generate_export_rows(runtime, admin.company_id, language, only_employee_id=admin.id)
    return stream_csv(
        file_name=TEMPLATE_FILE_NAME, header=COLUMN_LABELS.values(), rows=rows, language=language
    )


@router.get("/employee-export", response_class=StreamingResponse)
async def export_employees(
    admin: CurrentAdmin, language: RequestLanguage, runtime: AppRuntime
) -> StreamingResponse:
    rows = service.generate_export_rows(runtime, admin.company_id, language)
    return stream_csv(file_name=EXPORT_FILE_NAME, header=COLUMN_LABELS.values(), rows=rows, language=language)
