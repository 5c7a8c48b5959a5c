"""Input above each limit, sent to a server process whose memory is capped. Needs Linux."""

import resource
from uuid import uuid4

import pytest
from PIL import Image

from farelane.core.body_limit import BYTES_PER_MB
from tests.expenses.factories import build_claim_form, encode_image
from tests.factories import MEAL_QUERY, build_trip_form
from tests.responses import get_error, send_request
from tests.workflows.employees.import_files import IMPORT_PATH, build_padded_workbook, build_workbook

# Decoding a 100-megapixel photo takes 400 MB, and an endless body any amount.
MEMORY_CAP_MB = 320
ENDLESS_BODY_MB = 2 * MEMORY_CAP_MB
MULTIPART_HEAD = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n'
CLAIM_ITEM = {"expense_date": "2020-01-01", "category": "car", "amount_fen": 1}
HEADER = ["Email", "Name"]


@pytest.fixture
def member(cluster, admin):
    resource.prlimit(cluster.servers[0].pid, resource.RLIMIT_DATA, (MEMORY_CAP_MB * BYTES_PER_MB,) * 2)
    return cluster.connect_member(admin, 0)


@pytest.mark.parametrize("is_chunked", [False, True], ids=["declared", "chunked"])
@pytest.mark.parametrize(
    ("path", "content_type", "limit_mb"),
    [
        ("/trips", "application/json", 1),
        ("/receipts", "multipart/form-data; boundary=boundary", 20),
        (IMPORT_PATH, "multipart/form-data; boundary=boundary", 10),
    ],
    ids=["JSON", "receipt", "import"],
)
async def test_body_larger_than_the_memory_cap_is_refused(member, path, content_type, limit_mb, is_chunked):
    async def generate_chunks():
        yield MULTIPART_HEAD
        for _ in range(ENDLESS_BODY_MB):
            yield bytes(BYTES_PER_MB)

    length = {"Content-Length": str(len(MULTIPART_HEAD) + ENDLESS_BODY_MB * BYTES_PER_MB)}
    headers = {"Content-Type": content_type} | ({} if is_chunked else length)

    response = await member.client.post(path, content=generate_chunks(), headers=headers)

    assert get_error(response) == (413, "body_too_large")
    assert f"{limit_mb} MB" in response.json()["message"]


def build_oversized_photo(image_format):
    return encode_image(Image.new("RGB", (10_001, 10_000)), image_format)


def build_oversized_csv(cell_count):
    return f"{','.join(HEADER)}\n".encode() + (b"ab," * cell_count + b"\n") * 50_001


FILE_CASES = {
    "PNG pixels": ("/receipts", lambda: build_oversized_photo("PNG"), "100 megapixels"),
    "JPEG pixels": ("/receipts", lambda: build_oversized_photo("JPEG"), "100 megapixels"),
    "CSV rows": (IMPORT_PATH, lambda: build_oversized_csv(2), "50,000 rows"),
    "wide CSV rows": (IMPORT_PATH, lambda: build_oversized_csv(69), "50,000 rows"),
    "workbook rows": (IMPORT_PATH, lambda: build_workbook([HEADER, *[[1, 2]] * 50_001]), "50,000 rows"),
    "cells of a CSV row": (IMPORT_PATH, lambda: b"Email,Name\n" + b"ab," * 3_400_000, "overlong"),
    "unpacked size": (
        IMPORT_PATH,
        lambda: build_padded_workbook(b"</row>", b" " * 101 * BYTES_PER_MB),
        "100 MB",
    ),
    "cells of a row": (
        IMPORT_PATH,
        lambda: build_padded_workbook(b"</row>", b"<c/>" * 25_000_000),
        "too many",
    ),
    "styles": (IMPORT_PATH, lambda: build_padded_workbook(b"</cellXfs>", b"<xf/>" * 2_000_000), "too many"),
}


@pytest.mark.parametrize(("path", "build_content", "expected_limit"), FILE_CASES.values(), ids=FILE_CASES)
async def test_file_above_a_limit_is_refused_with_the_limit(member, path, build_content, expected_limit):
    response = await member.client.post(path, files={"file": ("file", build_content())})

    assert response.status_code == 422
    assert expected_limit in response.json()["message"]


def list_unknown_ids(count):
    return [str(uuid4()) for _ in range(count)]


TRIP_CASES = {
    "cities": ({"destination_city_ids": ["shanghai"] * 20}, "19"),
    "1 MB of invalid cities": ({"destination_city_ids": [0] * 340_000}, "19"),
    "travellers": ({"traveller_ids": list_unknown_ids(51)}, "50"),
    "days": ({"end_date": "2028-03-05"}, "366 days"),
    "name": ({"purpose": "x" * 201}, "200 characters"),
}
FORM_CASES = {
    "claim items": ("/expenses", build_claim_form(items=[CLAIM_ITEM] * 201), "200"),
    "1 MB of invalid claim items": ("/expenses", build_claim_form(items=[{}] * 340_000), "200"),
    "claim lines": (
        "/expenses",
        build_claim_form(items=[CLAIM_ITEM], order_ids=list_unknown_ids(200)),
        "200",
    ),
    "claim amount": (
        "/expenses",
        build_claim_form(items=[CLAIM_ITEM | {"amount_fen": 1_000_000_01}]),
        "¥1,000,000",
    ),
    "subject": ("/tickets", {"subject": "x" * 201, "text": "Help"}, "200 characters"),
    "message": ("/tickets", {"subject": "Help", "text": "x" * 5001}, "5000 characters"),
}
QUERY_CASES = {
    "diners": ("/offers", MEAL_QUERY | {"diner_count": 21}, "20"),
    "page size": ("/orders", {"limit": 101}, "100"),
}


def get_field_error(response):
    assert get_error(response) == (422, "invalid_input")
    [message] = response.json()["field_errors"].values()
    return message


@pytest.mark.parametrize(("fields", "expected_limit"), TRIP_CASES.values(), ids=TRIP_CASES)
async def test_trip_above_a_limit_is_refused_with_the_limit(member, fields, expected_limit):
    response = await send_request(member, "POST", "/trips", build_trip_form(member, **fields))

    assert expected_limit in get_field_error(response)


@pytest.mark.parametrize(("path", "form", "expected_limit"), FORM_CASES.values(), ids=FORM_CASES)
async def test_form_above_a_limit_is_refused_with_the_limit(member, path, form, expected_limit):
    assert expected_limit in get_field_error(await send_request(member, "POST", path, form))


@pytest.mark.parametrize(("path", "query", "expected_limit"), QUERY_CASES.values(), ids=QUERY_CASES)
async def test_query_above_a_limit_is_refused_with_the_limit(member, path, query, expected_limit):
    assert expected_limit in get_field_error(await member.client.get(path, params=query))
