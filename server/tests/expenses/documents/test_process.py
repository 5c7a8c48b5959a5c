import io

import pytest
from PIL import Image

from dev.invoices.formats import create_xml
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.process import TIMEOUT_SECONDS, ParserProcess
from tests.expenses.documents.samples import DIGITAL, EXPECTED_DIGITAL


def create_png(mode, size):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, "PNG", compress_level=1)
    return buffer.getvalue()


@pytest.fixture
def parser():
    parser = ParserProcess()
    yield parser
    parser.stop()


async def get_defect(parser, content):
    with pytest.raises(DocumentError) as error:
        await parser.parse_document(content)
    return error.value.defect


async def test_largest_accepted_png_fits_the_memory_limit(parser):
    document = await parser.parse_document(create_png("RGBA", (5000, 5000)))

    assert (document.width, document.height) == (3464, 3464)


async def test_file_that_exceeds_the_memory_limit_is_refused(parser):
    parser.memory_limit_bytes = 100 * 1024 * 1024

    assert await get_defect(parser, create_png("1", (5000, 5000))) is Defect.TOO_COMPLEX


async def test_file_after_a_timeout_gets_its_own_result(parser):
    parser.timeout_seconds = 0
    assert await get_defect(parser, create_png("L", (100, 100))) is Defect.TOO_COMPLEX
    parser.timeout_seconds = TIMEOUT_SECONDS

    assert (await parser.parse_document(create_xml(DIGITAL))).invoice == EXPECTED_DIGITAL
