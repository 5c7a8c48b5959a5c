"""Probes for a load balancer or an orchestrator. The app does not call them."""

import asyncio
import logging
from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from farelane.core.errors import DatabaseUnavailableError
from farelane.runtime import AppRuntime

logger = logging.getLogger(__name__)

DATABASE_TIMEOUT_SECONDS = 5

router = APIRouter(prefix="/health", tags=["health"])


class Health(BaseModel):
    status: Literal["ok"] = "ok"


class Readiness(BaseModel):
    # "degraded" while a job is stuck. The process still serves requests.
    status: Literal["ok", "degraded"]
    stuck_jobs: list[str]


async def ping_database(engine: AsyncEngine) -> None:
    async with engine.connect() as connection:
        await connection.execute(text("SELECT 1"))


async def require_database(engine: AsyncEngine) -> None:
    ping = asyncio.create_task(ping_database(engine))
    try:
        # Without the shield, the timeout would wait for the driver to cancel the query on a stalled server.
        await asyncio.wait_for(asyncio.shield(ping), DATABASE_TIMEOUT_SECONDS)
    except (TimeoutError, SQLAlchemyError) as error:
        logger.warning("Readiness check failed: %s", getattr(error, "orig", error))
        raise DatabaseUnavailableError from error
    finally:
        ping.cancel()


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
async def check_readiness(runtime: AppRuntime) -> Readiness:
    await require_database(runtime.probe_engine)
    stuck_jobs = runtime.job_monitor.list_stuck_jobs()
    return Readiness(status="degraded" if stuck_jobs else "ok", stuck_jobs=stuck_jobs)
