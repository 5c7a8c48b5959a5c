import pytest
from sqlalchemy import text

from dev.demo import RESIDENT_ID
from tests.factories import PASSPORT, book_flight, find_flight
from tests.responses import list_invalid_fields, send_request

PATH = "/me/traveller-details"
PERSONAL_VALUES = [RESIDENT_ID, "13800138000", "张伟"]


async def patch_document(member, document_type, number, legal_name="ZHANG WEI"):
    document = {"type": document_type, "legal_name": legal_name, "number": number}
    return await send_request(member, "PATCH", PATH, {"document": document})


async def test_profile_update_keeps_omitted_fields(admin):
    await admin.send_json("PATCH", "/me", {"language": "zh"})

    profile = (await admin.get_json("/me"))["profile"]
    assert (profile["name"], profile["language"]) == ("Admin", "zh")


async def test_profile_update_ignores_role_and_points(colleague):
    await colleague.send_json("PATCH", "/me", {"name": "Wei", "role": "admin", "points_balance": 999})

    profile = (await colleague.get_json("/me"))["profile"]
    assert (profile["name"], profile["role"], profile["points_balance"]) == ("Wei", "traveller", 0)


async def test_traveller_details_are_masked(admin):
    assert await admin.get_json(PATH) == {
        "masked_mobile": "138 •••• 8000",
        "documents": [
            {
                "type": "resident_id",
                "legal_name": "张伟",
                "masked_legal_name": "张•",
                "masked_number": "1101 •••• 002X",
            }
        ],
    }


async def test_short_foreign_mobile_keeps_most_digits_masked(admin):
    details = await admin.send_json("PATCH", PATH, {"mobile": "+298 123456"})

    assert details["masked_mobile"] == "+29 •••• 56"


async def test_checkout_and_order_contain_no_personal_value(admin):
    order = await book_flight(admin)
    checkout = await admin.get_json(f"/offers/{(await find_flight(admin))['id']}")

    assert [value for value in PERSONAL_VALUES if value in str([order, checkout])] == []


async def test_personal_values_are_encrypted_at_rest(admin, engine):
    await book_flight(admin)

    statement = "SELECT encrypted_traveller_details FROM users UNION SELECT encrypted_passenger FROM orders"
    async with engine.connect() as connection:
        ciphertexts = (await connection.scalars(text(statement))).all()

    assert len(ciphertexts) == 2
    assert [value for value in PERSONAL_VALUES if value.encode() in b"".join(ciphertexts)] == []


@pytest.mark.parametrize(
    ("document_type", "number", "expected_mask"),
    [
        ("resident_id", "110105 19491231 002x", "1101 •••• 002X"),
        ("passport", "ｅ１２３４５６７８", "E1 •••• 78"),
        ("passport", "CFGHJKLMN", "CF •••• MN"),
        ("hong_kong_macao_permit", "H12345678", "H1 •••• 78"),
        ("taiwan_permit", "12345678", "12 •••• 78"),
    ],
)
async def test_valid_document_number_is_normalized(admin, document_type, number, expected_mask):
    response = await patch_document(admin, document_type, number)

    assert response.json()["documents"][-1]["masked_number"] == expected_mask


@pytest.mark.parametrize(
    ("document_type", "number"),
    [
        pytest.param("resident_id", "110105194912310021", id="check digit"),
        pytest.param("resident_id", "110105194902300020", id="30 February"),
        pytest.param("resident_id", "110105209912310029", id="future birth date"),
        pytest.param("resident_id", "11010519491231", id="length"),
        pytest.param("passport", "E12/345", id="passport character"),
        pytest.param("passport", "AAAAA", id="passport without a digit"),
        pytest.param("hong_kong_macao_permit", "A12345678", id="permit prefix"),
    ],
)
async def test_invalid_document_number_is_a_field_error(admin, document_type, number):
    assert list_invalid_fields(await patch_document(admin, document_type, number)) == ["document.number"]


@pytest.mark.parametrize("legal_name", ["王芳", "123", "MÜLLER", "/"])
async def test_passport_name_outside_the_latin_alphabet_is_a_field_error(admin, legal_name):
    response = await patch_document(admin, "passport", "E12345678", legal_name)

    assert list_invalid_fields(response) == ["document.legal_name"]


@pytest.mark.parametrize(
    ("legal_name", "expected_name"), [("ｗａｎｇ/fang", "WANG/FANG"), ("O’Neil, Jo-Ann", "O'NEIL, JO-ANN")]
)
async def test_passport_name_is_read_back_in_upper_case(admin, legal_name, expected_name):
    await patch_document(admin, "passport", "E12345678", legal_name)

    assert (await admin.get_json(PATH))["documents"][-1]["legal_name"] == expected_name


async def test_resident_id_name_with_digits_is_a_field_error(admin):
    response = await patch_document(admin, "resident_id", RESIDENT_ID, "123")

    assert list_invalid_fields(response) == ["document.legal_name"]


@pytest.mark.parametrize("mobile", ["1380013800", "12800138000", "+86 12345678", "mobile"])
async def test_invalid_mobile_is_a_field_error(admin, mobile):
    assert list_invalid_fields(await send_request(admin, "PATCH", PATH, {"mobile": mobile})) == ["mobile"]


async def test_deleting_a_document_keeps_the_others(admin):
    await admin.send_json("PATCH", PATH, {"document": PASSPORT})

    await admin.send_json("DELETE", f"{PATH}/documents/resident_id")

    assert [document["type"] for document in (await admin.get_json(PATH))["documents"]] == ["passport"]
