import io
from datetime import timedelta
from types import SimpleNamespace

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from dev.api_client import create_client
from farelane.auth.models import RateLimitCounter
from farelane.core import capacity
from farelane.expenses.models import Receipt
from farelane.expenses.receipts.downloads import CHUNK_BYTES, generate_chunks
from farelane.expenses.receipts.parsing import PARSER_SLOTS
from tests.expenses.factories import (
    create_claim,
    create_item,
    create_pdf,
    encode_image,
    post_claim,
    post_receipt,
    reload_claim,
    upload_receipt,
)
from tests.responses import get_error, list_invalid_fields

MAX_RECEIPT_BYTES = 20 * 1024 * 1024
HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(64)
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
GRADIENT = Image.linear_gradient("L")


async def download_image(member, receipt_id, **parameters):
    response = await member.client.get(f"/receipts/{receipt_id}", params=parameters)
    return Image.open(io.BytesIO(response.content))


async def get_download_status(member, receipt_id):
    return (await member.client.get(f"/receipts/{receipt_id}")).status_code


def create_padded_pdf(byte_count):
    body, trailer = create_pdf().split(b"startxref")
    return body.ljust(byte_count - len(trailer) - len(b"startxref")) + b"startxref" + trailer


async def test_rotated_photo_reaches_the_approver_upright(approver, traveller):
    photo, exif = Image.new("L", (80, 40), "white"), Image.Exif()
    photo.paste("black", (0, 0, 40, 40))
    exif[ExifTags.Base.Orientation] = 6
    item = await create_item(traveller, encode_image(photo, "JPEG", exif=exif))
    await create_claim(traveller, items=[item])

    image = await download_image(approver, item["receipt_id"])

    assert (image.size, image.getpixel((20, 10))) == ((40, 80), (0, 0, 0))


async def test_photo_reaches_the_approver_without_its_location(approver, traveller):
    photo, exif = Image.new("L", (80, 40), "white"), Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (31, 14, 0)}
    item = await create_item(traveller, encode_image(photo, "JPEG", exif=exif, comment="Shanghai"))
    await create_claim(traveller, items=[item])

    image = await download_image(approver, item["receipt_id"])

    assert (dict(image.getexif()), image.info.get("comment")) == ({}, None)


@pytest.mark.parametrize(
    ("image_format", "mode", "colour", "expected_level"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), 255),
        ("PNG", "I;16", 32768, 128),
        ("PNG", "P", 0, 0),
        ("WEBP", "RGB", "black", 0),
        ("JPEG", "CMYK", (0, 0, 0, 0), 255),
    ],
)
async def test_photo_is_served_as_a_jpeg_that_looks_the_same(
    admin, image_format, mode, colour, expected_level
):
    receipt = await upload_receipt(admin, encode_image(Image.new(mode, (16, 16), colour), image_format))

    image = await download_image(admin, receipt["id"])

    assert (image.format, image.getpixel((8, 8))) == ("JPEG", (expected_level,) * 3)


async def test_thumbnail_keeps_the_aspect_ratio(admin):
    receipt = await upload_receipt(admin, encode_image(Image.new("L", (1280, 640)), "JPEG"))

    assert (await download_image(admin, receipt["id"], variant="thumbnail")).size == (320, 160)


async def test_pdf_is_served_unchanged_as_a_sandboxed_attachment(admin):
    content = create_pdf()
    receipt = await upload_receipt(admin, content)

    response = await admin.client.get(f"/receipts/{receipt['id']}")

    assert (response.content, response.headers["content-type"]) == (content, "application/pdf")
    assert response.headers["content-disposition"].startswith("attachment")
    assert response.headers["x-content-type-options"] == "nosniff"
    assert "sandbox" in response.headers["content-security-policy"]


async def test_heic_named_as_a_jpeg_is_refused_by_name(admin):

    response = await post_receipt(admin, HEIC_CONTENT)

    assert "HEIC" in response.json()["field_errors"]["file"]


async def test_refused_upload_keeps_the_draft(admin):
    draft = await create_claim(admin, is_draft=True)

    await post_receipt(admin, HEIC_CONTENT)

    assert await reload_claim(admin, draft) == draft


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "receipt_unsupported"),
        (b"<html></html>", "receipt_unsupported"),
        (encode_image(GRADIENT, "GIF"), "receipt_unsupported"),
        (encode_image(GRADIENT, "JPEG")[:-200], "receipt_corrupt"),
        (encode_image(GRADIENT, "PNG")[:60], "receipt_corrupt"),
        (create_pdf()[:-40], "receipt_corrupt"),
    ],
    ids=["empty", "HTML", "GIF", "truncated JPEG", "truncated PNG", "truncated PDF"],
)
async def test_invalid_content_is_refused(admin, content, expected_code):
    assert get_error(await post_receipt(admin, content)) == (422, expected_code)


@pytest.mark.parametrize(("size", "image_format"), [((9950, 9950), "PNG"), ((10_002, 10_000), "JPEG")])
async def test_photo_above_its_formats_pixel_limit_is_refused(admin, size, image_format):
    response = await post_receipt(admin, encode_image(Image.new("1", size), image_format))

    assert get_error(response) == (422, "receipt_resolution_too_high")


async def test_file_at_the_limit_is_accepted(admin):
    receipt = await upload_receipt(admin, create_padded_pdf(MAX_RECEIPT_BYTES))

    assert receipt["byte_count"] == MAX_RECEIPT_BYTES


@pytest.mark.parametrize("excess_byte_count", [1, 100_000])
async def test_file_above_the_limit_is_refused_with_the_limit(admin, excess_byte_count):
    response = await post_receipt(admin, create_padded_pdf(MAX_RECEIPT_BYTES + excess_byte_count))

    assert (response.status_code, "20 MB" in response.json()["message"]) == (413, True)


@pytest.mark.parametrize(("is_signed_in", "expected_status"), [(True, 413), (False, 401)])
async def test_refused_upload_is_not_read(server, admin, is_signed_in, expected_status):
    remaining_chunks = [b"--x"]

    async def generate_chunks():
        yield remaining_chunks.pop()

    client = admin.client if is_signed_in else create_client(server)
    headers = MULTIPART_HEADERS | {"Content-Length": str(2 * MAX_RECEIPT_BYTES)}
    response = await client.post("/receipts", content=generate_chunks(), headers=headers)

    assert (response.status_code, len(remaining_chunks)) == (expected_status, 1)


@pytest.mark.parametrize("content", [b"", b"not multipart", b"--x\r\n\r\nvalue\r\n--x--\r\n"])
async def test_malformed_multipart_body_is_invalid_input(admin, content):
    response = await admin.client.post("/receipts", content=content, headers=MULTIPART_HEADERS)

    assert get_error(response) == (422, "invalid_input")


async def test_repeated_upload_returns_the_first_receipt(admin):
    content = create_pdf()

    assert await upload_receipt(admin, content) == await upload_receipt(admin, content)


@pytest.mark.parametrize(
    ("is_draft", "expected_statuses"), [(False, [200, 200, 200, 404]), (True, [200, 404, 404, 404])]
)
async def test_receipt_is_served_only_to_those_who_may_see_its_claim(
    admin, approver, traveller, colleague, is_draft, expected_statuses
):
    item = await create_item(traveller)
    await create_claim(traveller, items=[item], is_draft=is_draft)

    members = (traveller, approver, admin, colleague)
    assert [await get_download_status(member, item["receipt_id"]) for member in members] == expected_statuses


async def test_receipt_of_a_colleague_cannot_be_attached(admin, colleague):
    response = await post_claim(admin, items=[await create_item(colleague)])

    assert list_invalid_fields(response) == ["items.0.receipt_id"]


async def test_long_screenshot_keeps_its_size(admin):
    receipt = await upload_receipt(admin, encode_image(Image.new("L", (1080, 8000)), "PNG"))

    assert (receipt["width"], receipt["height"]) == (1080, 8000)


async def test_file_of_several_chunks_is_downloaded_whole(admin):
    content = create_padded_pdf(2 * CHUNK_BYTES + 1)
    receipt = await upload_receipt(admin, content)

    assert (await admin.client.get(f"/receipts/{receipt['id']}")).content == content


async def test_download_holds_one_chunk_and_no_connection_while_it_waits(server, admin):
    receipt = await upload_receipt(admin, create_padded_pdf(2 * CHUNK_BYTES))
    chunks = generate_chunks(server.runtime, SimpleNamespace(**receipt))

    first_chunk = await anext(chunks)

    assert (len(first_chunk), server.runtime.engine.pool.checkedout()) == (CHUNK_BYTES, 0)


async def test_upload_is_refused_while_another_has_the_parser_slot(admin, monkeypatch):
    monkeypatch.setattr(capacity, "HEAVY_WORK_TIMEOUT_SECONDS", 0)

    async with PARSER_SLOTS:
        assert get_error(await post_receipt(admin, create_pdf())) == (503, "server_busy")


async def test_upload_beyond_the_hourly_volume_is_refused_until_the_hour_has_passed(server, admin, clock):
    await upload_receipt(admin)
    async with server.runtime.sessions.begin() as session:
        await session.execute(update(Receipt).values(byte_count=200 * 1024 * 1024))

    response = await post_receipt(admin, create_pdf())
    clock.advance(timedelta(hours=1))

    assert (response.status_code, "200 MB" in response.json()["message"]) == (429, True)
    assert (await post_receipt(admin, create_pdf())).status_code == 201


async def test_upload_beyond_the_hourly_count_is_refused(server, admin):
    await post_receipt(admin, b"")
    async with server.runtime.sessions.begin() as session:
        await session.execute(update(RateLimitCounter).values(request_count=500))

    response = await post_receipt(admin, create_pdf())

    assert (response.status_code, "500" in response.json()["message"]) == (429, True)
