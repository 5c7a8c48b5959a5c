"""Properties of the routing functions, for any chain, heads, delegations and leavers."""

from types import SimpleNamespace
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from farelane.approvals.routing import Directory, RoutingRequest, reroute_steps, route_steps
from farelane.approvals.steps import ApprovalStep, StepStatus, StepType, list_pending_assignees
from farelane.companies.models import Role

REQUESTER_ID, DEPARTMENT_ID = UUID(int=0), UUID(int=99)
USER_IDS = st.integers(0, 6).map(lambda number: UUID(int=number))
STEPS = st.builds(
    ApprovalStep,
    type=st.sampled_from(StepType),
    person_id=USER_IDS,
    above_fen=st.sampled_from([None, 0, 100]),
)
CHAINS = st.lists(STEPS, min_size=1, max_size=6).filter(
    lambda steps: any(step.above_fen is None for step in steps)
)


@st.composite
def generate_directories(draw):
    """A user who is missing from it has left, or has no approving role."""
    role_by_id = draw(st.dictionaries(USER_IDS, st.sampled_from([Role.APPROVER, Role.FINANCE, Role.ADMIN])))
    return Directory(
        user_by_id={user_id: SimpleNamespace(id=user_id, name=str(user_id.int)) for user_id in role_by_id},
        user_ids_by_role={
            role: [user_id for user_id in role_by_id if role_by_id[user_id] is role]
            for role in (Role.ADMIN, Role.FINANCE)
        },
        delegate_id_by_user_id=draw(st.dictionaries(USER_IDS, USER_IDS)),
        head_ids_by_department_id={DEPARTMENT_ID: draw(st.lists(USER_IDS, max_size=3))},
    )


@st.composite
def generate_requests(draw):
    requester = SimpleNamespace(
        id=REQUESTER_ID, approver_id=draw(st.none() | USER_IDS), department_id=DEPARTMENT_ID
    )
    return RoutingRequest(requester, draw(st.sets(USER_IDS, max_size=2)), amount_fen=50, steps=draw(CHAINS))


def replace_steps(request, steps):
    return RoutingRequest(request.requester, request.excluded_user_ids, request.amount_fen, steps)


def approve_pending_step(request, directory):
    decision = {"status": StepStatus.APPROVED, "decider": list_pending_assignees(request.steps)[0]}
    steps = [
        step.model_copy(update=decision) if step.status is StepStatus.PENDING else step
        for step in request.steps
    ]
    return replace_steps(request, route_steps(replace_steps(request, steps), directory))


@settings(max_examples=300)
@given(generate_requests(), st.lists(generate_directories(), min_size=1, max_size=4))
def test_pending_step_keeps_an_eligible_assignee_while_an_admin_is_eligible(draft, directories):
    request = replace_steps(draft, route_steps(draft, directories[0]))

    for directory in directories:
        request = replace_steps(request, reroute_steps(request, directory))

        [step] = [step for step in request.steps if step.status is StepStatus.PENDING]
        eligible_ids = set(directory.user_by_id) - {REQUESTER_ID, *request.excluded_user_ids}
        assert {assignee.id for assignee in step.assignees} <= eligible_ids
        assert step.assignees or eligible_ids.isdisjoint(directory.user_ids_by_role[Role.ADMIN])
        if step.assignees:
            request = approve_pending_step(request, directory)
            if all(step.status is not StepStatus.PENDING for step in request.steps):
                return


@settings(max_examples=300)
@given(generate_requests(), generate_directories())
def test_nobody_is_asked_twice_while_the_organisation_stays_the_same(draft, directory):
    request = replace_steps(draft, route_steps(draft, directory))

    while list_pending_assignees(request.steps):
        request = approve_pending_step(request, directory)

    decider_ids = [step.decider.id for step in request.steps if step.decider]
    assert len(decider_ids) == len(set(decider_ids))
