"""Re-encodes a photo without its metadata, and reads its QR code."""

import io
import math
import struct

from PIL import Image, ImageOps

from farelane.expenses.documents.document import Document, ReceiptType
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.invoice import merge_invoices
from farelane.expenses.documents.qr_code import list_qr_invoices

# At 4 bytes a pixel. A JPEG can be decoded at half its width and height, so it may have four times as many.
MAX_DECODED_PIXEL_COUNT = 25_000_000
# An area rather than an edge, so that a long screenshot stays legible.
MAX_STORED_PIXEL_COUNT = 12_000_000
MAX_STORED_EDGE_PIXELS = 16_000
THUMBNAIL_EDGE_PIXELS = 320
JPEG_QUALITY = 85

# `decode_image` applies a lower limit.
Image.MAX_IMAGE_PIXELS = None


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def scale_down(image: Image.Image, scale: float) -> Image.Image:
    """Return a new image without metadata. A `scale` above 1 keeps the size."""
    width, height = (max(1, int(length * min(1, scale))) for length in image.size)
    scaled_image = image.resize((width, height), reducing_gap=2)
    scaled_image.info.clear()
    return scaled_image


def encode_thumbnail(image: Image.Image) -> bytes:
    return encode_jpeg(scale_down(image, THUMBNAIL_EDGE_PIXELS / max(image.size)))


def remove_transparency(image: Image.Image) -> Image.Image:
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    return canvas


def decode_image(content: bytes) -> Image.Image:
    """Return the upright, downscaled pixels on white. Each step releases the previous step's bitmap."""
    image: Image.Image = Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
    # `Image.open` has read only the header.
    if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
        image.draft("RGB", (image.width // 2, image.height // 2))
    if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
        raise DocumentError(Defect.RESOLUTION_TOO_HIGH)
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    if mode == "RGBA":
        image = remove_transparency(image)
    area_scale = math.sqrt(MAX_STORED_PIXEL_COUNT / (image.width * image.height))
    return scale_down(image, min(area_scale, MAX_STORED_EDGE_PIXELS / max(image.size)))


def parse_photo(content: bytes) -> Document:
    try:
        image = decode_image(content)
    except (OSError, ValueError, SyntaxError, EOFError, TypeError, LookupError, struct.error) as error:
        raise DocumentError(Defect.CORRUPT) from error
    qr_invoices = list_qr_invoices(image)
    return Document(
        content_type=ReceiptType.JPEG,
        invoice=merge_invoices(qr_invoices) if len(qr_invoices) == 1 else None,
        reencoded_content=encode_jpeg(image),
        thumbnail=encode_thumbnail(image),
        width=image.width,
        height=image.height,
    )
