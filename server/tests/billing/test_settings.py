import pytest

from tests.billing.factories import CREDIT_CODE, MAILING_ADDRESS, build_settings_form, update_billing_settings
from tests.responses import list_invalid_fields, send_request


async def test_new_company_settles_on_the_first_of_the_next_month(admin):
    settings = await admin.get_json("/admin/billing-settings")

    assert (settings["settlement_day"], settings["next_settlement_date"]) == (1, "2027-04-01")


async def test_saved_settings_are_returned(admin):
    await update_billing_settings(admin, settlement_day=5)

    assert await admin.get_json("/admin/billing-settings") == build_settings_form(
        settlement_day=5, time_zone="Asia/Shanghai", next_settlement_date="2027-04-05"
    )


async def test_credit_code_in_lower_case_and_full_width_is_normalized(admin):
    settings = await update_billing_settings(admin, credit_code="９１11 0000-6000 3734 1l")

    assert settings["credit_code"] == CREDIT_CODE


async def test_details_can_be_cleared(admin):
    await update_billing_settings(admin)

    settings = await update_billing_settings(admin, legal_name="", credit_code="", mailing_address=None)

    assert (settings["legal_name"], settings["credit_code"], settings["mailing_address"]) == ("", "", None)


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"credit_code": "91110000600037341M"}, "credit_code"),
        ({"credit_code": "星河"}, "credit_code"),
        ({"settlement_day": 0}, "settlement_day"),
        ({"settlement_day": 29}, "settlement_day"),
        ({"mailing_address": MAILING_ADDRESS | {"phone": "call me"}}, "mailing_address.phone"),
        ({"mailing_address": MAILING_ADDRESS | {"address": " "}}, "mailing_address.address"),
    ],
)
async def test_invalid_setting_is_a_field_error(admin, changes, expected_field):
    response = await send_request(admin, "PUT", "/admin/billing-settings", build_settings_form(**changes))

    assert list_invalid_fields(response) == [expected_field]
