"""Random reorganisations, through the API, of a company whose requests are pending."""

from collections import defaultdict
from datetime import timedelta
from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.approvals.factories import post_forwarding, put_delegation, set_chain
from tests.factories import create_admin, create_member, create_trip, list_ids, list_items
from tests.responses import post_decision, send_request

MEMBER_COUNT = 5
PATHS = ["A", "A/B", "A/B/C", "D"]
# Index 0 is the first admin, who stays one.
INDEXES = st.integers(0, MEMBER_COUNT)
MEMBER_INDEXES = st.integers(1, MEMBER_COUNT)
ROLES = st.sampled_from(["approver", "finance", "admin", "traveller"])
STEPS = st.tuples(
    st.sampled_from(["approver", "department_head", "person", "finance"]),
    INDEXES,
    st.sampled_from([None, 0, 5000_00]),
)
ACTIONS = st.one_of(
    st.tuples(st.sampled_from(["approver", "head", "delegate", "forward", "request"]), INDEXES, INDEXES),
    st.tuples(st.just("department"), INDEXES, st.sampled_from(PATHS)),
    st.tuples(st.just("role"), MEMBER_INDEXES, ROLES),
    st.tuples(st.sampled_from(["deactivate", "approve", "next_day"]), MEMBER_INDEXES, st.none()),
)


class Company:
    async def create_members(self, server, roles):
        domain = f"{uuid4().hex}.example"
        self.server, self.admin, self.trips = server, await create_admin(server, domain), []
        self.members = [self.admin]
        for index, role in enumerate(roles):
            department = PATHS[index % len(PATHS)]
            member = await create_member(server, self.admin, f"m{index}", role, department=department)
            self.members.append(member)
        self.active_members = list(self.members)

    async def edit_employee(self, member, **changes):
        path = f"/admin/employees/{member.id}"
        current = await self.admin.get_json(path)
        form = current | {
            "approver_id": current["approver"] and current["approver"]["id"],
            "cost_centre_id": None,
        }
        await send_request(self.admin, "PUT", path, form | changes)

    async def apply_action(self, name, index, value):
        """The server may refuse an action, such as making a traveller a delegate."""
        member = self.members[index]
        if member not in self.active_members:
            return
        match name:
            case "approver":
                await self.edit_employee(member, approver_id=self.members[value].id)
            case "department" | "role":
                await self.edit_employee(member, **{name: value})
            case "head":
                departments = await self.admin.get_json("/admin/departments")
                department = departments[value % len(departments)]
                await send_request(
                    self.admin,
                    "PUT",
                    f"/admin/departments/{department['id']}",
                    department | {"head_id": member.id},
                )
            case "delegate":
                await put_delegation(
                    member, self.members[value], end_date=str(self.server.clock.get_now().date())
                )
            case "deactivate":
                await self.admin.send_json("POST", f"/admin/employees/{member.id}/deactivate")
                self.active_members.remove(member)
            case "next_day":
                self.server.clock.advance(timedelta(days=1))
                await self.server.run_jobs()
            case "request" if self.members[value] in self.active_members:
                traveller_ids = [member.id, self.members[value].id]
                self.trips.append(
                    await create_trip(member, traveller_ids=traveller_ids, end_date="2027-12-31")
                )
            case "forward":
                await post_forwarding(member, self.trips[-1], self.members[value])
            case "approve":
                for trip in self.trips:
                    await post_decision(member, trip)

    async def check_pending_requests(self):
        employees = await list_items(self.admin, "/admin/employees", status="active")
        profiles = {employee["id"]: employee for employee in employees}
        approval_ids_by_assignee = defaultdict(set)
        for trip in self.trips:
            approval = await self.admin.get_json(f"/approvals/{trip['approval']['id']}")
            excluded_ids = {traveller["id"] for traveller in trip["travellers"]}
            assert not excluded_ids & {step["decider"]["id"] for step in approval["steps"] if step["decider"]}
            if approval["status"] != "pending":
                continue
            eligible_ids = {
                id_ for id_, profile in profiles.items() if profile["role"] != "traveller"
            } - excluded_ids
            assignee_ids = {assignee["id"] for assignee in approval["assignees"]}
            assert approval["step_index"] is not None
            assert assignee_ids <= eligible_ids
            assert assignee_ids or not any(profiles[id_]["role"] == "admin" for id_ in eligible_ids)
            for id_ in assignee_ids:
                approval_ids_by_assignee[id_].add(approval["id"])
        for member in self.active_members:
            if expected_ids := approval_ids_by_assignee[member.id]:
                assert expected_ids <= set(await list_ids(member, "/approvals"))


# Each example creates its own company, so the examples can share `server`.
@settings(max_examples=8, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    roles=st.lists(ROLES, min_size=MEMBER_COUNT, max_size=MEMBER_COUNT),
    steps=st.lists(STEPS, min_size=1, max_size=4),
    actions=st.lists(ACTIONS, min_size=6, max_size=12),
)
async def test_pending_request_has_an_eligible_decider_or_says_that_it_has_none(
    server, roles, steps, actions
):
    start_time = server.clock.get_now()
    company = Company()
    await company.create_members(server, roles)
    approving_members = [company.admin] + [
        member for member, role in zip(company.members[1:], roles, strict=True) if role != "traveller"
    ]
    chain = [
        {
            "type": step_type,
            "person_id": approving_members[index % len(approving_members)].id,
            "above_fen": above_fen,
        }
        for step_type, index, above_fen in steps
    ]
    await set_chain(company.admin, *chain[:-1], chain[-1] | {"above_fen": None})
    for index in range(3):
        await company.apply_action("request", index, index)

    for action in actions:
        await company.apply_action(*action)
        await company.check_pending_requests()

    server.clock.set_now(start_time)
