from tests.responses import send_request

APPROVER_STEP = {"type": "approver"}
HEAD_STEP = {"type": "department_head"}
FINANCE_STEP = {"type": "finance"}


def build_person_step(member, above_fen=None):
    return {"type": "person", "person_id": member.id, "above_fen": above_fen}


async def set_chain(admin, *steps, kind="trip"):
    return await admin.send_json("PUT", f"/admin/approval-chains/{kind}", {"steps": steps})


async def put_delegation(member, delegate, start_date="2027-03-01", end_date="2027-03-02"):
    form = {"delegate_id": delegate.id, "start_date": start_date, "end_date": end_date}
    return await send_request(member, "PUT", "/me/delegation", form)


async def post_forwarding(sender, subject, recipient):
    path = f"/approvals/{subject['approval']['id']}/forward"
    return await send_request(sender, "POST", path, {"recipient_id": recipient.id, "comment": "Your project"})


def list_step_statuses(approval):
    return [step["status"] for step in approval["steps"]]
