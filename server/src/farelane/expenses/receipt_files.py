"""Validates an uploaded receipt by its content, and re-encodes a photo without its metadata."""

import hashlib
import io
import math
import re
import struct
from dataclasses import dataclass

from PIL import Image, ImageOps

from farelane.expenses.errors import (
    CorruptReceiptError,
    HeicReceiptError,
    ReceiptResolutionError,
    UnsupportedReceiptError,
)
from farelane.expenses.models import ReceiptType

MAX_UPLOAD_PIXEL_COUNT = 100_000_000
# An area rather than an edge, so that a long till receipt stays legible.
MAX_STORED_PIXEL_COUNT = 12_000_000
MAX_STORED_EDGE_PIXELS = 16_000
THUMBNAIL_SIZE = (320, 320)
JPEG_QUALITY = 85
PDF_TRAILER_SEARCH_BYTES = 4096

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP", re.DOTALL)
HEIC_SIGNATURE = re.compile(rb".{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)", re.DOTALL)
PDF_TRAILER = re.compile(rb"startxref\s+\d+\s+%%EOF")

# Pillow warns above this value, and its default is below the limit.
Image.MAX_IMAGE_PIXELS = MAX_UPLOAD_PIXEL_COUNT


@dataclass(frozen=True)
class ReceiptFile:
    upload_hash: str
    content_type: ReceiptType
    content: bytes
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None


def process_upload(upload: bytes) -> ReceiptFile:
    """CPU-bound: call it in a worker thread."""
    upload_hash = hashlib.sha256(upload).hexdigest()
    if upload.startswith(b"%PDF-"):
        if not PDF_TRAILER.search(upload[-PDF_TRAILER_SEARCH_BYTES:]):
            raise CorruptReceiptError
        # Stored unchanged, because rewriting an electronic invoice invalidates its signature.
        return ReceiptFile(upload_hash, ReceiptType.PDF, upload)
    if HEIC_SIGNATURE.match(upload):
        raise HeicReceiptError
    if not IMAGE_SIGNATURE.match(upload):
        raise UnsupportedReceiptError
    try:
        image = decode_image(upload)
    except Image.DecompressionBombError as error:
        raise ReceiptResolutionError from error
    except (OSError, ValueError, SyntaxError, EOFError, TypeError, struct.error) as error:
        raise CorruptReceiptError from error
    content, (width, height) = encode_jpeg(image), image.size
    image.thumbnail(THUMBNAIL_SIZE)
    return ReceiptFile(upload_hash, ReceiptType.JPEG, content, encode_jpeg(image), width, height)


def decode_image(upload: bytes) -> Image.Image:
    """Return the upright, downscaled pixels on a white background, in a new image without metadata."""
    image: Image.Image = Image.open(io.BytesIO(upload), formats=IMAGE_FORMATS)
    # `Image.open` has read only the header.
    pixel_count = image.width * image.height
    if pixel_count > MAX_UPLOAD_PIXEL_COUNT:
        raise ReceiptResolutionError
    scale = min(1, math.sqrt(MAX_STORED_PIXEL_COUNT / pixel_count), MAX_STORED_EDGE_PIXELS / max(image.size))
    size = (max(1, int(image.width * scale)), max(1, int(image.height * scale)))
    image.draft("RGB", size)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.mode not in ("RGB", "RGBA") or "transparency" in image.info:
        image = image.convert("RGBA")
    image.thumbnail(size)
    ImageOps.exif_transpose(image, in_place=True)
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
