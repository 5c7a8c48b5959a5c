from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentAdmin
from farelane.core.capacity import HEAVY_WORK
from farelane.policies.schemas import PolicyRules
from farelane.runtime import AppRuntime, Transaction
from farelane.workflows.simulations import service
from farelane.workflows.simulations.schemas import PolicySimulation

router = APIRouter(tags=["policies"])


@router.post("/admin/policy/simulation", dependencies=[HEAVY_WORK])
async def simulate_policy(
    rules: PolicyRules,
    admin: CurrentAdmin,
    session: Transaction,
    runtime: AppRuntime,
    policy_id: UUID | None = None,
) -> PolicySimulation:
    """Without `policy_id`, compares `rules` with the default policy."""
    return await service.simulate_policy(
        session, company_id=admin.company_id, policy_id=policy_id, rules=rules, now=runtime.get_now()
    )
