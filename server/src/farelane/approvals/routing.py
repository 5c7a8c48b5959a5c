"""Who decides each step. Pure functions, which opening, deciding, rerouting and previews all call."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from typing import Self, assert_never
from uuid import UUID

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.steps import ApprovalStep, Assignee, StepStatus, StepType
from farelane.companies.models import Role, User
from farelane.companies.schemas import Person


@dataclass(frozen=True)
class RoutingRequest:
    requester: User
    excluded_user_ids: Collection[UUID]
    amount_fen: int
    steps: list[ApprovalStep]
    other_employee_ids: Collection[UUID] = ()

    @classmethod
    def from_approval(cls, approval: Approval, requester: User) -> Self:
        return cls(
            requester,
            approval.excluded_user_ids,
            approval.amount_fen,
            approval.steps,
            approval.other_employee_ids,
        )

    def excludes_user(self, user_id: UUID) -> bool:
        return user_id == self.requester.id or user_id in self.excluded_user_ids


@dataclass(frozen=True)
class Directory:
    """The people whom some requests can reach. It holds only active users with an approving role."""

    user_by_id: dict[UUID, User]
    # In name order. The keys are the roles that a step can fall to.
    user_ids_by_role: dict[Role, list[UUID]]
    delegate_id_by_user_id: dict[UUID, UUID]
    # From the department's own head up to the root's.
    head_ids_by_department_id: dict[UUID | None, list[UUID]]
    # The requests' other employees, of any role.
    employee_by_id: dict[UUID, User] = field(default_factory=dict)


def list_eligible_users(
    user_ids: Iterable[UUID | None], request: RoutingRequest, directory: Directory
) -> list[User]:
    return [
        directory.user_by_id[user_id]
        for user_id in user_ids
        if user_id in directory.user_by_id and not request.excludes_user(user_id)
    ]


def list_employee_owners(
    step: ApprovalStep, employee: User, request: RoutingRequest, directory: Directory
) -> list[User]:
    match step.type:
        case StepType.APPROVER:
            return list_eligible_users([employee.approver_id], request, directory)
        case StepType.DEPARTMENT_HEAD:
            head_ids = directory.head_ids_by_department_id.get(employee.department_id, [])
            return list_eligible_users(head_ids, request, directory)[:1]
        case StepType.PERSON:
            return list_eligible_users([step.person_id], request, directory)
        case StepType.FINANCE:
            return list_eligible_users(directory.user_ids_by_role[Role.FINANCE], request, directory)
        case _:
            assert_never(step.type)


def apply_delegations(owners: list[User], request: RoutingRequest, directory: Directory) -> list[Assignee]:
    """An owner keeps a request that their delegate may not decide."""
    assignee_by_id: dict[UUID, Assignee] = {}
    for owner in owners:
        delegates = list_eligible_users([directory.delegate_id_by_user_id.get(owner.id)], request, directory)
        user = delegates[0] if delegates else owner
        on_behalf_of = None if user in owners else Person.model_validate(owner)
        assignee_by_id.setdefault(user.id, Assignee(id=user.id, name=user.name, on_behalf_of=on_behalf_of))
    return list(assignee_by_id.values())


def list_step_owners(step: ApprovalStep, request: RoutingRequest, directory: Directory) -> list[User]:
    """A step has no owner once the request's employees no longer share one, so it falls to the admins."""
    if step.forwarding and (
        recipients := list_eligible_users([step.forwarding.recipient_id], request, directory)
    ):
        return recipients

    def get_assignee_ids(owners: list[User]) -> set[UUID]:
        return {assignee.id for assignee in apply_delegations(owners, request, directory)}

    owners = list_employee_owners(step, request.requester, request, directory)
    for employee_id in request.other_employee_ids:
        other_owners = list_employee_owners(step, directory.employee_by_id[employee_id], request, directory)
        if get_assignee_ids(other_owners) != get_assignee_ids(owners):
            return []
    return owners


def is_certain_to_decide(assignees: list[Assignee], earlier_group: list[Assignee]) -> bool:
    """Whether one of `assignees` decides the earlier step, whichever member of `earlier_group` does."""
    user_ids = {user_id for assignee in assignees for user_id in assignee.user_ids}
    return bool(earlier_group) and all(member.user_ids & user_ids for member in earlier_group)


def route_steps(request: RoutingRequest, directory: Directory) -> list[ApprovalStep]:
    """Assign the undecided steps. The first that needs a decision becomes pending; there may be none."""
    earlier_groups = [[step.decider] for step in request.steps if step.decider]
    routed_steps: list[ApprovalStep] = []
    next_status = StepStatus.PENDING
    for step in request.steps:
        if step.decider:
            routed_steps.append(step)
            continue
        owners = list_step_owners(step, request, directory)
        admins = list_eligible_users(directory.user_ids_by_role[Role.ADMIN], request, directory)
        assignees = apply_delegations(owners or admins, request, directory)
        if step.above_fen is not None and request.amount_fen <= step.above_fen:
            status = StepStatus.NOT_REQUIRED
        elif any(is_certain_to_decide(assignees, group) for group in earlier_groups):
            status = StepStatus.MERGED
        else:
            status, next_status = next_status, StepStatus.WAITING
            earlier_groups.append(assignees)
        values = {"status": status, "assignees": assignees, "is_fallback": not owners}
        routed_steps.append(step.model_copy(update=values))
    return routed_steps


def reroute_steps(request: RoutingRequest, directory: Directory) -> list[ApprovalStep]:
    """Only a decision closes an approval, so the pending step remains if all the rest would merge."""
    steps = route_steps(request, directory)
    if any(step.status is StepStatus.PENDING for step in steps):
        return steps
    return [
        step.model_copy(update={"status": StepStatus.PENDING})
        if previous.status is StepStatus.PENDING
        else step
        for step, previous in zip(steps, request.steps, strict=True)
    ]


def can_forward(user: User, approval: Approval) -> bool:
    is_admin = user.role is Role.ADMIN and user.id not in approval.excluded_user_ids
    return approval.status is ApprovalStatus.PENDING and (is_admin or user.id in approval.assignee_ids)


def can_decide(user: User, approval: Approval) -> bool:
    """An admin can decide in an assignee's place, but only one step of an approval."""
    return can_forward(user, approval) and (
        user.id in approval.assignee_ids or user.id not in approval.decider_ids
    )
