import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from farelane.core.body_limit import get_body_limit_mb
from farelane.core.errors import (
    ApiError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    ErrorResponse,
    InternalError,
    InvalidInputError,
    NotFoundError,
)
from farelane.core.language import LocalizedText, parse_accept_language
from farelane.core.request_log import REQUEST_ID, REQUEST_ID_HEADER
from farelane.core.validation_messages import get_validation_message

logger = logging.getLogger(__name__)


def render_error(request: Request, error: ApiError, field_errors: dict[str, LocalizedText]) -> JSONResponse:
    language = parse_accept_language(request.headers.get("accept-language"))
    response = ErrorResponse(
        code=error.code,
        message=error.text.translate(language),
        field_errors={field: text.translate(language) for field, text in field_errors.items()},
    )
    attachments = {name: model.model_dump(mode="json") for name, model in error.attachments.items()}
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
    return JSONResponse(response.model_dump() | attachments, error.status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return render_error(request, error, {error.field: error.text} if error.field else {})

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        # The first item of a location is its source: "body", "query", "path" or "header".
        field_errors = {
            ".".join(map(str, detail["loc"][1:])): get_validation_message(detail) for detail in error.errors()
        }
        return render_error(request, InvalidInputError(), field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return render_error(request, BodyTooLargeError(limit_mb=get_body_limit_mb(request.scope)), {})
        is_unknown_route = error.status_code in (404, 405)
        return render_error(request, NotFoundError() if is_unknown_route else InvalidInputError(), {})

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable", exc_info=error)
        return render_error(request, DatabaseUnavailableError(), {})

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        # Starlette calls this handler outside `RequestLogMiddleware`, which sets the header otherwise.
        response = render_error(request, InternalError(), {})
        response.headers[REQUEST_ID_HEADER] = REQUEST_ID.get()
        return response
