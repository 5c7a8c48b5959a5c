from uuid import UUID

from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.runtime import Runtime
from farelane.workflows.decisions.errors import ReviewRequiredError
from farelane.workflows.decisions.inbox import filter_routine_ids, get_visible_approval
from farelane.workflows.decisions.schemas import BatchFailure, BatchResult, Decision, DecisionForm
from farelane.workflows.decisions.service import decide_approval, require_decidable


async def approve_batch(runtime: Runtime, *, decider: User, approval_ids: list[UUID]) -> BatchResult:
    """Each approval is its own transaction, so one that is refused does not hold back the others."""
    async with runtime.read_sessions() as session:
        approvals = [
            await get_visible_approval(session, viewer=decider, approval_id=approval_id)
            for approval_id in dict.fromkeys(approval_ids)
        ]
        routine_ids = await filter_routine_ids(session, approvals, viewer=decider, now=runtime.get_now())
    failures = []
    for approval in approvals:
        form = DecisionForm(
            decision=Decision.APPROVE, amount_fen=approval.amount_fen, step_index=approval.step_index
        )
        try:
            require_decidable(approval, form, decider=decider, now=runtime.get_now())
            if approval.id not in routine_ids:
                raise ReviewRequiredError
            await decide_approval(runtime, approval.id, decider=decider, form=form)
        except ApiError as error:
            failures.append(BatchFailure(approval_id=approval.id, code=error.code, message=error.text))
    return BatchResult(approved_count=len(approvals) - len(failures), failures=failures)
