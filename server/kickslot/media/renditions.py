"""Validates an uploaded image, and re-encodes it upright and without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from kickslot.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 60_000_000
LIST_EDGE_PIXELS = 800
DETAIL_EDGE_PIXELS = 1600
PIXEL_COUNT_MESSAGE = "That photo is over 60 megapixels. Choose a smaller one."

register_heif_opener()


@dataclass(frozen=True)
class Renditions:
    list_content: bytes
    detail_content: bytes


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise InvalidFieldError("file", PIXEL_COUNT_MESSAGE)
        image.draft(None, (DETAIL_EDGE_PIXELS, DETAIL_EDGE_PIXELS))
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise InvalidFieldError("file", PIXEL_COUNT_MESSAGE) from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        message = "We couldn't read that file. Choose a JPEG, PNG, WebP or HEIC photo."
        raise InvalidFieldError("file", message) from error


def encode_rendition(image: Image.Image, edge_pixels: int) -> bytes:
    rendition = image.copy()
    rendition.thumbnail((edge_pixels, edge_pixels))
    output = BytesIO()
    rendition.save(output, "WEBP", quality=82, icc_profile=b"", exif=b"", xmp=b"")
    return output.getvalue()


def create_renditions(file: BinaryIO) -> Renditions:
    image = decode_image(file)
    image.thumbnail((DETAIL_EDGE_PIXELS, DETAIL_EDGE_PIXELS))
    return Renditions(
        list_content=encode_rendition(image, LIST_EDGE_PIXELS),
        detail_content=encode_rendition(image, DETAIL_EDGE_PIXELS),
    )
