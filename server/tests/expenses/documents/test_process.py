import signal

import pytest
from PIL import Image

from dev.invoices.formats import create_xml
from farelane.expenses.documents import process
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.process import ParserProcess
from tests.expenses.documents.samples import DIGITAL, EXPECTED_DIGITAL, RAIL
from tests.expenses.factories import encode_image
from tests.loopback import HANG_TIMEOUT_SECONDS


def create_png(mode, size):
    return encode_image(Image.new(mode, size), "PNG", compress_level=1)


@pytest.fixture
def parser(monkeypatch):
    # A timeout has the same defect as the memory limit, so a slow machine must not cause one.
    monkeypatch.setattr(process, "TIMEOUT_SECONDS", 4 * HANG_TIMEOUT_SECONDS)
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


async def test_file_that_exceeds_the_memory_limit_is_refused(parser, monkeypatch):
    monkeypatch.setattr(process, "MEMORY_LIMIT_BYTES", 100 * 1024 * 1024)

    assert await get_defect(parser, create_png("1", (5000, 5000))) is Defect.TOO_COMPLEX


async def test_file_after_a_timeout_gets_its_own_result(parser, monkeypatch):
    await parser.parse_document(create_xml(RAIL))
    child_process, _connection = parser.child
    child_process.send_signal(signal.SIGSTOP)
    with monkeypatch.context() as patch:
        patch.setattr(process, "TIMEOUT_SECONDS", 0)
        assert await get_defect(parser, create_xml(RAIL)) is Defect.TOO_COMPLEX
    child_process.send_signal(signal.SIGCONT)

    assert (await parser.parse_document(create_xml(DIGITAL))).invoice == EXPECTED_DIGITAL
