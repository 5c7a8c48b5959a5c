"""Probes for a load balancer or an orchestrator. The app does not call them."""

from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

from farelane.health.service import require_database
from farelane.runtime import AppRuntime

router = APIRouter(prefix="/health", tags=["health"])


class Health(BaseModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
async def check_readiness(runtime: AppRuntime) -> Health:
    await require_database(runtime.engine)
    return Health()
