"""The production log format: one JSON object a line, without secrets or personal data."""

import json
import logging
import logging.config
import traceback
from datetime import UTC, datetime
from typing import Any

import asyncpg
from aiosmtplib import SMTPResponseException
from pydantic import ValidationError

from farelane.core.mail import MailError
from farelane.core.request_log import REQUEST_ID
from farelane.suppliers.gateway import GatewayError


def get_safe_detail(error: BaseException) -> str | None:
    """An exception's message can quote input values, so only these known parts of it are logged."""
    match error:
        case SMTPResponseException():
            return str(error.code)
        case GatewayError() | MailError() | OSError() | asyncpg.PostgresConnectionError():
            return str(error)
        case asyncpg.PostgresError():
            names = [error.sqlstate, error.table_name, error.column_name, error.constraint_name]
            return " ".join(filter(None, names))
        case ValidationError():
            return f"{error.title}: {sorted({detail['type'] for detail in error.errors()})}"
    return None


def summarize_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    detail = get_safe_detail(error)
    return f"{type_name}: {detail}" if detail else type_name


def list_exception_chain(error: BaseException) -> list[BaseException]:
    """Return `error`, its causes and the members of its groups, each once."""
    chain = [error]
    for current in chain:
        cause = current.__cause__ if current.__suppress_context__ else current.__context__
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        chain += [related for related in (cause, *members) if related is not None and related not in chain]
    return chain


def describe_exception(error: BaseException) -> dict[str, Any]:
    stack = [
        f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    return {"error": summarize_exception(error), "stack": stack}


def format_message(record: logging.LogRecord) -> str:
    """Return only the first line, because asyncio and Pydantic's warnings quote values on the others."""
    arguments = record.args
    if isinstance(arguments, tuple):
        arguments = tuple(
            summarize_exception(argument) if isinstance(argument, BaseException) else argument
            for argument in arguments
        )
    template = summarize_exception(record.msg) if isinstance(record.msg, BaseException) else str(record.msg)
    return (template % arguments if arguments else template).partition("\n")[0]


class JsonFormatter(logging.Formatter):
    """`extra={"fields": {...}}` adds members to a line."""

    def format(self, record: logging.LogRecord) -> str:
        line: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "pid": record.process,
            "message": format_message(record),
        }
        if request_id := REQUEST_ID.get():
            line["request_id"] = request_id
        line |= getattr(record, "fields", {})
        if record.exc_info and record.exc_info[1]:
            line["exceptions"] = list(map(describe_exception, list_exception_chain(record.exc_info[1])))
        return json.dumps(line)


def configure_logging(level: str) -> None:
    """Write to stderr, replacing uvicorn's handlers. `level` applies to Farelane's and uvicorn's loggers."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # Below WARNING, libraries log data: httpx logs URLs, for example.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "farelane": {"level": level.upper()},
                "uvicorn": {"level": level.upper(), "propagate": True},
                # Its lines contain query strings. `RequestLogMiddleware` replaces it.
                "uvicorn.access": {"propagate": False},
            },
        }
    )
    logging.captureWarnings(True)
    # Otherwise a record that fails to format is printed raw, with its arguments.
    logging.raiseExceptions = False
