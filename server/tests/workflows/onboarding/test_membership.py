import pytest

from dev.api_client import sign_in
from farelane.auth.rate_limits import EMAIL_LIMIT
from farelane.core.mail import MAIL_RETRY_DELAY
from tests.factories import (
    create_admin,
    get_invite_code,
    list_ids,
    list_notification_titles,
    request_to_join,
)
from tests.responses import get_error, list_invalid_fields, send_request


async def post_join(client, invite_code):
    return await client.post("/companies/join", json={"invite_code": invite_code, "name": "Wei"})


async def put_domains(admin, domains):
    form = {"name": "Acme", "allowed_email_domains": domains}
    return await send_request(admin, "PUT", "/admin/company", form)


async def get_account(client):
    return (await client.get("/me")).json()


async def test_creator_of_a_company_is_its_admin(admin):
    profile = (await admin.get_json("/me"))["profile"]

    assert (profile["role"], profile["company"]["name"]) == ("admin", "acme.example")


@pytest.mark.parametrize(("domain", "expected_domains"), [("acme.example", ["acme.example"]), ("qq.com", [])])
async def test_new_company_allows_its_creators_domain_unless_public(server, domain, expected_domains):
    admin = await create_admin(server, domain)

    assert (await admin.get_json("/admin/company"))["allowed_email_domains"] == expected_domains


async def test_member_cannot_create_a_second_company(admin):
    response = await send_request(admin, "POST", "/companies", {"company_name": "Other", "name": "Admin"})

    assert get_error(response) == (409, "already_member")


async def test_member_cannot_join_a_second_company(server, admin):
    other_admin = await create_admin(server, "other.example")

    response = await post_join(admin.client, await get_invite_code(other_admin))

    assert get_error(response) == (409, "already_member")


async def test_join_from_an_allowed_domain_gives_the_traveller_role(server, admin):
    client = await sign_in(server, "wei@acme.example")

    await post_join(client, await get_invite_code(admin))

    assert (await get_account(client))["profile"]["role"] == "traveller"


async def test_invite_code_is_accepted_in_lower_case_with_a_hyphen(server, admin):
    invite_code = (await get_invite_code(admin)).lower()

    response = await post_join(
        await sign_in(server, "wei@acme.example"), f"{invite_code[:5]}-{invite_code[5:]}"
    )

    assert response.status_code == 204


@pytest.mark.parametrize("domain", ["other.example", "mail.acme.example"])
async def test_join_from_an_unlisted_domain_is_refused(server, admin, domain):
    response = await post_join(await sign_in(server, f"wei@{domain}"), await get_invite_code(admin))

    assert get_error(response) == (403, "domain_not_allowed")


async def test_join_from_a_domain_that_the_admin_added_succeeds(server, admin):
    await put_domains(admin, ["acme.example", "@Branch.example"])

    response = await post_join(await sign_in(server, "wei@branch.example"), await get_invite_code(admin))

    assert response.status_code == 204


@pytest.mark.parametrize("domain", ["QQ.com", "not a domain", "wei@acme.example"])
async def test_public_or_malformed_domain_cannot_be_allowed(admin, domain):
    assert list_invalid_fields(await put_domains(admin, [domain])) == ["allowed_email_domains"]


async def test_only_the_new_invite_code_works_after_rotation(server, admin):
    previous_code = await get_invite_code(admin)
    client = await sign_in(server, "wei@acme.example")

    company = await admin.send_json("POST", "/admin/company/invite-code")

    assert get_error(await post_join(client, previous_code)) == (422, "invalid_invite_code")
    assert (await post_join(client, company["invite_code"])).status_code == 204


async def test_invite_attempts_above_the_limit_are_refused_even_with_the_right_code(server, admin):
    client = await sign_in(server, "wei@acme.example")
    for _ in range(EMAIL_LIMIT.max_count):
        await post_join(client, "WRONG")

    assert get_error(await post_join(client, await get_invite_code(admin))) == (429, "rate_limited")


async def test_join_from_a_public_domain_waits_for_an_admin(server, admin):
    account = await get_account(await request_to_join(server, admin))

    assert (account["profile"], account["requested_company_name"]) == (None, "acme.example")
    assert await list_notification_titles(admin) == ["Guest asks to join"]


async def test_confirmed_join_request_adds_a_traveller(server, admin):
    client = await request_to_join(server, admin)
    [request_id] = await list_ids(admin, "/admin/join-requests")

    await admin.send_json("POST", f"/admin/join-requests/{request_id}/confirm")

    assert (await get_account(client))["profile"]["role"] == "traveller"
    assert await list_ids(admin, "/admin/join-requests") == []


async def decline_join_request(server, admin):
    client = await request_to_join(server, admin)
    [request_id] = await list_ids(admin, "/admin/join-requests")
    await admin.send_json("DELETE", f"/admin/join-requests/{request_id}")
    return client, request_id


async def test_declined_join_request_leaves_the_address_without_a_company(server, admin):
    client, _ = await decline_join_request(server, admin)

    account = await get_account(client)
    assert (account["profile"], account["requested_company_name"]) == (None, None)


async def test_declined_applicant_is_told_by_which_company(server, admin):
    client, _ = await decline_join_request(server, admin)

    company = await admin.get_json("/admin/company")
    assert (await get_account(client))["declining_company_name"] == company["name"]


async def test_declined_applicant_is_mailed_once(server, admin, clock):
    await decline_join_request(server, admin)

    for _ in range(2):
        await server.run_jobs()
        clock.advance(MAIL_RETRY_DELAY)

    subjects = [mail.subject for mail in server.mailbox.list_mails("guest@qq.com")]
    assert subjects.count("acme.example declined your request to join") == 1


async def test_declined_join_request_leaves_the_admins_list_and_count(server, admin):
    await decline_join_request(server, admin)

    overview = await admin.get_json("/admin/overview")
    assert (await list_ids(admin, "/admin/join-requests"), overview["join_request_count"]) == ([], 0)


async def test_declined_join_request_cannot_be_confirmed(server, admin):
    _, request_id = await decline_join_request(server, admin)

    response = await admin.client.post(f"/admin/join-requests/{request_id}/confirm")

    assert response.status_code == 404


async def test_declined_applicant_can_ask_again(server, admin):
    client, _ = await decline_join_request(server, admin)

    await client.post("/companies/join", json={"invite_code": await get_invite_code(admin), "name": "Guest"})

    assert len(await list_ids(admin, "/admin/join-requests")) == 1


async def test_withdrawn_join_request_leaves_the_admins_list(server, admin):
    client = await request_to_join(server, admin)

    await client.delete("/companies/join")

    assert await list_ids(admin, "/admin/join-requests") == []


async def test_creating_a_company_discards_the_pending_join_request(server, admin):
    client = await request_to_join(server, admin)

    await client.post("/companies", json={"company_name": "Own", "name": "Guest"})

    assert await list_ids(admin, "/admin/join-requests") == []
